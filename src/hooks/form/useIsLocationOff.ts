import { useStore } from 'zustand';

import { isLocationGranted } from '@/stores/position';

import { useServices } from '../useServices';

/** No fix will come: permission is missing or location services are switched off. */
export function useIsLocationOff(): boolean {
  return useStore(
    useServices().position.store,
    ({ permission, isUnavailable }) =>
      isUnavailable || (permission !== null && !isLocationGranted(permission)),
  );
}
