import type { ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';

const CORNER_RADIUS = 28;

/** The white sheet that overlaps the bottom of a scene. */
export const sheetStyle: ViewStyle = {
  marginTop: -CORNER_RADIUS,
  paddingTop: spacing.xl,
  paddingHorizontal: spacing.xl,
  borderTopLeftRadius: CORNER_RADIUS,
  borderTopRightRadius: CORNER_RADIUS,
  backgroundColor: colors.surface,
};
