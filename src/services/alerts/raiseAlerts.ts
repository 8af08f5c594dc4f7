import { decideAlerts, type ZoneAlert } from '@/lib/alertDecision';
import type { PositionFix } from '@/lib/coordinates';
import { isFixAccurate } from '@/lib/fixQuality';
import type { Notifier } from '@/services/device/notifier';
import type { KeyValueStorage } from '@/services/device/storage';
import type { ZoneLookup } from '@/services/zones/zoneLookup';

import { readAlertState, writeAlertState } from './alertStateStorage';

interface RaiseAlertsOptions {
  storage: KeyValueStorage;
  userId: string;
  notifier: Notifier;
  lookup: Pick<ZoneLookup, 'findZonesAt'>;
  fixes: readonly PositionFix[];
}

/** Notifies for each zone that `fixes` enter. Calls must not overlap. */
export async function raiseAlerts({
  storage,
  userId,
  notifier,
  lookup,
  fixes,
}: RaiseAlertsOptions): Promise<ZoneAlert[]> {
  const observations = await Promise.all(
    fixes
      .filter(isFixAccurate)
      .map(async (fix) => ({ fixTime: fix.timestamp, zones: await lookup.findZonesAt(fix) })),
  );
  const previousState = await readAlertState(storage, userId);
  const { state, alerts } = decideAlerts(previousState, observations, Date.now());
  if (state !== previousState) {
    await writeAlertState(storage, userId, state);
  }
  // The strictest goes last, because the system shows the newest notification on top.
  for (const { title, body, zone } of [...alerts].reverse()) {
    // A refused notification must not cost the other alerts, or the one inside the app.
    await notifier.schedule(title, body, zone.id).catch(() => undefined);
  }
  return alerts;
}
