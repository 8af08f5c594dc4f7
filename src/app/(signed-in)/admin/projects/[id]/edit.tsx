import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditProjectScreen } from '@/components/admin/projects/EditProjectScreen';

export default function EditProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditProjectScreen projectId={id} />;
}
