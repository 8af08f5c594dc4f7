import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { RecoveryScreen } from '@/components/common/RecoveryScreen';
import { ToastHost } from '@/components/common/ToastHost';
import { useServices } from '@/hooks/useServices';
import { fontAssets } from '@/theme/fontAssets';
import { paperTheme } from '@/theme/paperTheme';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Everything you saved is still on your phone."
      onRetry={retry}
    />
  );
}

export default function RootLayout(): ReactElement | null {
  const { session } = useServices();
  const status = useStore(session.store, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) {
      void SplashScreen.hideAsync();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="dark" />
      {status === 'unreadable' ? (
        <RecoveryScreen
          title="Can’t open your diary"
          message="Your phone’s storage didn’t answer. Nothing has been changed or deleted."
          onRetry={session.restore}
        />
      ) : (
        <Stack screenOptions={{ headerShown: false }} />
      )}
      <ToastHost />
    </PaperProvider>
  );
}
