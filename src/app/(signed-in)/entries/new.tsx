import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewEntryScreen } from '@/components/entry/NewEntryScreen';

export default function NewEntryRoute(): ReactElement {
  const { speciesKey } = useLocalSearchParams<{ speciesKey?: string }>();
  return <NewEntryScreen speciesKey={speciesKey} />;
}
