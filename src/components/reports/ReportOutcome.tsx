import { router } from 'expo-router';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Screen } from '@/components/common/Screen';
import { navigateBack } from '@/hooks/navigateBack';
import { useSentRefCode, useUnsentReports, useUnsentReportState } from '@/hooks/reports/useReports';
import type { UnsentReport } from '@/lib/report';
import { describeUnsentReport } from '@/lib/reportLabels';
import { spacing } from '@/theme';

import { OutcomeSummary } from './OutcomeSummary';
import { RefCodeCard } from './RefCodeCard';
import { UNSENT_APPEARANCES } from './reportAppearance';
import { RetryReportButton } from './RetryReportButton';

function SentOutcome({ refCode }: { refCode: string }): ReactElement {
  return (
    <>
      <OutcomeSummary
        illustration="turtle"
        icon={ShieldCheckIcon}
        tone="success"
        title="Report sent"
        message="Thank you for looking after the sea."
      />
      <RefCodeCard refCode={refCode} />
      <Caption align="center">
        Only this code can follow your report. Find it again in Profile, until you sign out.
      </Caption>
    </>
  );
}

function UnsentOutcome({ report }: { report: UnsentReport }): ReactElement {
  const state = useUnsentReportState(report);
  const { icon, tone, canRetry } = UNSENT_APPEARANCES[state];
  return (
    <>
      <OutcomeSummary
        illustration="seabird"
        icon={icon}
        tone={tone}
        {...describeUnsentReport(report, state)}
      />
      <SessionExpiredNotice />
      {canRetry && <RetryReportButton reportId={report.id} />}
      <Button label="See my reports" variant="text" onPress={() => router.dismissTo('/reports')} />
    </>
  );
}

/** Follows the report with `reportId` from the outbox to its code. */
export function ReportOutcome({ reportId }: { reportId: string }): ReactElement {
  const refCode = useSentRefCode(reportId);
  const report = useUnsentReports().find(({ id }) => id === reportId);
  return (
    <Screen
      title="Report"
      backKind="close"
      footer={
        refCode === undefined ? (
          <Button label="Done" onPress={navigateBack} />
        ) : (
          <Button label="Check status" onPress={() => router.replace(`/reports/${refCode}`)} />
        )
      }
    >
      <View style={styles.content}>
        {refCode === undefined ? (
          report && <UnsentOutcome report={report} />
        ) : (
          <SentOutcome refCode={refCode} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
