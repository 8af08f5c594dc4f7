import type { ReactElement } from 'react';

import { EditProfileScreen } from '@/components/profile/EditProfileScreen';

export default function EditProfileRoute(): ReactElement {
  return <EditProfileScreen />;
}
