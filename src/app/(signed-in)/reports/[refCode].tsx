import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportStatusScreen } from '@/components/reports/ReportStatusScreen';

export default function ReportStatusRoute(): ReactElement {
  const { refCode } = useLocalSearchParams<{ refCode: string }>();
  return <ReportStatusScreen typedCode={refCode} />;
}
