import { useStore } from 'zustand';

import { useServices } from './useServices';

/** `false` also on a network that is connected but reaches nothing. */
export function useIsOnline(): boolean {
  return useStore(
    useServices().connectivity.store,
    (state) => state.isConnected && state.isServerReachable,
  );
}
