import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { ZoneAlertHost } from '@/components/zones/ZoneAlertHost';
import { useOptionalAccount } from '@/hooks/useAccount';
import { useOnboardingStep } from '@/hooks/useOnboardingStep';
import { useServices } from '@/hooks/useServices';

export const unstable_settings = { anchor: '(tabs)' };

function AccountStack(): ReactElement {
  const { position } = useServices();
  const onboardingStep = useOnboardingStep();
  useEffect(() => position.startWatching(), [position]);

  if (onboardingStep) {
    return <Redirect href="/onboarding" />;
  }
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ZoneAlertHost />
    </>
  );
}

export default function SignedInLayout(): ReactElement {
  const account = useOptionalAccount();
  return account ? <AccountStack key={account.id} /> : <Redirect href="/welcome" />;
}
