import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectMembersScreen } from '@/components/admin/projects/ProjectMembersScreen';

export default function ProjectMembersRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectMembersScreen projectId={id} />;
}
