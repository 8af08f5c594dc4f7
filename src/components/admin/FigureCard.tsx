import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatNumber } from '@/lib/formatting';
import { colors, spacing } from '@/theme';

interface FigureCardProps {
  figures: readonly { count: number; label: string }[];
  children?: ReactNode;
}

/** A row of large counts, which wraps when they do not fit. */
export function FigureCard({ figures, children }: FigureCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({ count, label }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${count} ${label}`}
            style={styles.figure}
          >
            <AppText variant="title" color={count > 0 ? colors.primary : colors.textSecondary}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figure: { flexGrow: 1, alignItems: 'center' },
});
