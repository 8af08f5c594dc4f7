import type { Coordinates, PositionFix } from '@/lib/coordinates';
import type { LocationPermission } from '@/lib/permissions';
import type { LocationProvider } from '@/services/device/location';

import { createListeners } from './listeners';

/** Open water in the Santa Barbara Channel, east of Scorpion Marine Reserve. */
export const DEFAULT_POSITION: Coordinates = { lat: 34.085, lng: -119.5 };
const DEFAULT_ACCURACY_M = 8;

/** Without a `timestamp`, each delivery is a fresh fix. */
export type SimulatedPosition = Coordinates & Partial<PositionFix>;

export interface LocationStandIn extends LocationProvider {
  permission: LocationPermission;
  /** The most that the user grants when asked. */
  permissionAnswer: Exclude<LocationPermission, 'undetermined'>;
  readonly permissionRequests: ('foreground' | 'background')[];
  areServicesEnabled: boolean;
  isUpdatingInBackground: boolean;
  /** Delivers a fix to every watcher. `null` means that the receiver gets no fix. */
  setPosition(position: SimulatedPosition | null): void;
  getWatcherCount(): number;
}

export function createLocationStandIn(): LocationStandIn {
  const watchers = createListeners<PositionFix>();
  let position: SimulatedPosition | null = DEFAULT_POSITION;

  function isPermitted(): boolean {
    return location.permission === 'foreground' || location.permission === 'background';
  }

  function createFix(): PositionFix | null {
    if (!position || !isPermitted() || !location.areServicesEnabled) return null;
    return { accuracyM: DEFAULT_ACCURACY_M, timestamp: Date.now(), ...position };
  }

  const location: LocationStandIn = {
    permission: 'undetermined',
    permissionAnswer: 'background',
    permissionRequests: [],
    areServicesEnabled: true,
    isUpdatingInBackground: false,
    getPermission: async () => location.permission,
    async requestForegroundPermission() {
      location.permissionRequests.push('foreground');
      // The system asks once; after a refusal only Settings can grant it.
      if (location.permission === 'undetermined') {
        location.permission = location.permissionAnswer === 'denied' ? 'denied' : 'foreground';
      }
      return location.permission;
    },
    async requestBackgroundPermission() {
      location.permissionRequests.push('background');
      if (location.permission === 'foreground' && location.permissionAnswer === 'background') {
        location.permission = 'background';
      }
      return location.permission;
    },
    watchPosition(onFix, onUnavailable) {
      let isWatching = true;
      const removeWatcher = watchers.add(onFix);
      void Promise.resolve().then(() => {
        if (!isWatching) return;
        const fix = createFix();
        if (fix) onFix(fix);
        else if (!isPermitted() || !location.areServicesEnabled) onUnavailable();
      });
      return () => {
        isWatching = false;
        removeWatcher();
      };
    },
    async startBackgroundUpdates() {
      if (location.permission !== 'background') {
        throw new Error(`Background updates need permission "background": ${location.permission}`);
      }
      location.isUpdatingInBackground = true;
    },
    async stopBackgroundUpdates() {
      location.isUpdatingInBackground = false;
    },
    setPosition(nextPosition) {
      position = nextPosition;
      const fix = createFix();
      if (fix) watchers.emit(fix);
    },
    getWatcherCount: watchers.getCount,
  };
  return location;
}
