import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InsightScreen } from '@/components/insight/InsightScreen';

export default function SpeciesRoute(): ReactElement {
  const { key } = useLocalSearchParams<{ key: string }>();
  return <InsightScreen speciesKey={key} />;
}
