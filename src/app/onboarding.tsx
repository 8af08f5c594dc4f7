import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { useOptionalAccount } from '@/hooks/useAccount';

export default function OnboardingRoute(): ReactElement {
  return useOptionalAccount() ? <OnboardingScreen /> : <Redirect href="/welcome" />;
}
