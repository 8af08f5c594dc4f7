import type { ReactElement } from 'react';

import { ProjectListScreen } from '@/components/projects/ProjectListScreen';

export default function ProjectListRoute(): ReactElement {
  return <ProjectListScreen />;
}
