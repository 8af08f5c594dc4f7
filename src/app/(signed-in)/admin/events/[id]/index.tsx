import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminEventScreen } from '@/components/admin/events/AdminEventScreen';

export default function AdminEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminEventScreen eventId={id} />;
}
