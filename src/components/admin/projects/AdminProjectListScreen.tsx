import { router } from 'expo-router';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListHeader } from '@/components/common/ListHeader';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { Tag } from '@/components/common/Tag';
import { TotalsHeader } from '@/components/common/TotalsHeader';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { useAdminProjects } from '@/hooks/projects/useAdminProjects';
import { formatCount } from '@/lib/formatting';
import type { AdminProject } from '@/services/api/generated';

function renderProject(project: AdminProject): ReactElement {
  return (
    <ProjectCard project={project} onPress={() => router.push(`/admin/projects/${project.id}`)}>
      <Tag
        label={formatCount(project.recordCount, 'record')}
        tone="info"
        icon={ClipboardTextIcon}
      />
      <Tag label={formatCount(project.memberCount, 'member')} tone="success" icon={UsersIcon} />
    </ProjectCard>
  );
}

export function AdminProjectListScreen(): ReactElement {
  const query = useAdminProjects();
  const projects = query.data ?? [];
  const recordCount = projects.reduce((sum, project) => sum + project.recordCount, 0);
  return (
    <Screen
      title="Manage projects"
      hasBackdrop
      isScrollable={false}
      footer={
        <Button
          label="New project"
          icon={PlusIcon}
          onPress={() => router.navigate('/admin/projects/new')}
        />
      }
    >
      <PagedList
        query={query}
        items={projects}
        header={
          projects.length > 0 && (
            <ListHeader>
              <TotalsHeader
                illustration="turtle"
                totals={[
                  { count: projects.length, noun: 'project' },
                  { count: recordCount, noun: 'record' },
                ]}
              />
            </ListHeader>
          )
        }
        renderItem={renderProject}
        emptyState={
          <EmptyState
            illustration="coral"
            title="No projects yet"
            message="Build a form, add your team, and their records arrive here."
          />
        }
      />
    </Screen>
  );
}
