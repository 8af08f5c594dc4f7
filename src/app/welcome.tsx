import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/components/onboarding/WelcomeScreen';
import { useOptionalAccount } from '@/hooks/useAccount';

export default function WelcomeRoute(): ReactElement {
  return useOptionalAccount() ? <Redirect href="/" /> : <WelcomeScreen />;
}
