import { mean, sum } from 'd3-array';
import { startOfMonth, subMonths } from 'date-fns';

import { getDayNumber, type IndexedEntry } from './diaryIndex';

export const MONTH_COUNT = 12;
export const MIN_TREND_MONTH_COUNT = 3;
const STEADY_THRESHOLD = 0.1;

export type TrendDirection = 'rising' | 'falling' | 'steady';

export interface MonthlyCount {
  /** The start of the month. */
  month: Date;
  count: number;
}

export interface Trend {
  direction: TrendDirection;
  /** The first month of the fit. */
  firstMonth: Date;
  isCurrentMonthExcluded: boolean;
}

interface FitPoint extends MonthlyCount {
  monthIndex: number;
}

export function getFirstMonth(today: Date): Date {
  return subMonths(startOfMonth(today), MONTH_COUNT - 1);
}

/** The last 12 months, oldest first, by each entry's own local day. */
export function sumByMonth(entries: readonly IndexedEntry[], today: Date): MonthlyCount[] {
  const months = Array.from({ length: MONTH_COUNT }, (_, monthsAgo) => {
    const month = subMonths(startOfMonth(today), monthsAgo);
    return { month, firstDay: getDayNumber(month), count: 0 };
  });
  const firstDay = getDayNumber(getFirstMonth(today));
  for (const { dayNumber, entry } of entries) {
    const month = dayNumber >= firstDay && months.find((item) => dayNumber >= item.firstDay);
    if (month) {
      month.count += entry.count;
    }
  }
  return months.map(({ month, count }) => ({ month, count })).reverse();
}

/** The least-squares slope divided by the mean, in one division so that exactly 0.1 stays 0.1. */
function calculateRelativeSlope(points: readonly FitPoint[]): number {
  const pointCount = points.length;
  const sumX = sum(points, (point) => point.monthIndex);
  const sumY = sum(points, (point) => point.count);
  const sumXY = sum(points, (point) => point.monthIndex * point.count);
  const sumXX = sum(points, (point) => point.monthIndex ** 2);
  return (
    (pointCount * (pointCount * sumXY - sumX * sumY)) / ((pointCount * sumXX - sumX ** 2) * sumY)
  );
}

function getDirection(relativeSlope: number): TrendDirection {
  if (Math.abs(relativeSlope) <= STEADY_THRESHOLD) {
    return 'steady';
  }
  return relativeSlope > 0 ? 'rising' : 'falling';
}

/**
 * Fits the months that have entries, at their true positions; `null` with fewer than three. The
 * last of `monthlyCounts` is unfinished and can only understate, so it is left out when it is low.
 */
export function calculateTrend(monthlyCounts: readonly MonthlyCount[]): Trend | null {
  const points = monthlyCounts
    .map((monthlyCount, monthIndex) => ({ ...monthlyCount, monthIndex }))
    .filter((point) => point.count > 0);
  const [firstPoint] = points;
  if (!firstPoint || points.length < MIN_TREND_MONTH_COUNT) {
    return null;
  }
  const currentPoint = points.find((point) => point.monthIndex === monthlyCounts.length - 1);
  const finishedPoints = points.filter((point) => point !== currentPoint);
  const isCurrentMonthExcluded =
    currentPoint !== undefined &&
    finishedPoints.length >= MIN_TREND_MONTH_COUNT &&
    currentPoint.count < (mean(finishedPoints, (point) => point.count) ?? 0);
  const relativeSlope = calculateRelativeSlope(isCurrentMonthExcluded ? finishedPoints : points);
  return {
    direction: getDirection(relativeSlope),
    firstMonth: firstPoint.month,
    isCurrentMonthExcluded,
  };
}
