import { millisecondsInDay } from 'date-fns/constants';

import { FIXED_TOKEN } from '../../dev/inMemoryServer/auth';
import { createTestPhone } from '../../tests/support/createTestPhone';
import { getEntry, logEntry } from '../../tests/support/diary';
import { expireSession, signInWithEmail } from '../../tests/support/session';
import { createCredentials } from './account/credentials';

afterEach(() => jest.useRealTimers());

test('the token is in secure storage and nowhere else', async () => {
  const { standIns } = await createTestPhone();

  expect(standIns.tokenStore.token).toBe(FIXED_TOKEN);
  expect([...standIns.storage.values.values()].join()).not.toContain(FIXED_TOKEN);
});

test.each([
  { ageDays: 6, renewalCount: 0 },
  { ageDays: 8, renewalCount: 1 },
])('a token of $ageDays days is renewed $renewalCount times', async ({ ageDays, renewalCount }) => {
  const phone = await createTestPhone();
  jest.useFakeTimers({ now: Date.now() + ageDays * millisecondsInDay, advanceTimers: true });

  await phone.account.syncEverything();
  await phone.account.syncEverything();

  expect(phone.server.listRequests('POST /auth/refresh')).toHaveLength(renewalCount);
});

test('an expired session keeps the diary open for logging, also after a restart', async () => {
  const phone = await createTestPhone();
  await expireSession(phone);
  phone.standIns.network.setConnected(false);
  await phone.restart();

  const { id } = await logEntry(phone);

  expect(getEntry(phone, id)?.delivery).toMatchObject({ state: 'local', failureCount: 0 });
});

test('a new code sends what was logged while the session was expired', async () => {
  const phone = await createTestPhone();
  await expireSession(phone);
  const { id } = await logEntry(phone);
  expect(phone.account.credentials.store.getState().isExpired).toBe(true);

  await signInWithEmail(phone, 'robin@example.org');

  expect(getEntry(phone, id)?.delivery).toBeNull();
});

test('a failed read of secure storage is not a sign-out, and the next sync reads again', async () => {
  const phone = await createTestPhone();
  phone.standIns.tokenStore.isAvailable = false;
  await phone.restart();
  const { id } = await logEntry(phone);
  expect(phone.account.credentials.store.getState().isExpired).toBe(false);
  phone.standIns.tokenStore.isAvailable = true;

  await phone.account.syncEverything();

  expect(getEntry(phone, id)?.delivery).toBeNull();
});

test('a phone restored from a backup, without its token, asks for a code', async () => {
  const phone = await createTestPhone();
  phone.standIns.tokenStore.token = null;
  await phone.restart();

  await phone.account.syncEverything();

  expect(phone.account.credentials.store.getState().isExpired).toBe(true);
});

test('closed credentials neither read nor replace the token of the next account', async () => {
  const { standIns } = await createTestPhone();
  const credentials = createCredentials(standIns.tokenStore);
  await credentials.close();

  await credentials.replaceToken('late-renewal');

  await expect(credentials.getToken()).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(standIns.tokenStore.token).toBe(FIXED_TOKEN);
});

test('unreadable storage is reported, and a later restore opens the account', async () => {
  const phone = await createTestPhone();
  phone.standIns.storage.failingReads = true;
  await phone.restart();
  expect(phone.services.session.store.getState().status).toBe('unreadable');
  phone.standIns.storage.failingReads = false;

  await phone.services.session.restore();

  expect(phone.account.id).toBe(phone.server.users.current.id);
});
