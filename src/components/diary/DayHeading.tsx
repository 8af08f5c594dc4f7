import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { getDateOfDay } from '@/lib/diaryIndex';
import type { DayRow } from '@/lib/diaryRows';
import { formatCount, formatDayLabel } from '@/lib/formatting';
import { spacing } from '@/theme';

export function DayHeading({ row, today }: { row: DayRow; today: Date }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {formatDayLabel(getDateOfDay(row.dayNumber), today)}
      </AppText>
      <Caption>{formatCount(row.entryCount, 'entry', 'entries')}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1 },
});
