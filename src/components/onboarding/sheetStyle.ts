import type { ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

/** The white sheet that overlaps the bottom of a scene. */
export const sheetStyle: ViewStyle = {
  marginTop: -radii.sheet,
  paddingTop: spacing.xl,
  paddingHorizontal: spacing.xl,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  backgroundColor: colors.surface,
};
