import { FIXED_TOKEN } from '../../dev/inMemoryServer/auth';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function signOutOffline(): Promise<TestPhone> {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await phone.services.session.signOut();
  return phone;
}

async function reconnectPhone(phone: TestPhone): Promise<void> {
  phone.standIns.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(100);
}

test('a token that waits for revocation is only in its own secure storage item', async () => {
  const { standIns } = await signOutOffline();

  expect(standIns.revocationTokenStore.token).toBe(FIXED_TOKEN);
  expect(standIns.tokenStore.token).toBeNull();
  expect([...standIns.storage.values.values()].join()).not.toContain(FIXED_TOKEN);
});

test('a sign-out without signal is revoked on reconnect, and its token is deleted', async () => {
  const phone = await signOutOffline();

  await reconnectPhone(phone);

  expect(phone.server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
  expect(phone.standIns.revocationTokenStore.token).toBeNull();
});

test('a sign-out without signal is revoked at the next start', async () => {
  const phone = await signOutOffline();
  await phone.services.stop();
  phone.standIns.network.setConnected(true);

  await phone.restart();
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
});

test('a revocation that times out is retried', async () => {
  const phone = await signOutOffline();
  phone.server.setFault({ kind: 'timeout', route: SIGN_OUT_ROUTE, requestCount: 1 });
  await reconnectPhone(phone);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(2);
});

test('a token that the server no longer accepts does not block the next one', async () => {
  const phone = await signOutOffline();
  phone.standIns.revocationTokenStore.token = `expired-token ${FIXED_TOKEN}`;

  await reconnectPhone(phone);

  expect(phone.server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(2);
  expect(phone.standIns.revocationTokenStore.token).toBeNull();
});

test('a token that was unreadable at sign-out is revoked at the next start', async () => {
  const phone = await createTestPhone();
  phone.standIns.tokenStore.isAvailable = false;
  await phone.services.session.signOut();
  phone.standIns.tokenStore.isAvailable = true;

  await phone.restart();
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.server.listRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
});
