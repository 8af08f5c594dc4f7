import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewReportScreen } from '@/components/reports/NewReportScreen';

export default function NewReportRoute(): ReactElement {
  const { zoneId } = useLocalSearchParams<{ zoneId?: string }>();
  return <NewReportScreen zoneId={zoneId} />;
}
