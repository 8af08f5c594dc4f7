import type { Entry, EntryContent } from '@/lib/entry';
import type { Photo } from '@/lib/photo';

import { SPECIES } from '../../dev/inMemoryServer/species';
import type { TestPhone } from './createTestPhone';

/** Returns a kelp bass caught now. */
export function createEntryContent(overrides: Partial<EntryContent> = {}): EntryContent {
  return {
    id: crypto.randomUUID(),
    kind: 'catch',
    speciesId: SPECIES.kelpBass.id,
    speciesText: null,
    count: 1,
    observedAt: new Date().toISOString(),
    utcOffsetMinutes: -480,
    lat: 34.085,
    lng: -119.5,
    locationAccuracyM: 8,
    zoneId: null,
    gear: null,
    lengthCm: null,
    weightKg: null,
    fate: null,
    behaviour: null,
    distanceM: null,
    note: null,
    photos: [],
    ...overrides,
  };
}

/** Saves an entry and waits until the sync that the save starts has ended. */
export async function logEntry(
  phone: TestPhone,
  overrides: Partial<EntryContent> = {},
): Promise<EntryContent> {
  const content = createEntryContent(overrides);
  await phone.account.diary.saveEntry(content);
  await phone.account.outbox.syncDueRecords();
  return content;
}

export function getEntry(phone: TestPhone, id: string): Entry | undefined {
  return phone.account.diary.listEntries().find((entry) => entry.id === id);
}

/** Puts a photo file on the phone, as the form does. */
export async function createPhoto(phone: TestPhone): Promise<Photo> {
  const fileName = `${crypto.randomUUID()}.jpg`;
  await phone.account.photoDirectory.writeFile(fileName, new Uint8Array([1, 2, 3]));
  return { fileName, key: null };
}
