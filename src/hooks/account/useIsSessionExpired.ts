import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';

export function useIsSessionExpired(): boolean {
  return useStore(useAccount().credentials.store, (state) => state.isExpired);
}
