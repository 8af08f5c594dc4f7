import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/SignInScreen';

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
