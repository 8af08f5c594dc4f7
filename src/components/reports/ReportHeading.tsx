import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { IconBadge } from '@/components/common/IconBadge';
import { formatDayAndTime } from '@/lib/formatting';
import { REPORT_CATEGORY_LABELS, type ReportContent } from '@/lib/report';
import { spacing } from '@/theme';

import { CATEGORY_APPEARANCES } from './reportAppearance';

interface ReportHeadingProps {
  report: Pick<ReportContent, 'category' | 'observedAt'>;
  trailing?: ReactNode;
}

export function ReportHeading({ report, trailing }: ReportHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconBadge {...CATEGORY_APPEARANCES[report.category]} size={44} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{REPORT_CATEGORY_LABELS[report.category]}</AppText>
        <Caption>{formatDayAndTime(new Date(report.observedAt))}</Caption>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
