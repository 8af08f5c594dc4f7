import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { TotalsHeader } from '@/components/common/TotalsHeader';
import { useProjectRecords } from '@/hooks/projects/useProjectRecords';
import { useProjectsQuery } from '@/hooks/projects/useProjectsQuery';
import { useProfile } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { formatCount } from '@/lib/formatting';
import type { Project, ProjectRecord } from '@/lib/project';

import { OwnRecordCard } from './OwnRecordCard';
import { ProjectCard } from './ProjectCard';

interface OwnProjectCardProps {
  project: Project;
  records: readonly ProjectRecord[];
}

function OwnProjectCard({ project, records }: OwnProjectCardProps): ReactElement {
  const deliveries = records.flatMap((record) => record.delivery ?? []);
  const waitingCount = deliveries.filter(({ state }) => state === 'local').length;
  const failedCount = deliveries.length - waitingCount;
  return (
    <ProjectCard project={project} onPress={() => router.push(`/projects/${project.id}`)}>
      <Tag label={formatCount(records.length, 'record')} tone="info" icon={ClipboardTextIcon} />
      {waitingCount > 0 && (
        <Tag label={`${waitingCount} pending`} tone="neutral" icon={DeviceMobileIcon} />
      )}
      {failedCount > 0 && (
        <Tag label={`${failedCount} not sent`} tone="danger" icon={WarningCircleIcon} />
      )}
    </ProjectCard>
  );
}

function NoProjects({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactElement {
  const { email } = useProfile();
  const refresh = useAction(onRefresh);
  return (
    <EmptyState
      illustration="coral"
      title="Ask your organisation to add you"
      message={`Research teams add their members by email. Yours is ${email}.`}
      action={{
        label: 'Check again',
        icon: ArrowClockwiseIcon,
        variant: 'secondary',
        isBusy: refresh.isRunning,
        onPress: refresh.run,
      }}
    />
  );
}

export function ProjectListScreen(): ReactElement {
  const query = useProjectsQuery();
  const records = useProjectRecords();
  const unlistedRecords = records.filter(
    ({ delivery, projectId }) => delivery && !query.data?.some(({ id }) => id === projectId),
  );

  return (
    <Screen
      title="Projects"
      hasBackdrop
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
    >
      {query.data && query.data.length > 0 && (
        <TotalsHeader
          illustration="turtle"
          totals={[
            { count: query.data.length, noun: 'project' },
            { count: records.length, noun: 'record' },
          ]}
        />
      )}
      {query.data && <OfflineNotice message="Records save on your phone and sync later." />}
      {unlistedRecords.length > 0 && (
        <AppText role="heading" variant="cardTitle">
          Kept on your phone
        </AppText>
      )}
      {unlistedRecords.map((record) => (
        <OwnRecordCard key={record.id} record={record} showsProjectName />
      ))}
      <QueryContent query={query}>
        {(projects) =>
          projects.length === 0 ? (
            <NoProjects onRefresh={query.refetch} />
          ) : (
            projects.map((project) => (
              <OwnProjectCard
                key={project.id}
                project={project}
                records={records.filter(({ projectId }) => projectId === project.id)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
