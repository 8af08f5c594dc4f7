import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PositionFix } from '@/lib/coordinates';
import { isLocationGranted, type LocationPermission } from '@/lib/permissions';
import type { LocationProvider } from '@/services/device/location';

import type { Connectivity } from './connectivity';

export interface PositionState {
  /** `null` until the system has been asked. */
  permission: LocationPermission | null;
  /** Location services are switched off. */
  isUnavailable: boolean;
  /** The latest fix, however old: check its `timestamp`. */
  fix: PositionFix | null;
}

export interface Position {
  store: StoreApi<PositionState>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Follows the position while the app is in the foreground. Returns the function that stops. */
  startWatching(): () => void;
}

/** No fix will come: permission is missing or location services are switched off. */
export function isLocationOff({ permission, isUnavailable }: PositionState): boolean {
  return isUnavailable || (permission !== null && !isLocationGranted(permission));
}

export function createPosition(location: LocationProvider, connectivity: Connectivity): Position {
  const store = createStore<PositionState>(() => ({
    permission: null,
    isUnavailable: false,
    fix: null,
  }));

  function storePermission(permission: LocationPermission): LocationPermission {
    store.setState({ permission });
    return permission;
  }

  function startWatching(): () => void {
    let unwatch: (() => void) | undefined;

    function updateWatch(): void {
      const shouldWatch =
        connectivity.store.getState().isForeground &&
        isLocationGranted(store.getState().permission);
      unwatch?.();
      unwatch = shouldWatch
        ? location.watchPosition(
            (fix) => store.setState({ fix, isUnavailable: false }),
            () => store.setState({ isUnavailable: true }),
          )
        : undefined;
    }

    function handleAppStateChange(): void {
      updateWatch();
      // The user may have changed the permission in Settings.
      void location.getPermission().then(storePermission);
    }

    const unsubscribers = [
      store.subscribe(
        (state, previous) => state.permission !== previous.permission && updateWatch(),
      ),
      connectivity.store.subscribe(
        (state, previous) => state.isForeground !== previous.isForeground && handleAppStateChange(),
      ),
    ];
    handleAppStateChange();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unwatch?.();
      store.setState({ fix: null });
    };
  }

  return {
    store,
    requestForegroundPermission: () => location.requestForegroundPermission().then(storePermission),
    requestBackgroundPermission: () => location.requestBackgroundPermission().then(storePermission),
    startWatching,
  };
}
