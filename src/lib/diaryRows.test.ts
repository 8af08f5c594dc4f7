import * as fc from 'fast-check';

import { createDiaryIndex } from '../../tests/support/diaryIndex';
import { getDateOfDay, getDayNumber, listSpeciesTotals } from './diaryIndex';
import { buildEntryRows, buildSpeciesRows } from './diaryRows';
import { getLocalDateTime } from './entry';

test('an entry belongs to the day where it was made', () => {
  const { entries } = createDiaryIndex([
    { observedAt: '2027-02-28T18:00:00Z', utcOffsetMinutes: 720 },
  ]);

  expect(entries.map(({ dayNumber }) => getDateOfDay(dayNumber))).toEqual([new Date(2027, 2, 1)]);
});

test('a day appears once when time zones interleave its entries with another day', () => {
  const { entries } = createDiaryIndex([
    { observedAt: '2027-02-28T22:00:00Z', utcOffsetMinutes: -480 },
    { observedAt: '2027-02-28T18:00:00Z', utcOffsetMinutes: 720 },
    { observedAt: '2027-02-28T06:00:00Z', utcOffsetMinutes: 720 },
  ]);

  expect(buildEntryRows(entries).filter((row) => row.type === 'day')).toEqual([
    { type: 'day', dayNumber: getDayNumber(new Date(2027, 2, 1)), entryCount: 1 },
    { type: 'day', dayNumber: getDayNumber(new Date(2027, 1, 28)), entryCount: 2 },
  ]);
});

test('every entry is listed, by descending local date', () => {
  const observation = fc.record({
    observedAt: fc
      .date({ min: new Date('2026-12-29'), max: new Date('2027-01-03'), noInvalidDate: true })
      .map((date) => date.toISOString()),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  });
  fc.assert(
    fc.property(fc.array(observation), (observations) => {
      const listedDates = buildEntryRows(createDiaryIndex(observations).entries).flatMap((row) =>
        row.type === 'entry' ? getLocalDateTime(row.entry).slice(0, 10) : [],
      );
      const expectedDates = observations.map((item) => getLocalDateTime(item).slice(0, 10));
      expect(listedDates).toEqual(expectedDates.sort().reverse());
    }),
    { seed: 1 },
  );
});

test('species totals add up counts, largest first', () => {
  const index = createDiaryIndex([{ count: 2 }, { count: 3 }, { speciesId: 7, count: 40 }]);

  expect(listSpeciesTotals(index).map((total) => total.totalCount)).toEqual([40, 5]);
});

test('spellings of one free text are one species', () => {
  const index = createDiaryIndex([
    { speciesId: null, speciesText: 'Mahi-mahi' },
    { speciesId: null, speciesText: 'mahi mahi' },
  ]);

  expect(index.totalsBySpeciesKey.size).toBe(1);
});

test('an odd species gets a grid row of its own', () => {
  const index = createDiaryIndex([{ speciesId: 1 }, { speciesId: 2 }, { speciesId: 3 }]);

  expect(buildSpeciesRows(listSpeciesTotals(index))).toMatchObject([
    { totals: { length: 2 } },
    { totals: { length: 1 } },
  ]);
});
