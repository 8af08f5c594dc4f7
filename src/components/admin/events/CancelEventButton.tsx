import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { useCancelEvent } from '@/hooks/events/useAdminEvents';

export function CancelEventButton({ eventId }: { eventId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error, reset } = useCancelEvent(eventId);

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        label="Cancel this event"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Cancel this event?"
          message="People who are coming will see it marked as cancelled. You can’t undo this."
          confirmLabel="Cancel event"
          cancelLabel="Keep event"
          isDestructive
          isBusy={isPending}
          onConfirm={() => mutate(undefined, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        >
          <ErrorNotice error={error} />
        </ConfirmDialog>
      )}
    </>
  );
}
