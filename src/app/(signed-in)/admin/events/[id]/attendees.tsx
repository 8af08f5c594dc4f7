import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttendeesScreen } from '@/components/admin/events/AttendeesScreen';

export default function AttendeesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttendeesScreen eventId={id} />;
}
