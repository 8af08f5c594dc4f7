import type { ReactElement } from 'react';

import { TermsScreen } from '@/components/account/TermsScreen';

export default function TermsRoute(): ReactElement {
  return <TermsScreen />;
}
