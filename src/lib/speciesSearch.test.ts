import { SPECIES } from '../../dev/inMemoryServer/species';
import {
  findSpeciesByKey,
  getSpeciesIndex,
  MAX_SEARCH_RESULTS,
  searchSpecies,
} from './speciesSearch';

const TABLE = Object.values(SPECIES);

function searchNames(query: string, ownIds: number[] = []) {
  return searchSpecies(getSpeciesIndex(TABLE), query, new Set(ownIds)).map(
    ({ commonName }) => commonName,
  );
}

test.each([
  ['mahi mahi', 'Mahi-mahi'],
  ['MAHIMAHI', 'Mahi-mahi'],
  ['paua', 'Blackfoot pāua'],
  ['kohola', 'Humpback whale'],
  ['calico', 'Kelp bass'],
  ['paralabrax', 'Kelp bass'],
  ['bass kelp', 'Kelp bass'],
])('%p finds %p', (query, name) => {
  expect(searchNames(query)).toEqual([name]);
});

test('the start of a word ranks above its middle', () => {
  expect(searchNames('li').slice(0, 2)).toEqual(['Lingcod', 'California sea lion']);
});

test('a word of the displayed name ranks above a word of another name', () => {
  expect(searchNames('sea')[0]).toBe('White seabass');
});

test('the user’s own species rank first', () => {
  expect(searchNames('bass', [SPECIES.whiteSeabass.id])).toEqual(['White seabass', 'Kelp bass']);
});

test('a query of punctuation finds nothing', () => {
  expect(searchNames('- | .')).toEqual([]);
});

test('results are limited', () => {
  const table = Array.from({ length: 200 }, (_, id) => ({ ...SPECIES.kelpBass, id }));
  expect(searchSpecies(getSpeciesIndex(table), 'kelp', new Set())).toHaveLength(MAX_SEARCH_RESULTS);
});

test('the index of a table is built once', () => {
  expect(getSpeciesIndex(TABLE)).toBe(getSpeciesIndex(TABLE));
});

test('the key of free text finds its spelling in the diary', () => {
  const reference = { speciesId: null, speciesText: 'Silver fish' };
  expect(findSpeciesByKey('text-silverfish', [reference], TABLE)).toEqual(reference);
});
