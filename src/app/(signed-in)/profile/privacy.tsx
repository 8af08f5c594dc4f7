import type { ReactElement } from 'react';

import { PrivacyScreen } from '@/components/account/PrivacyScreen';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen />;
}
