import type { ReactElement } from 'react';

import { ReportQueueScreen } from '@/components/admin/reports/ReportQueueScreen';

export default function ReportQueueRoute(): ReactElement {
  return <ReportQueueScreen />;
}
