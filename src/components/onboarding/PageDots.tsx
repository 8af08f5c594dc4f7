import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.primary },
});
