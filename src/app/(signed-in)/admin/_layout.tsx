import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminsOnlyScreen } from '@/components/admin/home/AdminsOnlyScreen';
import { useProfile } from '@/hooks/useAccount';

export default function AdminLayout(): ReactElement {
  const { role } = useProfile();
  return role === 'admin' ? <Stack screenOptions={{ headerShown: false }} /> : <AdminsOnlyScreen />;
}
