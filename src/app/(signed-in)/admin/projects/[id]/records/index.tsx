import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminRecordListScreen } from '@/components/admin/projects/AdminRecordListScreen';

export default function AdminRecordListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminRecordListScreen projectId={id} />;
}
