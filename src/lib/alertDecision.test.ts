import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { createZone } from '../../dev/inMemoryServer/zones';
import { ALERT_COOLDOWN_MS, decideAlerts, INITIAL_ALERT_STATE } from './alertDecision';
import type { Zone } from './zone';

const START_TIME = new Date(2027, 5, 15, 6).getTime();
const reserve = createZone();

/** Checks one fix at a time, and returns the hour of each alert. */
function listAlertHours(steps: [hour: number, zones: Zone[]][]): number[] {
  let state = INITIAL_ALERT_STATE;
  return steps.flatMap(([hour, zones]) => {
    const fixTime = START_TIME + hour * millisecondsInHour;
    const decision = decideAlerts(state, [{ fixTime, zones }], fixTime);
    state = decision.state;
    return decision.alerts.map(() => hour);
  });
}

test('a first fix inside a zone counts as entering', () => {
  expect(listAlertHours([[0, [reserve]]])).toEqual([0]);
});

test('entering again within 6 hours gives no alert', () => {
  expect(
    listAlertHours([
      [0, [reserve]],
      [1, []],
      [5.9, [reserve]],
    ]),
  ).toEqual([0]);
});

test('entering again after 6 hours alerts', () => {
  expect(
    listAlertHours([
      [0, [reserve]],
      [1, []],
      [6, [reserve]],
    ]),
  ).toEqual([0, 6]);
});

test('staying inside for more than 6 hours gives no second alert', () => {
  expect(
    listAlertHours([
      [0, [reserve]],
      [4, [reserve]],
      [8, [reserve]],
    ]),
  ).toEqual([0]);
});

test('a fix after a day without fixes counts as a first fix', () => {
  expect(
    listAlertHours([
      [0, [reserve]],
      [24, [reserve]],
    ]),
  ).toEqual([0, 24]);
});

test('a seasonal zone gives no alert out of season', () => {
  const closure = createZone({
    type: 'seasonal',
    seasonStart: '2027-01-01',
    seasonEnd: '2027-03-01',
  });
  expect(listAlertHours([[0, [closure]]])).toEqual([]);
});

test('overlapping zones each alert, strictest first', () => {
  const zones = [createZone({ type: 'seasonal' }), createZone({ type: 'restricted' })];
  const { alerts } = decideAlerts(
    INITIAL_ALERT_STATE,
    [{ fixTime: START_TIME, zones }],
    START_TIME,
  );
  expect(alerts.map(({ zone }) => zone.type)).toEqual(['restricted', 'seasonal']);
});

test('a late fix does not undo a newer one', () => {
  const { state } = decideAlerts(
    INITIAL_ALERT_STATE,
    [{ fixTime: START_TIME, zones: [reserve] }],
    START_TIME,
  );
  const decision = decideAlerts(state, [{ fixTime: START_TIME - 60_000, zones: [] }], START_TIME);
  expect(decision.state.insideZoneIds).toEqual([reserve.id]);
});

test('on any route, alerts for one zone are at least 6 hours apart', () => {
  const step = fc.tuple(fc.integer({ min: 0, max: 48 }), fc.subarray([reserve]));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
      const hours = listAlertHours(steps.sort((first, second) => first[0] - second[0]));
      return hours
        .slice(1)
        .every((hour, index) => (hour - hours[index]!) * millisecondsInHour >= ALERT_COOLDOWN_MS);
    }),
    { seed: 1 },
  );
});
