import { z } from 'zod';

import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { createPhoto, logEntry } from '../../tests/support/diary';
import { listAccountKeys, signInWithEmail } from '../../tests/support/session';

const EMAIL_A = 'robin@example.org';
const EMAIL_B = 'blake@example.org';

async function signOutWithUnsentEntries(phone: TestPhone, entryCount: number): Promise<void> {
  phone.standIns.network.setConnected(false);
  for (let index = 0; index < entryCount; index += 1) {
    await logEntry(phone);
  }
  await phone.services.session.signOut();
  phone.standIns.network.setConnected(true);
}

test('sign-out revokes the session and removes the token', async () => {
  const phone = await createTestPhone();

  await phone.services.session.signOut();
  await new Promise((resolve) => setTimeout(resolve));

  expect(phone.server.listRequests('POST /auth/sign-out')).toHaveLength(1);
  expect(phone.standIns.tokenStore.token).toBeNull();
});

test('sign-out with everything synced leaves no key, photo or shared file', async () => {
  const phone = await createTestPhone();
  const userId = phone.account.id;
  await logEntry(phone, { photos: [await createPhoto(phone)] });
  await phone.standIns.files.shareText({ fileName: 'diary.csv', mimeType: 'text/csv' }, 'text');

  await phone.services.session.signOut();

  expect(listAccountKeys(phone, userId)).toEqual([]);
  expect(phone.standIns.files.getPhotos(userId).size).toBe(0);
  expect(phone.standIns.files.sharedFiles).toEqual([]);
});

test('sign-out forgets the email of an unfinished renewal', async () => {
  const phone = await createTestPhone();
  await phone.services.session.codeRequest.sendCode(EMAIL_A);

  await phone.services.session.signOut();

  expect([...phone.standIns.storage.values.values()].join()).not.toContain(EMAIL_A);
});

test('sign-out keeps an unsent entry with its photo, and wipes a synced one', async () => {
  const phone = await createTestPhone();
  const userId = phone.account.id;
  await logEntry(phone, { note: 'synced note', photos: [await createPhoto(phone)] });
  phone.standIns.network.setConnected(false);
  const photo = await createPhoto(phone);
  await logEntry(phone, { note: 'unsent note', photos: [photo] });

  await phone.services.session.signOut();

  const storedText = [...phone.standIns.storage.values.values()].join();
  expect(storedText).toContain('unsent note');
  expect(storedText).not.toMatch(/synced note|Robin Ashby/);
  expect([...phone.standIns.files.getPhotos(userId).keys()]).toEqual([photo.fileName]);
});

test('B neither sees nor sends the three unsent entries of A', async () => {
  const phone = await createTestPhone();
  await signOutWithUnsentEntries(phone, 3);

  await signInWithEmail(phone, EMAIL_B);

  expect(phone.account.diary.listEntries()).toEqual([]);
  expect(phone.server.listRequests('POST /sync/entries')).toEqual([]);
});

test('the unsent entries of A sync, and the synced one is restored, when A returns', async () => {
  const phone = await createTestPhone();
  await logEntry(phone);
  await signOutWithUnsentEntries(phone, 3);
  await signInWithEmail(phone, EMAIL_B);
  await phone.services.session.signOut();

  await signInWithEmail(phone, EMAIL_A);

  expect(phone.server.entries.listEntries()).toHaveLength(4);
  expect(phone.account.diary.listEntries()).toHaveLength(4);
});

test('a rejected entry is kept with its reason', async () => {
  const phone = await createTestPhone();
  const refusal = { code: 'observed_too_old', field: 'observedAt' } as const;
  phone.server.entries.findRejection = () => ({ ...refusal, message: 'Too old' });
  await logEntry(phone);
  await phone.services.session.signOut();

  await signInWithEmail(phone, EMAIL_A);

  expect(phone.account.diary.listEntries()).toMatchObject([{ delivery: { refusal } }]);
});

test('a draft is kept for the next sign-in', async () => {
  const phone = await createTestPhone();
  await phone.account.drafts.saveDraft('post', 'Half a sentence', []);
  await phone.services.session.signOut();

  await signInWithEmail(phone, EMAIL_A);

  expect(phone.account.drafts.getDraft('post', z.string())).toBe('Half a sentence');
});

test('consent that was withdrawn offline reaches the server at the next sign-in', async () => {
  const phone = await createTestPhone();
  phone.server.users.current.scienceSharingEnabled = true;
  phone.standIns.network.setConnected(false);
  await phone.account.profile.updateProfile({ scienceSharingEnabled: false });
  await signOutWithUnsentEntries(phone, 0);

  await signInWithEmail(phone, EMAIL_A);

  expect(phone.server.users.current.scienceSharingEnabled).toBe(false);
});

test('a reply that arrives after sign-out writes nothing', async () => {
  const phone = await createTestPhone();
  const userId = phone.account.id;
  const releaseReplies = phone.server.holdReplies('GET /me');
  const sync = phone.account.syncEverything();
  await new Promise((resolve) => setTimeout(resolve));
  await phone.services.session.signOut();

  releaseReplies();
  await sync;

  expect(listAccountKeys(phone, userId)).toEqual([]);
});

test('a wipe that was interrupted finishes at the next start', async () => {
  const phone = await createTestPhone();
  const userId = phone.account.id;
  await logEntry(phone);
  phone.standIns.storage.failingWrites = /records\//;
  await phone.services.session.signOut();
  expect(listAccountKeys(phone, userId)).not.toEqual([]);
  phone.standIns.storage.failingWrites = false;

  await phone.restart();

  expect(listAccountKeys(phone, userId)).toEqual([]);
});

test('a wipe that keeps failing neither locks out nor signs out the next account', async () => {
  const phone = await createTestPhone();
  await logEntry(phone);
  phone.standIns.storage.failingReads = new RegExp(phone.account.id);
  await phone.services.session.signOut();
  await signInWithEmail(phone, EMAIL_B);

  await phone.restart();

  expect(phone.account.profile.store.getState().profile.email).toBe(EMAIL_B);
  expect(phone.standIns.tokenStore.token).not.toBeNull();
});

test('returning after an interrupted wipe cancels it and restores the diary', async () => {
  const phone = await createTestPhone();
  await logEntry(phone);
  phone.standIns.storage.failingWrites = /records\//;
  await phone.services.session.signOut();
  phone.standIns.storage.failingWrites = false;
  await signInWithEmail(phone, EMAIL_A);

  await phone.restart();

  expect(phone.account.diary.listEntries()).toHaveLength(1);
});

test('a sign-out that cannot be stored leaves the account open', async () => {
  const phone = await createTestPhone();
  phone.standIns.storage.failingWrites = true;

  await expect(phone.services.session.signOut()).rejects.toThrow();

  expect(phone.services.session.store.getState().account).not.toBeNull();
});
