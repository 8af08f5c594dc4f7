import { SPECIES } from '../../dev/inMemoryServer/species';
import { createDiaryIndex } from '../../tests/support/diaryIndex';
import {
  EMPTY_FILTER,
  filterEntries,
  formatDayRange,
  moveRangeEnd,
  type DiaryFilter,
} from './diaryFilter';
import { getDayNumber } from './diaryIndex';

const TODAY = new Date(2027, 0, 10);
const SPECIES_BY_ID = new Map(Object.values(SPECIES).map((species) => [species.id, species]));
const INDEX = createDiaryIndex([
  { id: 'bass', observedAt: '2027-01-09T07:59:00Z', gear: 'Spear', fate: 'released' },
  { id: 'paua', observedAt: '2027-01-07T08:00:00Z', speciesId: SPECIES.paua.id, note: 'Café reef' },
  { id: 'seen', observedAt: '2027-01-07T07:59:00Z', kind: 'sighting', behaviour: 'Feeding' },
  { id: 'text', observedAt: '2027-01-01T20:00:00Z', speciesId: null, speciesText: 'Red-eye' },
]);

function listIds(filter: Partial<DiaryFilter>, query = '') {
  return filterEntries(INDEX, { ...EMPTY_FILTER, ...filter }, query, SPECIES_BY_ID).map(
    ({ entry }) => entry.id,
  );
}

test('the type filter keeps one kind', () => {
  expect(listIds({ kind: 'sighting' })).toEqual(['seen']);
});

test('the species filter keeps one species', () => {
  expect(listIds({ speciesKey: String(SPECIES.kelpBass.id) })).toEqual(['bass', 'seen']);
});

test('a date range includes both of its local days in full', () => {
  const firstDay = getDayNumber(new Date(2027, 0, 7));

  expect(listIds({ dayRange: { firstDay, lastDay: firstDay + 1 } })).toEqual(['bass', 'paua']);
});

test('filters and search apply together', () => {
  expect(listIds({ kind: 'catch' }, 'kelp')).toEqual(['bass']);
});

test.each([
  ['a common name without its accent', 'BLACKFOOT PAUA', ['paua']],
  ['another name', 'calico', ['bass', 'seen']],
  ['a scientific name', 'haliotis', ['paua']],
  ['free text without its hyphen', 'red eye', ['text']],
  ['a note', 'cafe', ['paua']],
  ['a behaviour', 'feed', ['seen']],
  ['words from the species and the entry', 'released bass spear', ['bass']],
  ['nothing for an unknown word', 'bass narwhal', []],
  ['nothing for an empty field', 'null', []],
])('search finds %s', (_, query, expectedIds) => {
  expect(listIds({}, query)).toEqual(expectedIds);
});

test('"Last 7 days" includes today', () => {
  const lastDay = getDayNumber(TODAY);

  expect(formatDayRange({ firstDay: lastDay - 6, lastDay }, TODAY)).toBe('Last 7 days');
});

test('a custom range names the year of a day in another year', () => {
  const lastDay = getDayNumber(TODAY);

  expect(formatDayRange({ firstDay: lastDay - 10, lastDay }, TODAY)).toBe('31 Dec 2026 – 10 Jan');
});

test('the ends of a range never cross', () => {
  const dayRange = { firstDay: 10, lastDay: 20 };

  expect(moveRangeEnd(dayRange, 'firstDay', 25)).toEqual({ firstDay: 25, lastDay: 25 });
  expect(moveRangeEnd(dayRange, 'lastDay', 5)).toEqual({ firstDay: 5, lastDay: 5 });
});
