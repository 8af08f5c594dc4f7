import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectScreen } from '@/components/projects/ProjectScreen';

export default function ProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProjectScreen projectId={id} />;
}
