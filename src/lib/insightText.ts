/** The wording of Species Insight. It speaks of the user's own records, never of the stock. */
import { format } from 'date-fns';

import { getDateOfDay, type IndexedEntry } from './diaryIndex';
import type { Entry } from './entry';
import { formatCount, formatDayLabel, formatNumber } from './formatting';
import type { Trip } from './insight';
import { MIN_TREND_MONTH_COUNT, type MonthlyCount, type Trend, type TrendDirection } from './trend';

/** Which kinds of entry a species has. */
export type RecordKind = Entry['kind'] | 'mixed';

interface TrendText {
  title: string;
  message: string;
}

const VERBS: Record<RecordKind, string> = {
  catch: 'catching',
  sighting: 'seeing',
  mixed: 'finding',
};

const AMOUNTS: Record<TrendDirection, string> = {
  rising: 'more of them',
  falling: 'fewer of them',
  steady: 'about as many',
};

const CHANGES: Record<TrendDirection, string> = {
  rising: 'gone up',
  falling: 'gone down',
  steady: 'held level',
};

const ADVICE: Record<Entry['kind'], Record<TrendDirection, string>> = {
  catch: {
    rising: 'More trips can do that too, so keep only what you need.',
    falling: 'If you fish as often as before, consider releasing more or resting your usual spots.',
    steady: 'Keep measuring and logging, so you notice a change early.',
  },
  sighting: {
    rising: 'Give them room, and keep logging to see if it holds.',
    falling: 'It may be the season or fewer trips. Check the same spots, and log what you see.',
    steady: 'Keep logging the same spots, so you notice a change early.',
  },
};

export function getRecordKind(entries: readonly IndexedEntry[]): RecordKind {
  const hasCatches = entries.some(({ entry }) => entry.kind === 'catch');
  const hasSightings = entries.some(({ entry }) => entry.kind === 'sighting');
  if (hasCatches && hasSightings) {
    return 'mixed';
  }
  return hasCatches ? 'catch' : 'sighting';
}

export function describeTrend(
  trend: Trend | null,
  kind: RecordKind,
  monthlyCounts: readonly MonthlyCount[],
): TrendText {
  if (!trend) {
    const loggedMonthCount = monthlyCounts.filter(({ count }) => count > 0).length;
    return {
      title: 'Not enough data yet',
      message: `A trend needs entries in ${MIN_TREND_MONTH_COUNT} of the last 12 months, and you have ${loggedMonthCount || 'none'}. Keep logging to see one.`,
    };
  }
  const { direction, firstMonth } = trend;
  const advice = ADVICE[kind === 'mixed' ? 'catch' : kind][direction];
  return {
    title: `You’re ${VERBS[kind]} ${AMOUNTS[direction]}`,
    message: `Your monthly counts have ${CHANGES[direction]} since ${format(firstMonth, 'MMMM')}. ${advice}`,
  };
}

export function describeUnderSize(minLengthCm: number): string {
  return `Many catches are under size; consider releasing fish under ${formatNumber(minLengthCm, 2)} cm.`;
}

export function describeLastLogged(dayNumber: number, today: Date): string {
  const label = formatDayLabel(getDateOfDay(dayNumber), today);
  const isRelative = label === 'Today' || label === 'Yesterday';
  return `Last logged ${isRelative ? label.toLowerCase() : `on ${label}`}`;
}

/** The text alternative of the monthly chart. */
export function describeMonthlyCounts(monthlyCounts: readonly MonthlyCount[]): string {
  const months = monthlyCounts.map(
    ({ month, count }) => `${format(month, 'MMMM')} ${count > 0 ? count : 'no entries'}`,
  );
  return `Monthly count: ${months.join(', ')} so far.`;
}

/** The text alternative of the catch-per-trip chart. */
export function describeTrips(trips: readonly Trip[]): string {
  const counts = trips.map((trip) => trip.catchCount).join(', ');
  return `Catch on your last ${formatCount(trips.length, 'trip')}, oldest first: ${counts}.`;
}

/** At most four characters, to fit above a bar: "950", "1.2k", "12k". */
export function formatChartValue(count: number): string {
  return count < 1000 ? String(count) : `${formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`;
}
