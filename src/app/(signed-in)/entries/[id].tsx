import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEntryScreen } from '@/components/entry/EditEntryScreen';

export default function EditEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEntryScreen key={id} entryId={id} />;
}
