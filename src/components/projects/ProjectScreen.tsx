import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupHeading } from '@/components/common/GroupHeading';
import { ListHeader } from '@/components/common/ListHeader';
import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { PagedList } from '@/components/common/PagedList';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useProjectRecords } from '@/hooks/projects/useProjectRecords';
import { useProjectsQuery } from '@/hooks/projects/useProjectsQuery';
import { formatCount } from '@/lib/formatting';
import type { ProjectRecord } from '@/lib/project';
import { spacing } from '@/theme';

import { OwnRecordCard } from './OwnRecordCard';
import { ProjectSummary } from './ProjectSummary';
import { UnavailableState } from './UnavailableState';

interface SectionHeading {
  id: string;
  recordCount: number;
}

type Row = ProjectRecord | SectionHeading;

function createSection(title: string, records: readonly ProjectRecord[]): Row[] {
  return records.length === 0 ? [] : [{ id: title, recordCount: records.length }, ...records];
}

function renderRow(row: Row): ReactElement {
  if (!('recordCount' in row)) {
    return <OwnRecordCard record={row} />;
  }
  return (
    <GroupHeading
      title={row.id}
      countText={formatCount(row.recordCount, 'record')}
      style={styles.sectionHeading}
    />
  );
}

export function ProjectScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useProjectsQuery();
  const project = query.data?.find(({ id }) => id === projectId);
  const records = useProjectRecords().filter((record) => record.projectId === projectId);

  if (!project) {
    return (
      <Screen title="Project">
        <QueryContent query={query}>{() => <UnavailableState subject="project" />}</QueryContent>
      </Screen>
    );
  }
  const pendingRecords = records.filter((record) => record.delivery);
  const syncedRecords = records.filter((record) => !record.delivery);
  return (
    <Screen
      title="Project"
      hasBackdrop
      isScrollable={false}
      footer={
        project.active && (
          <Button
            label="New record"
            icon={PlusIcon}
            onPress={() => router.navigate(`/projects/${projectId}/new`)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={[
          ...createSection('Pending', pendingRecords),
          ...createSection('Synced', syncedRecords),
        ]}
        getItemType={(row) => ('recordCount' in row ? 'heading' : 'record')}
        renderItem={renderRow}
        header={
          <ListHeader>
            <ProjectSummary
              project={project}
              totals={[{ count: records.length, noun: 'record' }]}
            />
            <OfflineNotice message="Records save on your phone and sync later." />
            {!project.active && (
              <Notice
                tone="neutral"
                icon={LockSimpleIcon}
                title="This project has closed"
                message="It takes no new records. Thank you for yours."
              />
            )}
          </ListHeader>
        }
        emptyState={
          <EmptyState
            illustration="cephalopod"
            title="No records yet"
            message="Your records go to the research team. They save on your phone, even with no signal."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeading: { paddingTop: spacing.xxs },
});
