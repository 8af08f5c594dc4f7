import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminReportScreen } from '@/components/admin/reports/AdminReportScreen';

export default function AdminReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AdminReportScreen reportId={id} />;
}
