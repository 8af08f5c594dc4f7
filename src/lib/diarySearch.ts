import type { DiaryIndex, IndexedEntry, SpeciesTotal } from './diaryIndex';
import type { Entry } from './entry';
import { normalizeSearchText, type SpeciesById } from './species';

/** Survives normalisation, so that no word matches across two names. */
const NAME_SEPARATOR = '|';

const noteTextCache = new WeakMap<Entry, string>();

function splitQuery(query: string): string[] {
  return [...new Set(query.split(/\s+/).map(normalizeSearchText))].filter((word) => word !== '');
}

function getNoteText(entry: Entry): string {
  let text = noteTextCache.get(entry);
  if (text === undefined) {
    text = normalizeSearchText(entry.note ?? '');
    noteTextCache.set(entry, text);
  }
  return text;
}

function createWordMatcher(word: string): (entry: Entry) => boolean {
  // Kinds, gear and behaviours repeat across entries, so each distinct label is normalised once.
  const resultsByLabel = new Map<string, boolean>();

  function isInLabel(label: string): boolean {
    let result = resultsByLabel.get(label);
    if (result === undefined) {
      result = normalizeSearchText(label).includes(word);
      resultsByLabel.set(label, result);
    }
    return result;
  }

  return (entry) =>
    isInLabel(entry.kind) ||
    (entry.fate !== null && isInLabel(entry.fate)) ||
    (entry.gear !== null && isInLabel(entry.gear)) ||
    (entry.behaviour !== null && isInLabel(entry.behaviour)) ||
    (entry.note !== null && getNoteText(entry).includes(word));
}

function getSpeciesText({ entries: [{ entry }] }: SpeciesTotal, speciesById: SpeciesById): string {
  const species = entry.speciesId === null ? undefined : speciesById.get(entry.speciesId);
  const names = species
    ? [species.commonName, species.scientificName, ...species.otherNames]
    : [entry.speciesText];
  return normalizeSearchText(names.join(NAME_SEPARATOR));
}

export function searchSpeciesTotals(
  totals: readonly SpeciesTotal[],
  query: string,
  speciesById: SpeciesById,
): SpeciesTotal[] {
  const words = splitQuery(query);
  return totals.filter((total) =>
    words.every((word) => getSpeciesText(total, speciesById).includes(word)),
  );
}

/** Keeps the `entries` that have each word of `query` in a name of their species or in a field. */
export function searchEntries(
  entries: readonly IndexedEntry[],
  query: string,
  index: DiaryIndex,
  speciesById: SpeciesById,
): readonly IndexedEntry[] {
  const totals = [...index.totalsBySpeciesKey.values()];
  let matches = entries;
  for (const word of splitQuery(query)) {
    const speciesKeys = new Set(
      searchSpeciesTotals(totals, word, speciesById).map((total) => total.speciesKey),
    );
    const hasWord = createWordMatcher(word);
    matches = matches.filter(
      ({ entry, speciesKey }) => speciesKeys.has(speciesKey) || hasWord(entry),
    );
  }
  return matches;
}
