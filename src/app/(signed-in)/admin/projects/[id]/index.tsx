import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminProjectScreen } from '@/components/admin/projects/AdminProjectScreen';

export default function AdminProjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminProjectScreen projectId={id} />;
}
