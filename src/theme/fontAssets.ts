import interItalic from '../../assets/fonts/Inter-Italic.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import nunitoExtraBold from '../../assets/fonts/Nunito-ExtraBold.ttf';
import { fonts } from './typography';

export const fontAssets = {
  [fonts.display]: nunitoExtraBold,
  [fonts.regular]: interRegular,
  [fonts.italic]: interItalic,
  [fonts.semiBold]: interSemiBold,
};
