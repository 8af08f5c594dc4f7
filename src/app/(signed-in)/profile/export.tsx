import type { ReactElement } from 'react';

import { ExportScreen } from '@/components/account/ExportScreen';

export default function ExportRoute(): ReactElement {
  return <ExportScreen />;
}
