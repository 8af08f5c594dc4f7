import { createZone } from '../../dev/inMemoryServer/zones';
import { createZoneFormValues, zoneFormSchema, type ZoneFormValues } from './adminZoneForm';

function parseForm(overrides: Partial<ZoneFormValues>) {
  const values = createZoneFormValues(createZone({ type: 'seasonal' }));
  const { data, error } = zoneFormSchema.safeParse({ ...values, ...overrides });
  return { data, messages: error?.issues.map(({ message }) => message) ?? [] };
}

test('an unedited form gives the zone back', () => {
  const zone = createZone({
    type: 'seasonal',
    rules: ['Closed.', 'Keep your distance.'],
    seasonStart: '2026-11-01',
    seasonEnd: '2027-02-28',
    isAnnual: true,
    speciesLimits: [{ speciesId: 282054, minLengthCm: 35.6, bagLimit: 0 }],
  });
  expect(zone).toMatchObject(zoneFormSchema.parse(createZoneFormValues(zone)));
});

test('a blank name is refused', () => {
  expect(parseForm({ name: '  ' }).messages).toEqual(['Enter the zone’s name']);
});

test('blank rules are dropped', () => {
  const rules = [{ text: ' ' }, { text: ' No nets. ' }];
  expect(parseForm({ rules }).data?.rules).toEqual(['No nets.']);
});

test.each([
  ['2027-03-01', null, false, ['Choose both the first and the last day']],
  ['2027-03-01', '2027-02-28', false, ['The last day is before the first day']],
  ['2027-03-01', '2027-03-01', false, []],
  ['2027-11-01', '2027-02-28', true, []],
  ['2027-01-01', '2028-01-02', true, ['A yearly season lasts a year at most']],
])('a season from %s to %s with isAnnual %s gives %j', (start, end, isAnnual, expected) => {
  expect(parseForm({ season: { start, end, isAnnual } }).messages).toEqual(expected);
});

test('a zone that is not seasonal is saved without a season', () => {
  const season = { start: '2027-03-01', end: null, isAnnual: true };
  expect(parseForm({ type: 'general', season }).data).toMatchObject({
    seasonStart: null,
    seasonEnd: null,
    isAnnual: false,
  });
});

test('a species limit needs a length or a bag limit', () => {
  const speciesLimits = [{ speciesId: 282054, minLengthCm: '', bagLimit: '' }];
  expect(parseForm({ speciesLimits }).messages).toEqual(['Enter a length, a bag limit or both']);
});
