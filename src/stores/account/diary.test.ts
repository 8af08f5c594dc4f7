import { StorageWriteError } from '@/lib/errors';
import { getSpeciesKey } from '@/lib/species';

import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent, getEntry, logEntry } from '../../../tests/support/diary';

test('an entry is in storage when its save resolves', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  const content = createEntryContent({ note: 'Mérou, ʻahi' });

  await phone.account.diary.saveEntry(content);
  await phone.restart();

  expect(getEntry(phone, content.id)).toMatchObject(content);
});

test('a save on a full phone rejects', async () => {
  const phone = await createTestPhone();
  phone.standIns.storage.failingWrites = true;

  await expect(phone.account.diary.saveEntry(createEntryContent())).rejects.toThrow(
    StorageWriteError,
  );
});

test('a value that the next start could not read is never written', async () => {
  const phone = await createTestPhone();

  await expect(phone.account.diary.saveEntry(createEntryContent({ count: NaN }))).rejects.toThrow();

  expect(phone.account.diary.listEntries()).toEqual([]);
});

test('a start that cannot read the diary loses none of it', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  const { id } = await logEntry(phone);
  phone.standIns.storage.failingReads = /records/;
  await phone.restart();
  const statusAfterFailure = phone.services.session.store.getState().status;

  phone.standIns.storage.failingReads = false;
  await phone.services.session.restore();

  expect(statusAfterFailure).toBe('unreadable');
  expect(getEntry(phone, id)).toBeDefined();
});

test('entries are listed newest first', async () => {
  const phone = await createTestPhone();
  for (const day of ['02', '03', '01']) {
    await logEntry(phone, { observedAt: `2027-01-${day}T10:00:00.000Z`, note: day });
  }

  expect(phone.account.diary.listEntries().map((entry) => entry.note)).toEqual(['03', '02', '01']);
});

test('matching a free text changes every entry with that text, however it was spelled', async () => {
  const phone = await createTestPhone();
  const entries = [];
  for (const speciesText of ['Calico', 'calico ', 'Bonito']) {
    entries.push(await logEntry(phone, { speciesId: null, speciesText }));
  }

  await phone.account.diary.matchSpecies(getSpeciesKey(entries[0]), 282054);

  expect(entries.map(({ id }) => getEntry(phone, id).speciesId)).toEqual([282054, 282054, null]);
});
