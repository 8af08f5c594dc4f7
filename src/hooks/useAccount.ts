import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '@/lib/profile';
import type { Account } from '@/stores/account/openAccount';

export const AccountContext = createContext<Account | null>(null);

export function useOptionalAccount(): Account | null {
  return use(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount was called while no account is signed in');
  }
  return account;
}

export function useProfile(): Profile {
  return useStore(useAccount().profile.store, (state) => state.profile);
}
