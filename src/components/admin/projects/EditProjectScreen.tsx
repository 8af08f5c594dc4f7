import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useEditableProject } from '@/hooks/projects/useAdminProjects';

import { ProjectEditor } from './ProjectEditor';

export function EditProjectScreen({ projectId }: { projectId: string }): ReactElement {
  const query = useEditableProject(projectId);
  return query.data ? (
    <ProjectEditor project={query.data} />
  ) : (
    <Screen title="Edit project" backKind="close">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
