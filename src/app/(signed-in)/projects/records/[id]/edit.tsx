import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CorrectRecordScreen } from '@/components/projects/CorrectRecordScreen';

export default function CorrectRecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectRecordScreen recordId={id} />;
}
