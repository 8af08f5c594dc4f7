import type { ReactElement } from 'react';

import { TotalsHeader } from '@/components/common/TotalsHeader';
import { useAdminProject } from '@/hooks/projects/useAdminProjects';
import { getProjectGroup } from '@/lib/projectLabels';

interface ProjectTotalProps {
  projectId: string;
  noun: 'record' | 'member';
}

/** Names the project above a list of its records or members, with their count. */
export function ProjectTotal({ projectId, noun }: ProjectTotalProps): ReactElement | null {
  const { data: project } = useAdminProject(projectId);
  if (!project) {
    return null;
  }
  const count = noun === 'record' ? project.recordCount : project.memberCount;
  return (
    <TotalsHeader
      illustration={getProjectGroup(project.name)}
      title={project.name}
      totals={[{ count, noun }]}
    />
  );
}
