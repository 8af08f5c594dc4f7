import { getDiaryIndex, type DiaryIndex } from '@/lib/diaryIndex';
import type { Entry, EntryContent } from '@/lib/entry';

import { createEntryContent } from './diary';

/** Indexes entries that are given in any order. The default entry is one kelp bass at UTC−8. */
export function createDiaryIndex(overrides: Partial<EntryContent>[]): DiaryIndex {
  const entries = overrides.map((fields): Entry => {
    const content = createEntryContent(fields);
    const observedAt = new Date(content.observedAt).toISOString();
    return { ...content, observedAt, updatedAt: observedAt, deleted: false, delivery: null };
  });
  return getDiaryIndex(entries.sort((a, b) => b.observedAt.localeCompare(a.observedAt)));
}
