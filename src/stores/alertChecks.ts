/**
 * The alert check of the open app and of the background task. The task runs in the app's process
 * but outside its services, so what they share is at module level and all else is in storage.
 */
import type { ZoneAlert } from '@/lib/alertDecision';
import type { PositionFix } from '@/lib/coordinates';
import { raiseAlerts } from '@/services/alerts/raiseAlerts';
import type { Adapters } from '@/services/device/adapters';
import { createAccountStorage } from '@/services/storage/accountStorage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { readSignedInUserId } from '@/services/storage/storedSession';
import { createZoneLookup, type ZoneLookup } from '@/services/zones/zoneLookup';
import { readZoneIndex } from '@/services/zones/zoneStorage';

import { readProfileState } from './account/profile';

type AlertAdapters = Pick<Adapters, 'storage' | 'notifier' | 'location'>;
type AlertListener = (alerts: ZoneAlert[]) => void;

const enqueue = createSerialQueue();
const listeners = new Set<AlertListener>();

/** Reports the alerts of every check, whichever side saw the fix first. */
export function subscribeToAlerts(listener: AlertListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function waitForAlertChecks(): Promise<void> {
  return enqueue(() => Promise.resolve());
}

async function readAlertsOn(storage: Adapters['storage'], userId: string): Promise<boolean> {
  const profileState = await readProfileState(createAccountStorage(storage, userId));
  return profileState?.profile.alertsOn ?? false;
}

export function checkFixes(
  { storage, notifier, location }: AlertAdapters,
  lookup: ZoneLookup,
  fixes: readonly PositionFix[],
): Promise<void> {
  return enqueue(async () => {
    const userId = await readSignedInUserId(storage);
    if (userId === null || !(await readAlertsOn(storage, userId))) {
      // A kill may have come between the user's choice and the stop that follows it.
      await location.stopBackgroundUpdates();
      return;
    }
    const alerts = await raiseAlerts({ storage, userId, notifier, lookup, fixes });
    if (alerts.length > 0) {
      listeners.forEach((listener) => listener(alerts));
    }
  });
}

/** The body of the background task. It needs no network and no mounted component. */
export async function handleBackgroundFixes(
  adapters: AlertAdapters,
  fixes: readonly PositionFix[],
): Promise<void> {
  const index = await readZoneIndex(adapters.storage);
  await checkFixes(adapters, createZoneLookup(adapters.storage, index?.boxes ?? []), fixes);
}
