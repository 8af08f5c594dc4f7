import type { ReactElement } from 'react';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  guard: DiscardGuard;
  title?: string;
  onDiscard?: () => void;
}

export function DiscardDialog({
  guard,
  title = 'Discard your changes?',
  onDiscard,
}: DiscardDialogProps): ReactElement | null {
  if (!guard.isAsking) {
    return null;
  }
  return (
    <ConfirmDialog
      title={title}
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        guard.confirmExit();
      }}
      onCancel={guard.cancelExit}
    />
  );
}
