import { useMutation } from '@tanstack/react-query';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { navigateBack } from '@/hooks/navigateBack';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { canCorrectRecord, needsCorrection, type ProjectRecord } from '@/lib/project';

interface UnsentRecordActionsProps {
  record: ProjectRecord;
  onCorrect: () => void;
}

export function UnsentRecordActions({ record, onCorrect }: UnsentRecordActionsProps): ReactElement {
  const { projects } = useAccount();
  const { toasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCorrectable = canCorrectRecord(record);
  const discard = useMutation({
    mutationFn: () => projects.discardRecord(record.id),
    onSuccess: () => {
      toasts.showSuccess('Record discarded');
      navigateBack();
    },
  });
  return (
    <>
      <ListGroup>
        {isCorrectable && !needsCorrection(record) && (
          <ListRow title="Correct record" icon={PencilSimpleIcon} onPress={onCorrect} />
        )}
        <ListRow
          title="Discard record"
          subtitle={
            isCorrectable
              ? undefined
              : 'A saved record can’t be edited. To fix a mistake, discard it and add a new one.'
          }
          icon={TrashIcon}
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this record?"
          message={
            isCorrectable
              ? 'It hasn’t synced, so it will be gone for good.'
              : 'It will be gone for good, unless it has already reached the research team.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep it"
          isDestructive
          isBusy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorNotice error={discard.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
