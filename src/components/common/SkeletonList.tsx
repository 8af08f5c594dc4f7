import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '@/theme';

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Placeholder cards for content that is loading. */
export function SkeletonList({ rowCount = 4, rowHeight = 92 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.card, { height: rowHeight, opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: 56,
    height: 56,
    borderRadius: radii.thumbnail,
    backgroundColor: tones.neutral.background,
  },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
  line: { height: 14, borderRadius: radii.round, backgroundColor: tones.neutral.background },
  shortLine: { width: '55%' },
});
