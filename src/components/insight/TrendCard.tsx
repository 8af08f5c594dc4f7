import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import type { SpeciesInsight } from '@/hooks/insight/useSpeciesInsight';
import { describeTrend, describeUnderSize } from '@/lib/insightText';
import { colors, shadows, spacing } from '@/theme';

import { TrendTag } from './TrendTag';

interface TrendCardProps {
  insight: SpeciesInsight;
  lastLoggedText: string;
}

export function TrendCard({ insight, lastLoggedText }: TrendCardProps): ReactElement {
  const { trend, kind, monthlyCounts, lengths, minimum } = insight;
  const { title, message } = describeTrend(trend, kind, monthlyCounts);
  return (
    <Card
      title={title}
      accessory={trend && <TrendTag direction={trend.direction} />}
      style={styles.card}
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
      {minimum && lengths?.hasManyUnderSize && (
        <Notice tone="warning" icon={RulerIcon} title={describeUnderSize(minimum.lengthCm)} />
      )}
      <AppText variant="captionStrong" color={colors.textSecondary}>
        {lastLoggedText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, boxShadow: shadows.raised },
});
