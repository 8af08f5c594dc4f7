import { parseISO } from 'date-fns';

import { createZone } from '../../dev/inMemoryServer/zones';
import {
  describeSeason,
  describeSpeciesLimit,
  findClosure,
  findSpeciesLimits,
  getMainRule,
  isZoneInForce,
} from './zoneRules';

const SPECIES_ID = 7;
const JUNE = parseISO('2027-06-15');
const spring = createZone({ type: 'seasonal', seasonStart: '2027-03-01', seasonEnd: '2027-04-30' });
const everySpring = { ...spring, isAnnual: true };
const everyWinter = { ...everySpring, seasonStart: '2026-11-15', seasonEnd: '2027-02-15' };

function createLimitedZone(minLengthCm: number | null, bagLimit: number | null) {
  return createZone({
    type: 'general',
    speciesLimits: [{ speciesId: SPECIES_ID, minLengthCm, bagLimit }],
  });
}

test.each([
  ['2027-02-28T23:59', false],
  ['2027-03-01T00:00', true],
  ['2027-04-30T23:59', true],
  ['2027-05-01T00:00', false],
  ['2028-03-15T12:00', false],
])('a one-off season at local time %s is in force: %s', (time, expected) => {
  expect(isZoneInForce(spring, parseISO(time))).toBe(expected);
});

test('an annual season repeats in a later year', () => {
  expect(isZoneInForce(everySpring, parseISO('2031-03-15'))).toBe(true);
});

test.each([
  ['2030-11-14', false],
  ['2030-11-15', true],
  ['2031-01-01', true],
  ['2031-02-15', true],
  ['2031-02-16', false],
])('an annual season across New Year on %s is in force: %s', (day, expected) => {
  expect(isZoneInForce(everyWinter, parseISO(day))).toBe(expected);
});

test('a seasonal zone without dates is in force', () => {
  expect(isZoneInForce(createZone({ type: 'seasonal' }), JUNE)).toBe(true);
});

test('a restricted zone does not hide an active closure', () => {
  const zones = [createZone({ type: 'restricted' }), spring];
  expect(findClosure(zones, parseISO('2027-03-15'))).toBe(spring);
});

test('a closure out of season is no closure', () => {
  expect(findClosure([spring], JUNE)).toBeUndefined();
});

test('the largest minimum length and the smallest bag limit apply, each from its zone', () => {
  const zones = [createLimitedZone(30, 0), createLimitedZone(40, 5), createLimitedZone(null, 3)];
  expect(findSpeciesLimits(zones, SPECIES_ID, JUNE)).toEqual({
    minLengthCm: { value: 40, zone: zones[1] },
    bagLimit: { value: 0, zone: zones[0] },
  });
});

test('a zone out of season sets no limit', () => {
  const zone = { ...spring, speciesLimits: createLimitedZone(40, 5).speciesLimits };
  expect(findSpeciesLimits([zone], SPECIES_ID, JUNE)).toEqual({
    minLengthCm: null,
    bagLimit: null,
  });
});

test.each([
  [createZone(), 'All year'],
  [spring, '1 March 2027 to 30 April 2027'],
  [everyWinter, '15 November to 15 February, every year'],
])('season %# is worded for the user', (zone, expected) => {
  expect(describeSeason(zone)).toBe(expected);
});

test('a zone without rules takes its main rule from its type', () => {
  expect(getMainRule(createZone({ rules: [] }))).toBe('No fishing or collecting.');
});

test('a bag limit of zero says that none may be kept', () => {
  expect(describeSpeciesLimit({ speciesId: SPECIES_ID, minLengthCm: null, bagLimit: 0 })).toBe(
    'None may be kept',
  );
});
