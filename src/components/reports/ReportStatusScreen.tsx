import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useReportStatus } from '@/hooks/reports/useReportStatus';
import { hasErrorCode } from '@/lib/errors';
import { refCodeSchema } from '@/lib/reportCode';

import { RefCodeCard } from './RefCodeCard';
import { RemoveRefCodeButton } from './RemoveRefCodeButton';
import { StatusTimeline } from './StatusTimeline';

const TITLE = 'Report status';

function UnknownCodeState(): ReactElement {
  return (
    <EmptyState
      illustration="cephalopod"
      title="No report has this code"
      message="Check each letter and number. Capitals, spaces and hyphens don’t matter."
      action={{ label: 'Try another code', onPress: () => router.dismissTo('/reports') }}
    />
  );
}

function StatusLookup({ refCode }: { refCode: string }): ReactElement {
  const query = useReportStatus(refCode);
  return (
    <Screen title={TITLE} refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}>
      {hasErrorCode(query.error, 'not_found') ? (
        <UnknownCodeState />
      ) : (
        <>
          <RefCodeCard refCode={refCode} />
          <QueryContent query={query}>
            {(status) => (
              <>
                <ErrorNotice error={query.error} />
                <Card>
                  <StatusTimeline status={status} />
                </Card>
                <Caption align="center">Checking uses only the code, never your account.</Caption>
              </>
            )}
          </QueryContent>
        </>
      )}
      <RemoveRefCodeButton refCode={refCode} />
    </Screen>
  );
}

export function ReportStatusScreen({ typedCode }: { typedCode: string }): ReactElement {
  const refCode = refCodeSchema.safeParse(typedCode).data;
  return refCode === undefined ? (
    <Screen title={TITLE}>
      <UnknownCodeState />
    </Screen>
  ) : (
    <StatusLookup refCode={refCode} />
  );
}
