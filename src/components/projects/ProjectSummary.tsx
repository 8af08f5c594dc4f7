import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TotalsHeader, type Total } from '@/components/common/TotalsHeader';
import type { Project } from '@/lib/project';
import { getProjectGroup } from '@/lib/projectLabels';

interface ProjectSummaryProps {
  project: Project;
  totals: readonly Total[];
}

/** The top of a project's screen: its name, totals and drawing over its description. */
export function ProjectSummary({ project, totals }: ProjectSummaryProps): ReactElement {
  return (
    <>
      <TotalsHeader
        illustration={getProjectGroup(project.name)}
        title={project.name}
        subtitle={project.organisationName}
        totals={totals}
      />
      {project.description !== '' && (
        <Card>
          <AppText>{project.description}</AppText>
        </Card>
      )}
    </>
  );
}
