import { startOfYear, subDays } from 'date-fns';

import { getDateOfDay, getDayNumber, type DiaryIndex, type IndexedEntry } from './diaryIndex';
import { searchEntries } from './diarySearch';
import type { Entry } from './entry';
import { formatDayAndMonth } from './formatting';
import type { SpeciesById } from './species';

/** Inclusive day numbers. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface DiaryFilter {
  kind: Entry['kind'] | null;
  speciesKey: string | null;
  dayRange: DayRange | null;
}

export const EMPTY_FILTER: DiaryFilter = { kind: null, speciesKey: null, dayRange: null };

export function isFilterEmpty({ kind, speciesKey, dayRange }: DiaryFilter): boolean {
  return kind === null && speciesKey === null && dayRange === null;
}

export function filterEntries(
  index: DiaryIndex,
  { kind, speciesKey, dayRange }: DiaryFilter,
  query: string,
  speciesById: SpeciesById,
): readonly IndexedEntry[] {
  let entries: readonly IndexedEntry[] =
    speciesKey === null ? index.entries : (index.totalsBySpeciesKey.get(speciesKey)?.entries ?? []);
  if (kind !== null) {
    entries = entries.filter((indexedEntry) => indexedEntry.kind === kind);
  }
  if (dayRange !== null) {
    const { firstDay, lastDay } = dayRange;
    entries = entries.filter(({ dayNumber }) => dayNumber >= firstDay && dayNumber <= lastDay);
  }
  return searchEntries(entries, query, index, speciesById);
}

export function listDayRangePresets(today: Date): { label: string; dayRange: DayRange }[] {
  return [
    { label: 'Today', firstDate: today },
    { label: 'Last 7 days', firstDate: subDays(today, 6) },
    { label: 'Last 30 days', firstDate: subDays(today, 29) },
    { label: 'This year', firstDate: startOfYear(today) },
  ].map(({ label, firstDate }) => ({
    label,
    dayRange: { firstDay: getDayNumber(firstDate), lastDay: getDayNumber(today) },
  }));
}

/** Moves one end of `dayRange`, and takes the other end along where they would cross. */
export function moveRangeEnd(dayRange: DayRange, end: keyof DayRange, day: number): DayRange {
  return end === 'firstDay'
    ? { firstDay: day, lastDay: Math.max(dayRange.lastDay, day) }
    : { firstDay: Math.min(dayRange.firstDay, day), lastDay: day };
}

export function isSameRange(first: DayRange | null, second: DayRange | null): boolean {
  return first?.firstDay === second?.firstDay && first?.lastDay === second?.lastDay;
}

/** A preset's label, or "4 Jan – 8 Jan" with the year on a day of another year. */
export function formatDayRange(dayRange: DayRange, today: Date): string {
  const preset = listDayRangePresets(today).find((item) => isSameRange(item.dayRange, dayRange));
  if (preset) {
    return preset.label;
  }
  const { firstDay, lastDay } = dayRange;
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  return days
    .map(getDateOfDay)
    .map((date) => formatDayAndMonth(date, today))
    .join(' – ');
}
