import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';

/** Below this window width, divided by the font scale, a heading would break inside a word. */
const MIN_ILLUSTRATED_WIDTH = 300;

interface HeadingIllustrationProps {
  name: IllustrationName;
  size: number;
}

/** A drawing beside a heading. Renders nothing when large text needs its width. */
export function HeadingIllustration(props: HeadingIllustrationProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ILLUSTRATED_WIDTH ? null : <Illustration {...props} />;
}
