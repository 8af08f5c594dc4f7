import { router } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { SyncBadge } from '@/components/common/SyncBadge';
import { useSyncState } from '@/hooks/useSyncState';
import type { ProjectRecord } from '@/lib/project';
import { describeRecordProblem } from '@/lib/projectLabels';

import { RecordCard } from './RecordCard';

interface OwnRecordCardProps {
  record: ProjectRecord;
  showsProjectName?: boolean;
}

export function OwnRecordCard({ record, showsProjectName }: OwnRecordCardProps): ReactElement {
  const syncState = useSyncState(record);
  const problem = describeRecordProblem(record.delivery) ?? undefined;
  const title = showsProjectName ? record.projectName : undefined;
  return (
    <RecordCard
      record={record}
      projectName={record.projectName}
      status={<SyncBadge state={syncState} />}
      notice={
        (problem ?? title) !== undefined && (
          <Notice tone="warning" icon={WarningCircleIcon} title={title} message={problem} />
        )
      }
      onPress={() => router.push(`/projects/records/${record.id}`)}
    />
  );
}
