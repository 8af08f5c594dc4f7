import type { Entry } from '@/lib/entry';
import { convertToFormValues, type EntryFormValues } from '@/lib/entryForm';

import { createEntryContent } from './diary';

/** Returns a synced kelp bass, caught now. */
export function createEntry(overrides: Partial<Entry> = {}): Entry {
  const updatedAt = new Date().toISOString();
  return { ...createEntryContent(), updatedAt, deleted: false, delivery: null, ...overrides };
}

/** Returns the form's values for such an entry. */
export function createFormValues(overrides: Partial<EntryFormValues> = {}): EntryFormValues {
  return { ...convertToFormValues(createEntry()), ...overrides };
}
