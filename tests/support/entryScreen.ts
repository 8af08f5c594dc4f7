import type { Entry, EntryContent } from '@/lib/entry';

import { SPECIES } from '../../dev/inMemoryServer/species';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { logEntry } from './diary';
import { renderApp } from './renderApp';

export const KELP_BASS_FORM_URL = `/entries/new?speciesKey=${SPECIES.kelpBass.id}`;

export function listEntries(phone: TestPhone): readonly Entry[] {
  return phone.account.diary.listEntries();
}

export async function openSavedEntry(
  overrides: Partial<EntryContent> = {},
  existingPhone?: TestPhone,
): Promise<TestPhone> {
  const phone = existingPhone ?? (await createTestPhone());
  const { id } = await logEntry(phone, overrides);
  return renderApp(`/entries/${id}`, { phone });
}
