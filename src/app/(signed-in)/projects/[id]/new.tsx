import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewRecordScreen } from '@/components/projects/NewRecordScreen';

export default function NewRecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewRecordScreen projectId={id} />;
}
