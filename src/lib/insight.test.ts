import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { createDiaryIndex } from '../../tests/support/diaryIndex';
import type { EntryContent } from './entry';
import { calculateCatchPerTrip, findMinimumLength, summarizeLengths } from './insight';
import type { Zone } from './zone';

const TODAY = new Date(2027, 0, 10);
const SPECIES_ID = SPECIES.kelpBass.id;

describe('catch per trip', () => {
  function listTripCounts(entries: Partial<EntryContent>[]) {
    const result = calculateCatchPerTrip(createDiaryIndex(entries).entries, `${SPECIES_ID}`, TODAY);
    return result?.trips.map((trip) => trip.catchCount);
  }

  test('the catches of one local day are one trip', () => {
    expect(
      listTripCounts([
        { observedAt: '2027-01-05T16:00:00Z', count: 2 },
        { observedAt: '2027-01-06T03:00:00Z', count: 3 },
      ]),
    ).toEqual([5]);
  });

  test('a trip without the species counts as zero', () => {
    expect(
      listTripCounts([
        { observedAt: '2027-01-05T20:00:00Z', count: 4 },
        { observedAt: '2027-01-06T20:00:00Z', speciesId: SPECIES.lingcod.id },
      ]),
    ).toEqual([4, 0]);
  });

  test('a day with only sightings is no trip', () => {
    expect(
      listTripCounts([
        { observedAt: '2027-01-05T20:00:00Z', count: 4 },
        { observedAt: '2027-01-06T20:00:00Z', kind: 'sighting' },
      ]),
    ).toEqual([4]);
  });
});

describe('lengths', () => {
  function summarizeEntries(entries: Partial<EntryContent>[]) {
    return summarizeLengths(createDiaryIndex(entries).entries, 35);
  }

  test('the average is over measured fish', () => {
    expect(
      summarizeEntries([{ count: 3, lengthCm: 40 }, { lengthCm: 60 }, { count: 9 }]),
    ).toMatchObject({
      measuredCount: 4,
      meanLengthCm: 45,
    });
  });

  test('a fish at the minimum is not under size', () => {
    expect(summarizeEntries([{ lengthCm: 35 }])?.underSizeCount).toBe(0);
  });

  test.each([
    [20, false],
    [21, true],
  ])('%d of 100 fish under size are many: %s', (count, expected) => {
    const summary = summarizeEntries([
      { count, lengthCm: 30 },
      { count: 100 - count, lengthCm: 40 },
    ]);

    expect(summary?.hasManyUnderSize).toBe(expected);
  });
});

describe('the minimum length', () => {
  function createLimitZone(name: string, minLengthCm: number | null): Zone {
    return createZone({
      name,
      type: 'general',
      speciesLimits: [{ speciesId: SPECIES_ID, minLengthCm, bagLimit: null }],
    }) as Zone;
  }

  function findMinimum(currentZones: Zone[]) {
    const latestCatchZones = [createLimitZone('Old reef', 50)];
    return findMinimumLength({
      speciesId: SPECIES_ID,
      currentZones,
      latestCatchZones,
      today: TODAY,
    });
  }

  test('is the largest of the current zones', () => {
    expect(findMinimum([createLimitZone('Bay', 30), createLimitZone('Reef', 35)])).toEqual({
      lengthCm: 35,
      zoneName: 'Reef',
      source: 'currentZone',
    });
  });

  test('is that of the latest catch when ashore', () => {
    expect(findMinimum([])).toEqual({ lengthCm: 50, zoneName: 'Old reef', source: 'latestCatch' });
  });

  test('is unknown in a zone that sets none', () => {
    expect(findMinimum([createLimitZone('Bay', null)])).toBeNull();
  });
});
