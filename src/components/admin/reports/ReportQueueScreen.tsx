import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useReportQueue } from '@/hooks/reports/useAdminReports';
import { REPORT_STATUS_LABELS, REPORT_STATUSES, type ReportStatus } from '@/lib/report';
import { sizes, spacing } from '@/theme';

import { ReportQueueCard } from './ReportQueueCard';

export function ReportQueueScreen(): ReactElement {
  const [status, setStatus] = useState<ReportStatus | null>(null);
  const query = useReportQueue(status);
  const emptyState =
    status === null ? (
      <EmptyState
        illustration="seal"
        title="No reports yet"
        message="Anonymous reports from the coast arrive here."
      />
    ) : (
      <EmptyState
        illustration="seal"
        title="Nothing here"
        message={`No report is marked as ${REPORT_STATUS_LABELS[status].toLowerCase()}.`}
        action={{ label: 'Show all reports', onPress: () => setStatus(null) }}
      />
    );

  return (
    <Screen title="Reports" hasBackdrop isScrollable={false}>
      <View style={styles.filters}>
        <ChipRow>
          <Chip label="All" isSelected={status === null} onPress={() => setStatus(null)} />
          {REPORT_STATUSES.map((option) => (
            <Chip
              key={option}
              label={REPORT_STATUS_LABELS[option]}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={status}
        query={query}
        items={query.data ?? []}
        renderItem={(report) => <ReportQueueCard report={report} />}
        offlineMessage="These are the reports you last loaded."
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
});
