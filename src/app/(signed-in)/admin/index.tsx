import type { ReactElement } from 'react';

import { AdminHomeScreen } from '@/components/admin/home/AdminHomeScreen';

export default function AdminHomeRoute(): ReactElement {
  return <AdminHomeScreen />;
}
