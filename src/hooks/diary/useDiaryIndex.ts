import { getDiaryIndex, type DiaryIndex } from '@/lib/diaryIndex';

import { useEntries } from '../useEntries';

export function useDiaryIndex(): DiaryIndex {
  return getDiaryIndex(useEntries());
}
