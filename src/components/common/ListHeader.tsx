import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

/** Gives the content above a list the margins and gaps of a scrolling `Screen`. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
});
