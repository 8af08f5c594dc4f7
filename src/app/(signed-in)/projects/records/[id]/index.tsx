import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/projects/RecordScreen';

export default function RecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordScreen recordId={id} />;
}
