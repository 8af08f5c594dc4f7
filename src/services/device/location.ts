import type { PositionFix } from '@/lib/coordinates';
import type { LocationPermission } from '@/lib/permissions';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  /**
   * Delivers fixes every few seconds, also while stationary. The first one may be old, so check
   * `timestamp`. `onUnavailable` means that location services are off. Returns the unsubscriber.
   */
  watchPosition(onFix: (fix: PositionFix) => void, onUnavailable: () => void): () => void;
  /** Starts the task that the entry point defines. Call it while the app is visible. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
