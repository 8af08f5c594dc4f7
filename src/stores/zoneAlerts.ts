import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ZoneAlert } from '@/lib/alertDecision';
import { isFixRecent } from '@/lib/fixQuality';
import { compareZones } from '@/lib/zone';
import { createSerialQueue } from '@/services/storage/serialQueue';

import type { ProfileStore } from './account/profile';
import { checkFixes, subscribeToAlerts, waitForAlertChecks } from './alertChecks';
import type { PhoneServices } from './phoneServices';

export interface ZoneAlertsState {
  /** The alerts that wait to be shown in the app, strictest first. */
  alerts: readonly ZoneAlert[];
  /** The system refused the last attempt to start background updates. */
  hasBackgroundStartFailed: boolean;
}

export interface ZoneAlerts {
  store: StoreApi<ZoneAlertsState>;
  dismissAlert(zoneId: string): void;
  /** Starts or stops the background task to match the profile and the permission. Never rejects. */
  updateBackgroundTask(): Promise<void>;
  /** Stops the background task, and resolves when no check can write to the account's storage. */
  close(): Promise<void>;
}

export function openZoneAlerts(phone: PhoneServices, profile: ProfileStore): ZoneAlerts {
  const { adapters, connectivity, position, zones } = phone;
  const store = createStore<ZoneAlertsState>(() => ({
    alerts: [],
    hasBackgroundStartFailed: false,
  }));
  const enqueueTaskChange = createSerialQueue();
  let isClosed = false;

  const isForeground = (): boolean => connectivity.store.getState().isForeground;
  const areAlertsOn = (): boolean => !isClosed && profile.store.getState().profile.alertsOn;

  function checkCurrentFix(): void {
    const { fix } = position.store.getState();
    // A watch begins with the last known position, which can be days old.
    if (fix && isFixRecent(fix, Date.now()) && areAlertsOn()) {
      // The next fix, a few seconds later, repeats a check that failed.
      void checkFixes(adapters, zones, [fix]).catch(() => undefined);
    }
  }

  function showAlerts(newAlerts: ZoneAlert[]): void {
    if (isForeground()) {
      adapters.system.playHaptic('warning');
      store.setState(({ alerts }) => ({
        alerts: [...alerts, ...newAlerts].sort((first, second) =>
          compareZones(first.zone, second.zone),
        ),
      }));
    }
  }

  function updateBackgroundTask(): Promise<void> {
    return enqueueTaskChange(async () => {
      let hasBackgroundStartFailed = false;
      const { permission } = position.store.getState();
      if (!areAlertsOn() || (permission !== null && permission !== 'background')) {
        // After a failed stop, the task stops itself with its next fix.
        await adapters.location.stopBackgroundUpdates().catch(() => undefined);
      } else if (permission === 'background' && isForeground()) {
        await adapters.location.startBackgroundUpdates().catch(() => {
          hasBackgroundStartFailed = true;
        });
      }
      store.setState({ hasBackgroundStartFailed });
    });
  }

  const unsubscribers = [
    subscribeToAlerts(showAlerts),
    zones.store.subscribe((state, previous) => state.zones !== previous.zones && checkCurrentFix()),
    position.store.subscribe((state, previous) => {
      if (state.fix !== previous.fix) checkCurrentFix();
      if (state.permission !== previous.permission) void updateBackgroundTask();
    }),
    profile.store.subscribe((state, previous) => {
      if (state.profile.alertsOn !== previous.profile.alertsOn) void updateBackgroundTask();
    }),
    connectivity.store.subscribe((state, previous) => {
      if (state.isForeground === previous.isForeground) return;
      if (state.isForeground) void updateBackgroundTask();
      // By the time the user returns, an alert would describe a place they have left.
      else store.setState({ alerts: [] });
    }),
  ];
  void updateBackgroundTask();

  return {
    store,
    updateBackgroundTask,
    dismissAlert: (zoneId) =>
      store.setState(({ alerts }) => ({ alerts: alerts.filter(({ zone }) => zone.id !== zoneId) })),
    close: async () => {
      isClosed = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      await Promise.all([updateBackgroundTask(), waitForAlertChecks()]);
    },
  };
}
