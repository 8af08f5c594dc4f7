/** The figures of Species Insight, apart from the trend. */
import { mean } from 'd3-array';

import { getDayNumber, type IndexedEntry } from './diaryIndex';
import { getFirstMonth } from './trend';
import type { Zone } from './zone';
import { findSpeciesLimits } from './zoneRules';

const UNDER_SIZE_RATIO_THRESHOLD = 0.2;

export interface Trip {
  dayNumber: number;
  catchCount: number;
}

export interface CatchPerTrip {
  /** The trips of the last 12 months, oldest first. */
  trips: Trip[];
  meanCount: number;
}

export interface LengthSummary {
  measuredCount: number;
  meanLengthCm: number;
  underSizeCount: number;
  hasManyUnderSize: boolean;
}

export interface MinimumLength {
  lengthCm: number;
  zoneName: string;
  source: 'currentZone' | 'latestCatch';
}

/**
 * A trip is a local day with any catch in `diaryEntries`, so one without `speciesKey` counts as
 * zero. Returns `null` when no trip caught the species.
 */
export function calculateCatchPerTrip(
  diaryEntries: readonly IndexedEntry[],
  speciesKey: string,
  today: Date,
): CatchPerTrip | null {
  const firstDay = getDayNumber(getFirstMonth(today));
  const countsByDay = new Map<number, number>();
  for (const { entry, dayNumber, speciesKey: entryKey } of diaryEntries) {
    if (entry.kind === 'catch' && dayNumber >= firstDay) {
      const count = entryKey === speciesKey ? entry.count : 0;
      countsByDay.set(dayNumber, (countsByDay.get(dayNumber) ?? 0) + count);
    }
  }
  const trips = Array.from(countsByDay, ([dayNumber, catchCount]) => ({ dayNumber, catchCount }));
  trips.sort((left, right) => left.dayNumber - right.dayNumber);
  const meanCount = mean(trips, (trip) => trip.catchCount) ?? 0;
  return meanCount > 0 ? { trips, meanCount } : null;
}

/** Counts fish, not entries: a catch of three at 30 cm is three measured fish. */
export function summarizeLengths(
  entries: readonly IndexedEntry[],
  minLengthCm: number | null,
): LengthSummary | null {
  let measuredCount = 0;
  let underSizeCount = 0;
  let totalLengthCm = 0;
  for (const { entry } of entries) {
    if (entry.kind === 'catch' && entry.lengthCm !== null) {
      measuredCount += entry.count;
      totalLengthCm += entry.lengthCm * entry.count;
      underSizeCount += minLengthCm !== null && entry.lengthCm < minLengthCm ? entry.count : 0;
    }
  }
  if (measuredCount === 0) {
    return null;
  }
  return {
    measuredCount,
    meanLengthCm: totalLengthCm / measuredCount,
    underSizeCount,
    hasManyUnderSize: underSizeCount / measuredCount > UNDER_SIZE_RATIO_THRESHOLD,
  };
}

interface MinimumLengthOptions {
  speciesId: number | null;
  currentZones: readonly Zone[];
  latestCatchZones: readonly Zone[];
  today: Date;
}

/** The minimum of the current zones. Outside every zone, that of the latest catch's zones. */
export function findMinimumLength({
  speciesId,
  currentZones,
  latestCatchZones,
  today,
}: MinimumLengthOptions): MinimumLength | null {
  const isInZone = currentZones.length > 0;
  const zones = isInZone ? currentZones : latestCatchZones;
  const { minLengthCm } = findSpeciesLimits(zones, speciesId, today);
  return (
    minLengthCm && {
      lengthCm: minLengthCm.value,
      zoneName: minLengthCm.zone.name,
      source: isInZone ? 'currentZone' : 'latestCatch',
    }
  );
}
