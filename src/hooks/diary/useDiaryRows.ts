import { useMemo } from 'react';

import { filterEntries } from '@/lib/diaryFilter';
import { listSpeciesTotals, type DiaryIndex } from '@/lib/diaryIndex';
import { buildEntryRows, buildSpeciesRows, type DiaryRow } from '@/lib/diaryRows';
import { searchSpeciesTotals } from '@/lib/diarySearch';
import type { SpeciesById } from '@/lib/species';

import type { DiaryView } from './useDiaryView';

export function useDiaryRows(
  index: DiaryIndex,
  { tab, filter, query }: DiaryView,
  speciesById: SpeciesById,
): DiaryRow[] {
  return useMemo(
    () =>
      tab === 'entries'
        ? buildEntryRows(filterEntries(index, filter, query ?? '', speciesById))
        : buildSpeciesRows(searchSpeciesTotals(listSpeciesTotals(index), query ?? '', speciesById)),
    [filter, index, query, speciesById, tab],
  );
}
