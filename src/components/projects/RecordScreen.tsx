import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { SyncBadge } from '@/components/common/SyncBadge';
import { navigateBack } from '@/hooks/navigateBack';
import { useProjectRecord } from '@/hooks/projects/useProjectRecords';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import type { ProjectRecord } from '@/lib/project';
import { describeRecordProblem, getProjectGroup } from '@/lib/projectLabels';

import { RecordDetails } from './RecordDetails';
import { UnavailableState } from './UnavailableState';

function UnsentRecordActions({ record }: { record: ProjectRecord }): ReactElement {
  const { projects } = useAccount();
  const { toasts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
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
        {/* Any other record may have reached the server, which would ignore a correction. */}
        {record.delivery?.state === 'rejected' && (
          <ListRow
            title="Correct record"
            icon={PencilSimpleIcon}
            onPress={() => router.navigate(`/projects/records/${record.id}/edit`)}
          />
        )}
        <ListRow
          title="Discard record"
          icon={TrashIcon}
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this record?"
          message="It hasn’t synced, so it will be gone for good."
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

function OwnRecordScreen({ record }: { record: ProjectRecord }): ReactElement {
  const { outbox } = useAccount();
  const { toasts } = useServices();
  const syncState = useSyncState(record);
  const problem = describeRecordProblem(record.delivery);
  const retry = useMutation({
    mutationFn: () => outbox.retryRecord(record.id),
    onError: (error) => toasts.showError(error),
  });

  return (
    <Screen
      title="Record"
      footer={
        (problem !== null || retry.isPending) && (
          <Button
            label="Try again"
            icon={ArrowClockwiseIcon}
            isBusy={retry.isPending}
            onPress={() => retry.mutate()}
          />
        )
      }
    >
      {problem !== null && (
        <Notice
          tone="danger"
          icon={WarningCircleIcon}
          title="Not sent, but kept on your phone"
          message={problem}
        />
      )}
      {syncState === 'local' && (
        <Notice
          tone="neutral"
          icon={DeviceMobileIcon}
          message="Saved on your phone. It syncs by itself when you have signal."
        />
      )}
      <RecordDetails record={record} status={<SyncBadge state={syncState} />}>
        <ListRow
          title={record.projectName}
          leading={<SpeciesIllustration group={getProjectGroup(record.projectName)} size={36} />}
        />
      </RecordDetails>
      {record.delivery && syncState !== 'syncing' && <UnsentRecordActions record={record} />}
    </Screen>
  );
}

export function RecordScreen({ recordId }: { recordId: string }): ReactElement {
  const record = useProjectRecord(recordId);
  return record ? (
    <OwnRecordScreen record={record} />
  ) : (
    <Screen title="Record">
      <UnavailableState subject="record" />
    </Screen>
  );
}
