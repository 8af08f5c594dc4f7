import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

/** A row of chips that scrolls to the screen's edges. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.screenMargin,
    marginVertical: -spacing.xxs,
  },
  content: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
});
