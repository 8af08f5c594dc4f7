import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEventScreen } from '@/components/admin/events/EditEventScreen';

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen eventId={id} />;
}
