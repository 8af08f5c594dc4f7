import { router } from 'expo-router';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader } from '@/components/common/ListHeader';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { RecordCard } from '@/components/projects/RecordCard';
import { useAdminProject } from '@/hooks/projects/useAdminProjects';
import { useAdminRecords } from '@/hooks/projects/useAdminRecords';

import { ExportRecordsButton } from './ExportRecordsButton';
import { ProjectTotal } from './ProjectTotal';

export function AdminRecordListScreen({ projectId }: { projectId: string }): ReactElement {
  const project = useAdminProject(projectId);
  const query = useAdminRecords(projectId);
  const records = query.data ?? [];
  return (
    <Screen
      title="Records"
      hasBackdrop
      isScrollable={false}
      footer={records.length > 0 && <ExportRecordsButton projectId={projectId} />}
    >
      <PagedList
        query={query}
        items={records}
        onRefresh={() => void project.refetch()}
        header={
          <ListHeader>
            <ProjectTotal projectId={projectId} noun="record" />
          </ListHeader>
        }
        renderItem={(record) => (
          <RecordCard
            record={record}
            projectName={project.data?.name ?? ''}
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
