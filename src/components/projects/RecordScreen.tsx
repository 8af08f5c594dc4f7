import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SyncBadge } from '@/components/common/SyncBadge';
import { TotalsHeader } from '@/components/common/TotalsHeader';
import { useProjectRecord } from '@/hooks/projects/useProjectRecords';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import { needsCorrection, type ProjectRecord } from '@/lib/project';
import { describeRecordProblem, getProjectGroup } from '@/lib/projectLabels';

import { RecordDetails } from './RecordDetails';
import { UnavailableState } from './UnavailableState';
import { UnsentRecordActions } from './UnsentRecordActions';

function OwnRecordScreen({ record }: { record: ProjectRecord }): ReactElement {
  const { outbox } = useAccount();
  const { toasts } = useServices();
  const syncState = useSyncState(record);
  const problem = describeRecordProblem(record.delivery);
  const retry = useMutation({
    mutationFn: () => outbox.retryRecord(record.id),
    onError: (error) => toasts.showError(error),
  });

  const openCorrection = (): void => router.navigate(`/projects/records/${record.id}/edit`);

  function renderFooter(): ReactElement | null {
    if (needsCorrection(record)) {
      return <Button label="Correct record" icon={PencilSimpleIcon} onPress={openCorrection} />;
    }
    return problem !== null || retry.isPending ? (
      <Button
        label="Try again"
        icon={ArrowClockwiseIcon}
        isBusy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    ) : null;
  }

  return (
    <Screen title="Record" hasBackdrop footer={renderFooter()}>
      <TotalsHeader
        illustration={getProjectGroup(record.projectName)}
        title={record.projectName}
        subtitle="Recorded by you"
      />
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
      <RecordDetails record={record} status={<SyncBadge state={syncState} />} />
      {syncState === 'synced' && (
        <Caption align="center">
          The research team has this record, so it can’t be changed. Tell them if something is
          wrong.
        </Caption>
      )}
      {record.delivery && syncState !== 'syncing' && (
        <UnsentRecordActions record={record} onCorrect={openCorrection} />
      )}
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
