import type { ReactElement } from 'react';

import { ProfileScreen } from '@/components/profile/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  return <ProfileScreen />;
}
