import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AccountContext } from '@/hooks/useAccount';
import { ServicesContext } from '@/hooks/useServices';
import { createQueryClient } from '@/stores/account/queryCache';
import type { AppServices } from '@/stores/createAppServices';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const account = useStore(services.session.store, (state) => state.account);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void services.session.restore();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <AccountContext value={account}>
          <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
            {children}
          </QueryClientProvider>
        </AccountContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
