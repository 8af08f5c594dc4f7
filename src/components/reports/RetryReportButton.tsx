import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

export function RetryReportButton({ reportId }: { reportId: string }): ReactElement {
  const { reports } = useAccount();
  const { toasts } = useServices();
  return (
    <Button
      label="Try again"
      icon={ArrowClockwiseIcon}
      variant="secondary"
      isCompact
      onPress={() => reports.retryReport(reportId).catch(toasts.showError)}
    />
  );
}
