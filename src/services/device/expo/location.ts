import * as Location from 'expo-location';

import type { PositionFix } from '@/lib/coordinates';
import type { LocationPermission } from '@/lib/permissions';
import { colors } from '@/theme';

import type { LocationProvider } from '../location';

export const LOCATION_TASK_NAME = 'zone-alerts';

const FIX_INTERVAL_MS = 3_000;
const SERVICES_POLL_INTERVAL_MS = 5_000;
const BACKGROUND_DISTANCE_M = 200;
/** Lower accuracies rely on Wi-Fi and cell towers, which do not reach offshore. */
const ACCURACY = Location.Accuracy.High;

export function convertToFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

async function getPermission(): Promise<LocationPermission> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
}

async function requestForegroundPermission(): Promise<LocationPermission> {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

async function requestBackgroundPermission(): Promise<LocationPermission> {
  const permission = await requestForegroundPermission();
  if (permission !== 'foreground') return permission;
  await Location.requestBackgroundPermissionsAsync();
  return getPermission();
}

/**
 * Polls the services switch, because Android reports nothing when it is turned off and iOS does
 * not resume a watch when it is turned back on.
 */
function watchPosition(onFix: (fix: PositionFix) => void, onUnavailable: () => void): () => void {
  let subscription: Location.LocationSubscription | undefined;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let lastTimestamp = -Infinity;

  function deliverFix(location: Location.LocationObject | null): void {
    // iOS ignores timeInterval and reports every second.
    if (isStopped || !location || Math.abs(location.timestamp - lastTimestamp) < FIX_INTERVAL_MS) {
      return;
    }
    lastTimestamp = location.timestamp;
    onFix(convertToFix(location));
  }

  function removeSubscription(): void {
    subscription?.remove();
    subscription = undefined;
  }

  function reportUnavailable(): void {
    removeSubscription();
    if (!isStopped) onUnavailable();
  }

  async function updateSubscription(): Promise<void> {
    if (!(await Location.hasServicesEnabledAsync())) return reportUnavailable();
    if (subscription) return;
    deliverFix(await Location.getLastKnownPositionAsync());
    subscription = await Location.watchPositionAsync(
      {
        accuracy: ACCURACY,
        timeInterval: FIX_INTERVAL_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      deliverFix,
      reportUnavailable,
    );
  }

  async function pollServices(): Promise<void> {
    await updateSubscription().catch(reportUnavailable);
    if (isStopped) removeSubscription();
    else pollTimer = setTimeout(pollServices, SERVICES_POLL_INTERVAL_MS);
  }

  void pollServices();
  return () => {
    isStopped = true;
    clearTimeout(pollTimer);
    removeSubscription();
  };
}

function startBackgroundUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
    accuracy: ACCURACY,
    distanceInterval: BACKGROUND_DISTANCE_M,
    activityType: Location.ActivityType.OtherNavigation,
    // iOS would pause at anchor, and not resume until the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Without a foreground service, Android delivers only a few fixes an hour.
    foregroundService: {
      notificationTitle: 'Zone alerts are on',
      notificationBody: 'Shoalbook will tell you when you enter a protected zone.',
      notificationColor: colors.primary,
    },
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  // Stopping a task that is not registered rejects.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export const locationProvider: LocationProvider = {
  getPermission,
  requestForegroundPermission,
  requestBackgroundPermission,
  watchPosition,
  startBackgroundUpdates,
  stopBackgroundUpdates,
};
