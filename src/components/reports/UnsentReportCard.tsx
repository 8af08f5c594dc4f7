import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { useUnsentReportState } from '@/hooks/reports/useReports';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { UnsentReport } from '@/lib/report';
import { describeUnsentReport } from '@/lib/reportLabels';

import { UNSENT_APPEARANCES } from './reportAppearance';
import { ReportHeading } from './ReportHeading';
import { RetryReportButton } from './RetryReportButton';

export function UnsentReportCard({ report }: { report: UnsentReport }): ReactElement {
  const { reports } = useAccount();
  const { toasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const state = useUnsentReportState(report);
  const { icon, tone, canRetry } = UNSENT_APPEARANCES[state];
  // A request that has left the phone cannot be taken back.
  const canDiscard = state !== 'sending';

  function discardReport(): void {
    setIsConfirming(false);
    reports
      .discardReport(report.id)
      .then(() => toasts.showSuccess('Report discarded'), toasts.showError);
  }

  return (
    <Card>
      <ReportHeading
        report={report}
        trailing={
          <IconButton
            icon={TrashIcon}
            label="Discard report"
            isDisabled={!canDiscard}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {report.description !== '' && <AppText numberOfLines={3}>{report.description}</AppText>}
      <Notice tone={tone} icon={icon} {...describeUnsentReport(report, state)} />
      {canRetry && <RetryReportButton reportId={report.id} />}
      {isConfirming && canDiscard && (
        <ConfirmDialog
          title="Discard this report?"
          message="Its text and photos will be deleted from this phone."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={discardReport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
