import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { navigateBack } from '@/hooks/navigateBack';
import { useRefCodes } from '@/hooks/reports/useReports';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

/** Renders nothing for a code that this phone does not keep. */
export function RemoveRefCodeButton({ refCode }: { refCode: string }): ReactElement | null {
  const { reports } = useAccount();
  const { toasts } = useServices();
  const isKept = useRefCodes().includes(refCode);
  const [isConfirming, setIsConfirming] = useState(false);

  function removeRefCode(): void {
    setIsConfirming(false);
    reports.removeRefCode(refCode).then(() => {
      toasts.showSuccess('Code removed');
      navigateBack();
    }, toasts.showError);
  }

  if (!isKept) {
    return null;
  }
  return (
    <>
      <Button
        label="Remove from this phone"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this code?"
          message="The report stays with the team, but nobody can give you its code again. Write it down if you want to check later."
          confirmLabel="Remove code"
          isDestructive
          onConfirm={removeRefCode}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
