import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { compareZones, type Zone } from './zone';
import { describeZone, selectZonesInForce } from './zoneRules';

export const ALERT_COOLDOWN_MS = 6 * millisecondsInHour;
/** While the zones stay the same, the state is renewed this often and not with every fix. */
const RENEWAL_INTERVAL_MS = 10 * millisecondsInMinute;

/** Holds no position. */
export const alertStateSchema = z.object({
  /** The zones in force around the fix that was taken at `fixTime`. */
  insideZoneIds: z.array(z.string()),
  fixTime: z.number(),
  /** When each zone last alerted, in epoch milliseconds. */
  alertTimes: z.record(z.string(), z.number()),
});

export type AlertState = z.infer<typeof alertStateSchema>;

export const INITIAL_ALERT_STATE: AlertState = { insideZoneIds: [], fixTime: 0, alertTimes: {} };

/** The zones that cover one fix. */
interface ZoneObservation {
  fixTime: number;
  zones: readonly Zone[];
}

export interface ZoneAlert {
  zone: Zone;
  title: string;
  body: string;
}

function isCoolingDown(alertTime: number | undefined, now: number): boolean {
  // Absolute, so that a clock set far back does not silence a zone until it catches up.
  return alertTime !== undefined && Math.abs(now - alertTime) < ALERT_COOLDOWN_MS;
}

/** After a long gap the user may have left and come back, so the next fix counts as a first one. */
function listPreviousZoneIds(state: AlertState, fixTime: number): readonly string[] {
  return Math.abs(fixTime - state.fixTime) < ALERT_COOLDOWN_MS ? state.insideZoneIds : [];
}

function recordZones(
  state: AlertState,
  zoneIds: string[],
  fixTime: number,
  now: number,
): AlertState {
  const isOutOfOrder = fixTime < state.fixTime && state.fixTime <= now;
  const isUnchanged =
    zoneIds.join() === state.insideZoneIds.join() &&
    Math.abs(fixTime - state.fixTime) < RENEWAL_INTERVAL_MS;
  return isOutOfOrder || isUnchanged ? state : { ...state, insideZoneIds: zoneIds, fixTime };
}

function recordAlert(state: AlertState, zoneId: string, now: number): AlertState {
  const activeCooldowns = Object.entries(state.alertTimes).filter(([, alertTime]) =>
    isCoolingDown(alertTime, now),
  );
  return { ...state, alertTimes: { ...Object.fromEntries(activeCooldowns), [zoneId]: now } };
}

function createAlert(zone: Zone, isStillInside: boolean): ZoneAlert {
  return {
    zone,
    title: `${isStillInside ? 'You’ve entered' : 'You passed through'} ${zone.name}`,
    body: describeZone(zone),
  };
}

/** Returns the alerts, strictest first, and `previousState` itself when nothing needs saving. */
export function decideAlerts(
  previousState: AlertState,
  observations: readonly ZoneObservation[],
  now: number,
): { state: AlertState; alerts: ZoneAlert[] } {
  let state = previousState;
  const enteredZones: Zone[] = [];
  const orderedObservations = [...observations].sort(
    (first, second) => first.fixTime - second.fixTime,
  );
  for (const { fixTime, zones } of orderedObservations) {
    const zonesInForce = selectZonesInForce(zones, new Date(fixTime));
    const previousZoneIds = listPreviousZoneIds(state, fixTime);
    for (const zone of zonesInForce) {
      if (!previousZoneIds.includes(zone.id) && !isCoolingDown(state.alertTimes[zone.id], now)) {
        enteredZones.push(zone);
        state = recordAlert(state, zone.id, now);
      }
    }
    state = recordZones(
      state,
      zonesInForce.map(({ id }) => id),
      fixTime,
      now,
    );
  }
  const alerts = enteredZones
    .sort(compareZones)
    .map((zone) => createAlert(zone, state.insideZoneIds.includes(zone.id)));
  return { state, alerts };
}
