import { getSpeciesKey, normalizeSearchText, type Species, type SpeciesReference } from './species';

export const MAX_SEARCH_RESULTS = 50;
export const MAX_SPECIES_TEXT_LENGTH = 100;

interface IndexedSpecies {
  species: Species;
  /** Each normalised name between bars: `|kelpbass|calicobass|`. */
  names: string;
  /** The same with a bar before each word: `|kelp|bass|calico|bass|`. */
  words: string;
  /** The words of the displayed name alone: `|kelp|bass`. */
  displayedWords: string;
}

type SpeciesIndex = readonly IndexedSpecies[];

const WORD_BREAK_PATTERN = /[\s-]+/g;
const MATCH_RANK_COUNT = 6;

const indexCache = new WeakMap<readonly Species[], SpeciesIndex>();

function normalizeWords(text: string): string {
  return normalizeSearchText(text.replace(WORD_BREAK_PATTERN, '|'));
}

function indexSpecies(species: Species): IndexedSpecies {
  const { commonName, otherNames, scientificName } = species;
  const displayedName = commonName ?? scientificName;
  const text = `|${[displayedName, ...otherNames, scientificName].join('|')}|`;
  return {
    species,
    names: normalizeSearchText(text),
    words: normalizeWords(text),
    displayedWords: normalizeWords(`|${displayedName}`),
  };
}

/** Built once for each table. Short common names come first, as they are the closer matches. */
export function getSpeciesIndex(speciesList: readonly Species[]): SpeciesIndex {
  const getNameLength = ({ commonName }: Species): number => commonName?.length ?? 1000;
  const index =
    indexCache.get(speciesList) ??
    [...speciesList]
      .sort((left, right) => getNameLength(left) - getNameLength(right))
      .map(indexSpecies);
  indexCache.set(speciesList, index);
  return index;
}

/** Lower is better: a whole name, then a word's start, then anywhere; the displayed name first. */
function getMatchRank({ names, words, displayedWords }: IndexedSpecies, text: string): number {
  if (names.startsWith(`|${text}|`)) return 0;
  if (names.includes(`|${text}|`)) return 1;
  if (names.startsWith(`|${text}`)) return 2;
  if (displayedWords.includes(`|${text}`)) return 3;
  return words.includes(`|${text}`) || names.includes(`|${text}`) ? 4 : 5;
}

/** Matches the words of `query` in any order. Species in `ownSpeciesIds` come first. */
export function searchSpecies(
  index: SpeciesIndex,
  query: string,
  ownSpeciesIds: ReadonlySet<number>,
): Species[] {
  const terms = query
    .replaceAll('|', ' ')
    .split(WORD_BREAK_PATTERN)
    .map(normalizeSearchText)
    .filter((term) => term !== '');
  if (terms.length === 0) {
    return [];
  }
  const text = terms.join('');
  const matches = terms.reduce(
    (candidates, term) => candidates.filter(({ names }) => names.includes(term)),
    index,
  );
  // Buckets in place of a sort, because a single letter matches most of the table.
  const buckets = Array.from({ length: MATCH_RANK_COUNT * 2 }, (): Species[] => []);
  for (const match of matches) {
    const offset = ownSpeciesIds.has(match.species.id) ? 0 : MATCH_RANK_COUNT;
    buckets[offset + getMatchRank(match, text)]?.push(match.species);
  }
  return buckets.flat().slice(0, MAX_SEARCH_RESULTS);
}

/** The other name that `query` matched, when the displayed names do not explain the match. */
export function findMatchedOtherName(species: Species, query: string): string | undefined {
  const isMatch = (name: string): boolean =>
    normalizeSearchText(name).includes(normalizeSearchText(query));
  return isMatch(species.commonName ?? '') ? undefined : species.otherNames.find(isMatch);
}

/** Each species of `entries` once, in the order of its first appearance. */
export function listDistinctSpecies(entries: readonly SpeciesReference[]): SpeciesReference[] {
  const referencesByKey = new Map<string, SpeciesReference>();
  for (const { speciesId, speciesText } of entries) {
    const key = getSpeciesKey({ speciesId, speciesText });
    if (!referencesByKey.has(key)) {
      referencesByKey.set(key, { speciesId, speciesText });
    }
  }
  return [...referencesByKey.values()];
}

/** The inverse of `getSpeciesKey`, over the user's entries and then the table. */
export function findSpeciesByKey(
  key: string,
  entries: readonly SpeciesReference[],
  speciesList: readonly Species[],
): SpeciesReference | null {
  const entry = entries.find((candidate) => getSpeciesKey(candidate) === key);
  if (entry) {
    return { speciesId: entry.speciesId, speciesText: entry.speciesText };
  }
  const species = speciesList.find(({ id }) => String(id) === key);
  return species ? { speciesId: species.id, speciesText: null } : null;
}
