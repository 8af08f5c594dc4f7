/** Values derived from entries, computed once for each entry so that a large diary stays quick. */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Entry } from './entry';
import { getSpeciesKey } from './species';

export interface IndexedEntry {
  type: 'entry';
  entry: Entry;
  /** Copied, so that a filter need not read entries that are scattered in memory. */
  kind: Entry['kind'];
  /** The local day where the entry was made, counted from 1 January 1970. */
  dayNumber: number;
  speciesKey: string;
}

export interface SpeciesTotal {
  speciesKey: string;
  /** The sum of the entries' counts. */
  totalCount: number;
  /** Newest first. */
  entries: [IndexedEntry, ...IndexedEntry[]];
}

export interface DiaryIndex {
  entries: readonly IndexedEntry[];
  totalsBySpeciesKey: ReadonlyMap<string, SpeciesTotal>;
}

const indexedEntryCache = new WeakMap<Entry, IndexedEntry>();
const diaryIndexCache = new WeakMap<readonly Entry[], DiaryIndex>();

/** The day number of `date` in the phone's time zone. */
export function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** The start of day `dayNumber` in the phone's time zone, for formatting. */
export function getDateOfDay(dayNumber: number): Date {
  return new Date(1970, 0, 1 + dayNumber);
}

function indexEntry(entry: Entry): IndexedEntry {
  let indexedEntry = indexedEntryCache.get(entry);
  if (!indexedEntry) {
    const localTime = Date.parse(entry.observedAt) + entry.utcOffsetMinutes * millisecondsInMinute;
    const dayNumber = Math.floor(localTime / millisecondsInDay);
    const speciesKey = getSpeciesKey(entry);
    indexedEntry = { type: 'entry', entry, kind: entry.kind, dayNumber, speciesKey };
    indexedEntryCache.set(entry, indexedEntry);
  }
  return indexedEntry;
}

function sumBySpecies(entries: readonly IndexedEntry[]): Map<string, SpeciesTotal> {
  const totals = new Map<string, SpeciesTotal>();
  for (const indexedEntry of entries) {
    const { speciesKey, entry } = indexedEntry;
    const total = totals.get(speciesKey);
    if (total) {
      total.totalCount += entry.count;
      total.entries.push(indexedEntry);
    } else {
      totals.set(speciesKey, { speciesKey, totalCount: entry.count, entries: [indexedEntry] });
    }
  }
  return totals;
}

/** `entries` must be newest first. The same array gives the same index. */
export function getDiaryIndex(entries: readonly Entry[]): DiaryIndex {
  let index = diaryIndexCache.get(entries);
  if (!index) {
    const indexedEntries = entries.map(indexEntry);
    index = { entries: indexedEntries, totalsBySpeciesKey: sumBySpecies(indexedEntries) };
    diaryIndexCache.set(entries, index);
  }
  return index;
}

/** The largest total first. */
export function listSpeciesTotals({ totalsBySpeciesKey }: DiaryIndex): SpeciesTotal[] {
  return [...totalsBySpeciesKey.values()].sort((left, right) => right.totalCount - left.totalCount);
}
