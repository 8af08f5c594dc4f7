import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { Screen } from '@/components/common/Screen';
import { useRefCodes, useUnsentReports } from '@/hooks/reports/useReports';
import { useAccount } from '@/hooks/useAccount';
import { formatRefCode } from '@/lib/reportCode';
import { spacing } from '@/theme';

import { LookupCard } from './LookupCard';
import { UnsentReportCard } from './UnsentReportCard';

/** Shows no statuses: looking up all codes at once would tell the server that they belong together. */
function RefCodeList({ refCodes }: { refCodes: readonly string[] }): ReactElement {
  return (
    <>
      <AppText role="heading" variant="cardTitle" style={styles.heading}>
        Your codes
      </AppText>
      <ListGroup>
        {refCodes.map((refCode) => (
          <ListRow
            key={refCode}
            icon={FlagIcon}
            tone="info"
            title={formatRefCode(refCode)}
            onPress={() => router.navigate(`/reports/${refCode}`)}
          />
        ))}
      </ListGroup>
      <Caption style={styles.note}>
        Latest first. This phone keeps nothing else about a sent report, and signing out clears the
        codes.
      </Caption>
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { outbox } = useAccount();
  const unsentReports = useUnsentReports();
  const refCodes = useRefCodes();
  return (
    <Screen
      title="Check a report"
      refreshControl={<PullToRefresh onRefresh={outbox.syncAllRecords} />}
    >
      <LookupCard />
      {unsentReports.length > 0 && (
        <>
          <AppText role="heading" variant="cardTitle" style={styles.heading}>
            Waiting to send
          </AppText>
          <SessionExpiredNotice />
          {unsentReports.map((report) => (
            <UnsentReportCard key={report.id} report={report} />
          ))}
        </>
      )}
      {refCodes.length > 0 && <RefCodeList refCodes={refCodes} />}
      {unsentReports.length === 0 && refCodes.length === 0 && (
        <EmptyState
          illustration="turtle"
          title="No codes on this phone"
          message="When you send a report, its code is kept here so that you can follow it."
          action={{
            label: 'Make a report',
            variant: 'secondary',
            onPress: () => router.navigate('/reports/new'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xxs },
  note: { paddingHorizontal: spacing.xxs },
});
