import type { ComponentProps, ReactElement } from 'react';

import { colors } from '@/theme';

import { AppText } from './AppText';

/** Small secondary text. */
export function Caption(
  props: Omit<ComponentProps<typeof AppText>, 'variant' | 'color'>,
): ReactElement {
  return <AppText variant="caption" color={colors.textSecondary} {...props} />;
}
