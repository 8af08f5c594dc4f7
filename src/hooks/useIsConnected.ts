import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Unlike `useIsOnline`, it stays `true` after a timeout, so that a button can offer the retry. */
export function useIsConnected(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isConnected);
}
