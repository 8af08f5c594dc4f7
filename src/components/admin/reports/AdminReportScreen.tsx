import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { STATUS_APPEARANCES } from '@/components/reports/reportAppearance';
import { ReportHeading } from '@/components/reports/ReportHeading';
import { useAdminReport } from '@/hooks/reports/useAdminReports';
import { REPORT_STATUS_LABELS } from '@/lib/report';
import { formatRefCode } from '@/lib/reportCode';

import { ChangeStatusButton } from './ChangeStatusButton';
import { ReportLocationCard } from './ReportLocationCard';
import { ReportPhotos } from './ReportPhotos';
import { StoredFieldsCard } from './StoredFieldsCard';

export function AdminReportScreen({ reportId }: { reportId: string }): ReactElement {
  const query = useAdminReport(reportId);
  return (
    <Screen
      title={query.data ? formatRefCode(query.data.refCode) : 'Report'}
      refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}
      footer={query.data && <ChangeStatusButton report={query.data} />}
    >
      <QueryContent query={query}>
        {(report) => (
          <>
            <ErrorNotice error={query.error} />
            <Card>
              <ReportHeading report={report} />
              <Tag
                label={REPORT_STATUS_LABELS[report.status]}
                {...STATUS_APPEARANCES[report.status]}
              />
              {report.description !== '' && <AppText selectable>{report.description}</AppText>}
              {report.photoKeys.length > 0 && <ReportPhotos photoKeys={report.photoKeys} />}
            </Card>
            <ReportLocationCard report={report} />
            <StoredFieldsCard report={report} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
