import { useMemo } from 'react';

import type { DiaryIndex, SpeciesTotal } from '@/lib/diaryIndex';
import {
  calculateCatchPerTrip,
  findMinimumLength,
  summarizeLengths,
  type CatchPerTrip,
  type LengthSummary,
  type MinimumLength,
} from '@/lib/insight';
import { getRecordKind, type RecordKind } from '@/lib/insightText';
import { calculateTrend, sumByMonth, type MonthlyCount, type Trend } from '@/lib/trend';

import { useZonesAt } from '../zones/useZonesAt';
import { useZonesAtUser } from '../zones/useZonesAtUser';

export interface SpeciesInsight {
  kind: RecordKind;
  monthlyCounts: MonthlyCount[];
  trend: Trend | null;
  catchPerTrip: CatchPerTrip | null;
  minimum: MinimumLength | null;
  lengths: LengthSummary | null;
}

export function useSpeciesInsight(
  index: DiaryIndex,
  { speciesKey, entries }: SpeciesTotal,
  today: Date,
): SpeciesInsight {
  const latestCatch = useMemo(() => entries.find(({ entry }) => entry.kind === 'catch'), [entries]);
  const currentZones = useZonesAtUser();
  const latestCatchZones = useZonesAt(latestCatch?.entry);
  const { speciesId } = entries[0].entry;
  const minimum = findMinimumLength({ speciesId, currentZones, latestCatchZones, today });
  const minLengthCm = minimum?.lengthCm ?? null;

  const figures = useMemo(() => {
    const monthlyCounts = sumByMonth(entries, today);
    return {
      kind: getRecordKind(entries),
      monthlyCounts,
      trend: calculateTrend(monthlyCounts),
      catchPerTrip: calculateCatchPerTrip(index.entries, speciesKey, today),
      lengths: summarizeLengths(entries, minLengthCm),
    };
  }, [entries, index, minLengthCm, speciesKey, today]);
  return { ...figures, minimum };
}
