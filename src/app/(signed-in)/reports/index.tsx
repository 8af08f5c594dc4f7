import type { ReactElement } from 'react';

import { ReportsScreen } from '@/components/reports/ReportsScreen';

export default function ReportsRoute(): ReactElement {
  return <ReportsScreen />;
}
