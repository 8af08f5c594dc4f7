import type { ReactElement } from 'react';

import { AdminProjectListScreen } from '@/components/admin/projects/AdminProjectListScreen';

export default function AdminProjectListRoute(): ReactElement {
  return <AdminProjectListScreen />;
}
