import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { RecordCard } from '@/components/projects/RecordCard';
import { useAdminProject } from '@/hooks/projects/useAdminProjects';
import { useAdminRecords } from '@/hooks/projects/useAdminRecords';

import { ExportRecordsButton } from './ExportRecordsButton';

export function AdminRecordListScreen({ projectId }: { projectId: string }): ReactElement {
  const projectName = useAdminProject(projectId).data?.name ?? '';
  const query = useAdminRecords(projectId);
  const records = query.data ?? [];
  return (
    <Screen
      title="Records"
      isScrollable={false}
      footer={records.length > 0 && <ExportRecordsButton projectId={projectId} />}
    >
      <PagedList
        query={query}
        items={records}
        renderItem={(record) => (
          <RecordCard
            record={record}
            projectName={projectName}
            status={
              <Tag label={record.authorName || record.authorEmail} tone="info" icon={UserIcon} />
            }
            onPress={() => router.push(`/admin/projects/${projectId}/records/${record.id}`)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="cephalopod"
            title="No records yet"
            message="Members’ records arrive here when their phones have signal."
          />
        }
      />
    </Screen>
  );
}
