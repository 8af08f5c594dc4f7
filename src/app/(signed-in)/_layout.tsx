import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ZoneAlertHost } from '@/components/zones/ZoneAlertHost';
import { useOperator } from '@/hooks/account/useOperator';
import { useOptionalAccount } from '@/hooks/useAccount';
import { useOnboardingStep } from '@/hooks/useOnboardingStep';
import { useServices } from '@/hooks/useServices';

export const unstable_settings = { anchor: '(tabs)' };

function AccountStack(): ReactElement {
  const { position } = useServices();
  const onboardingStep = useOnboardingStep();
  useEffect(() => position.startWatching(), [position]);
  useOperator();

  if (onboardingStep) {
    return <Redirect href="/onboarding" />;
  }
  // Dialogs and sheets read the account, so their host must unmount with it.
  return (
    <Portal.Host>
      <Stack screenOptions={{ headerShown: false }} />
      <ZoneAlertHost />
    </Portal.Host>
  );
}

export default function SignedInLayout(): ReactElement {
  const account = useOptionalAccount();
  return account ? <AccountStack key={account.id} /> : <Redirect href="/welcome" />;
}
