import type { IndexedEntry, SpeciesTotal } from './diaryIndex';

interface DayRow {
  type: 'day';
  dayNumber: number;
  entryCount: number;
}

/** One row of the two-column species grid. */
export interface SpeciesRow {
  type: 'species';
  totals: SpeciesTotal[];
}

export type DiaryRow = DayRow | IndexedEntry | SpeciesRow;

export const SPECIES_COLUMN_COUNT = 2;

/** Entries from different time zones can interleave two local days, so days are sorted anew. */
export function buildEntryRows(entries: readonly IndexedEntry[]): DiaryRow[] {
  const entriesByDay = new Map<number, IndexedEntry[]>();
  for (const entry of entries) {
    const dayEntries = entriesByDay.get(entry.dayNumber);
    if (dayEntries) {
      dayEntries.push(entry);
    } else {
      entriesByDay.set(entry.dayNumber, [entry]);
    }
  }
  const rows: DiaryRow[] = [];
  for (const [dayNumber, dayEntries] of [...entriesByDay].sort((a, b) => b[0] - a[0])) {
    rows.push({ type: 'day', dayNumber, entryCount: dayEntries.length }, ...dayEntries);
  }
  return rows;
}

export function buildSpeciesRows(totals: readonly SpeciesTotal[]): DiaryRow[] {
  return Array.from({ length: Math.ceil(totals.length / SPECIES_COLUMN_COUNT) }, (_, index) => ({
    type: 'species',
    totals: totals.slice(index * SPECIES_COLUMN_COUNT, (index + 1) * SPECIES_COLUMN_COUNT),
  }));
}

export function getRowKey(row: DiaryRow): string {
  switch (row.type) {
    case 'day':
      return `day-${row.dayNumber}`;
    case 'entry':
      return row.entry.id;
    case 'species':
      return `species-${row.totals[0]?.speciesKey}`;
  }
}
