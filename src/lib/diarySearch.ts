import type { DiaryIndex, IndexedEntry, SpeciesTotal } from './diaryIndex';
import type { Entry } from './entry';
import { normalizeSearchText, type SpeciesById } from './species';

/** Survives normalisation, so that no word matches across two fields. */
const FIELD_SEPARATOR = '|';

const entryTextCache = new WeakMap<Entry, string>();

function splitQuery(query: string): string[] {
  return [...new Set(query.split(/\s+/).map(normalizeSearchText))].filter((word) => word !== '');
}

function getEntryText(entry: Entry): string {
  let text = entryTextCache.get(entry);
  if (text === undefined) {
    const { kind, fate, gear, behaviour, note } = entry;
    text = normalizeSearchText([kind, fate, gear, behaviour, note].join(FIELD_SEPARATOR));
    entryTextCache.set(entry, text);
  }
  return text;
}

/** The words that are in none of the species' names. */
function listUnmatchedWords(
  words: readonly string[],
  { entries: [{ entry }] }: SpeciesTotal,
  speciesById: SpeciesById,
): string[] {
  const species = entry.speciesId === null ? undefined : speciesById.get(entry.speciesId);
  const names = species
    ? [species.commonName, species.scientificName, ...species.otherNames]
    : [entry.speciesText];
  const text = normalizeSearchText(names.join(FIELD_SEPARATOR));
  return words.filter((word) => !text.includes(word));
}

export function searchSpeciesTotals(
  totals: readonly SpeciesTotal[],
  query: string,
  speciesById: SpeciesById,
): SpeciesTotal[] {
  const words = splitQuery(query);
  return totals.filter((total) => listUnmatchedWords(words, total, speciesById).length === 0);
}

/** An entry matches when each word of `query` is in a name of its species or in its own text. */
export function createEntryMatcher(
  index: DiaryIndex,
  query: string,
  speciesById: SpeciesById,
): (indexedEntry: IndexedEntry) => boolean {
  const words = splitQuery(query);
  const wordsBySpeciesKey = new Map<string, string[]>();
  for (const total of index.totalsBySpeciesKey.values()) {
    wordsBySpeciesKey.set(total.speciesKey, listUnmatchedWords(words, total, speciesById));
  }
  return ({ entry, speciesKey }) =>
    (wordsBySpeciesKey.get(speciesKey) ?? words).every((word) =>
      getEntryText(entry).includes(word),
    );
}
