import { createUser } from '../../dev/inMemoryServer/users';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { createPhoto, logEntry } from '../../tests/support/diary';
import { expireSession, listAccountKeys, signInWithEmail } from '../../tests/support/session';

const EMAIL = 'robin@example.org';

async function createPhoneWithUnsentEntry(): Promise<{ phone: TestPhone; userId: string }> {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'serverError', route: 'POST /media' });
  await logEntry(phone, { photos: [await createPhoto(phone)] });
  phone.server.setFault(null);
  return { phone, userId: phone.account.id };
}

/** `restore` does nothing once the session is ready, but waits for the operations before it. */
async function waitForSession(phone: TestPhone): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
  await phone.services.session.restore();
}

function expectNoData(phone: TestPhone, userId: string): void {
  expect(listAccountKeys(phone, userId)).toEqual([]);
  expect(phone.standIns.files.getPhotos(userId).size).toBe(0);
}

test('deletion signs out and wipes even unsent work', async () => {
  const { phone, userId } = await createPhoneWithUnsentEntry();

  await phone.services.session.deleteAccount();

  expectNoData(phone, userId);
  expect(phone.standIns.tokenStore.token).toBeNull();
  expect(phone.services.session.store.getState()).toMatchObject({
    account: null,
    wasAccountDeleted: true,
  });
});

test('a deletion that the server did not take wipes nothing', async () => {
  const { phone } = await createPhoneWithUnsentEntry();
  phone.server.setFault({ kind: 'timeout', route: 'POST /me/deletion' });

  await expect(phone.services.session.deleteAccount()).rejects.toThrow();
  await waitForSession(phone);

  expect(phone.account.diary.listEntries()).toHaveLength(1);
});

test('a deletion whose reply was lost wipes the phone without another tap', async () => {
  const { phone, userId } = await createPhoneWithUnsentEntry();
  phone.server.setFault({ kind: 'droppedReply', route: 'POST /me/deletion' });

  await expect(phone.services.session.deleteAccount()).rejects.toThrow();
  await waitForSession(phone);

  expectNoData(phone, userId);
});

test('repeating a deletion that the server already has succeeds', async () => {
  const { phone, userId } = await createPhoneWithUnsentEntry();
  phone.server.auth.tokenError = 'account_deleted';

  await phone.services.session.deleteAccount();

  expectNoData(phone, userId);
});

test('a second phone wipes itself at its next sync and uploads nothing', async () => {
  const { phone: secondPhone, userId } = await createPhoneWithUnsentEntry();
  const firstPhone = await createTestPhone({ server: secondPhone.server });
  await firstPhone.services.session.deleteAccount();

  await secondPhone.account.syncEverything();
  await waitForSession(secondPhone);

  expectNoData(secondPhone, userId);
  expect(secondPhone.server.entries.listEntries()).toEqual([]);
});

test('an interrupted deletion wipe finishes at the next start', async () => {
  const { phone, userId } = await createPhoneWithUnsentEntry();
  phone.standIns.storage.failingWrites = /^accounts\//;
  await phone.services.session.deleteAccount();
  phone.standIns.storage.failingWrites = false;

  await phone.restart();

  expectNoData(phone, userId);
});

test.each([
  ['expired', expireSession],
  ['signed-out', (phone: TestPhone) => phone.services.session.signOut()],
])('a new account of the same email wipes the %s one', async (_state, leaveAccount) => {
  const { phone, userId } = await createPhoneWithUnsentEntry();
  await leaveAccount(phone);
  phone.server.users.current = createUser({ email: EMAIL });

  await signInWithEmail(phone, EMAIL);

  expectNoData(phone, userId);
  expect(phone.account.diary.listEntries()).toEqual([]);
  expect(phone.server.entries.listEntries()).toEqual([]);
});
