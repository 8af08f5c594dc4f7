import type { ReactElement } from 'react';

import { SyncScreen } from '@/components/account/SyncScreen';

export default function SyncRoute(): ReactElement {
  return <SyncScreen />;
}
