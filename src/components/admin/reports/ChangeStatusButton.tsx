import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { IconBadge } from '@/components/common/IconBadge';
import { OptionSheet } from '@/components/common/OptionSheet';
import { STATUS_APPEARANCES } from '@/components/reports/reportAppearance';
import { useChangeReportStatus } from '@/hooks/reports/useAdminReports';
import { REPORT_STATUS_DESCRIPTIONS, REPORT_STATUS_LABELS, REPORT_STATUSES } from '@/lib/report';
import type { AdminReport } from '@/services/api/generated';

const STATUS_OPTIONS = REPORT_STATUSES.map((status) => ({
  value: status,
  label: REPORT_STATUS_LABELS[status],
  subtitle: REPORT_STATUS_DESCRIPTIONS[status],
  leading: <IconBadge {...STATUS_APPEARANCES[status]} />,
}));

export function ChangeStatusButton({ report }: { report: AdminReport }): ReactElement {
  const statusChange = useChangeReportStatus(report.id);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ErrorNotice error={statusChange.error} />
      <Button
        label="Change status"
        isBusy={statusChange.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title="Status that the sender sees"
          options={STATUS_OPTIONS}
          selectedValue={report.status}
          onSelect={(status) => statusChange.mutate(status)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
