import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminRecordScreen } from '@/components/admin/projects/AdminRecordScreen';

export default function AdminRecordRoute(): ReactElement {
  const { id, recordId } = useLocalSearchParams<{ id: string; recordId: string }>();
  return <AdminRecordScreen projectId={id} recordId={recordId} />;
}
