import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getSyncState } from '@/lib/delivery';

import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent, getEntry, logEntry } from '../../../tests/support/diary';

const PUSH = 'POST /sync/entries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getState(phone, id) {
  return getSyncState(getEntry(phone, id), phone.account.outbox.inFlightIds.getState().has(id));
}

async function logFailedEntry(phone) {
  phone.server.setFault({ kind: 'serverError', route: PUSH });
  const entry = await logEntry(phone);
  await jest.advanceTimersByTimeAsync(2 * millisecondsInHour);
  return entry;
}

test('a save starts a sync', async () => {
  const phone = await createTestPhone();
  const content = createEntryContent();

  await phone.account.diary.saveEntry(content);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState(phone, content.id)).toBe('synced');
});

test('an entry is "syncing" while its request is in flight', async () => {
  const phone = await createTestPhone();
  const content = createEntryContent();
  phone.server.holdReplies(PUSH);

  await phone.account.diary.saveEntry(content);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState(phone, content.id)).toBe('syncing');
});

test('an entry stays "local" through a day without signal', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);

  const { id } = await logEntry(phone);
  await jest.advanceTimersByTimeAsync(24 * millisecondsInHour);

  expect(getEntry(phone, id).delivery).toMatchObject({ state: 'local', failureCount: 0 });
});

test('a reconnect starts a sync', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  const { id } = await logEntry(phone);

  phone.standIns.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState(phone, id)).toBe('synced');
});

test('a return to the foreground starts a sync', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'unreachable' });
  const { id } = await logEntry(phone);
  phone.standIns.system.setForeground(false);
  phone.server.setFault(null);

  phone.standIns.system.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState(phone, id)).toBe('synced');
});

test.each(['unreachable', 'timeout'])(
  'a connected network that is %s counts no failure',
  async (kind) => {
    const phone = await createTestPhone();
    phone.server.setFault({ kind });

    const { id } = await logEntry(phone);
    await jest.advanceTimersByTimeAsync(2 * millisecondsInHour);

    expect(getEntry(phone, id).delivery).toMatchObject({ state: 'local', failureCount: 0 });
  },
);

test('sync resumes within 30 s when a connected network starts to reach the server', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'unreachable' });
  const { id } = await logEntry(phone);
  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  phone.server.setFault(null);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState(phone, id)).toBe('synced');
});

test.each(['serverError', 'rateLimited'])(
  '%s backs off 30 s, 2 min, 10 min and an hour',
  async (kind) => {
    const phone = await createTestPhone();
    phone.server.setFault({ kind, route: PUSH });
    await logEntry(phone);

    const requestCounts = [];
    for (const delayMs of [
      30_000,
      2 * millisecondsInMinute,
      10 * millisecondsInMinute,
      millisecondsInHour,
    ]) {
      await jest.advanceTimersByTimeAsync(delayMs - 1);
      const countBefore = phone.server.listRequests(PUSH).length;
      await jest.advanceTimersByTimeAsync(1);
      requestCounts.push([countBefore, phone.server.listRequests(PUSH).length]);
    }

    expect(requestCounts).toEqual([
      [1, 2],
      [2, 3],
      [3, 4],
      [4, 5],
    ]);
  },
);

test('after five failures an entry is "failed" and is not sent again by itself', async () => {
  const phone = await createTestPhone();
  const { id } = await logFailedEntry(phone);

  await jest.advanceTimersByTimeAsync(24 * millisecondsInHour);

  expect(getState(phone, id)).toBe('failed');
  expect(phone.server.listRequests(PUSH)).toHaveLength(5);
});

test('a manual retry sends a failed entry', async () => {
  const phone = await createTestPhone();
  const { id } = await logFailedEntry(phone);
  phone.server.setFault(null);

  await phone.account.outbox.retryRecord(id);

  expect(getState(phone, id)).toBe('synced');
});

test('a reconnect gives a failed entry a new attempt', async () => {
  const phone = await createTestPhone();
  const { id } = await logFailedEntry(phone);
  phone.server.setFault(null);

  phone.standIns.network.setConnected(false);
  phone.standIns.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getState(phone, id)).toBe('synced');
});

test('a reconnect that reaches nothing keeps the new attempt of a failed entry', async () => {
  const phone = await createTestPhone();
  const { id } = await logFailedEntry(phone);
  phone.server.setFault({ kind: 'unreachable' });
  phone.standIns.network.setConnected(false);
  phone.standIns.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  phone.server.setFault(null);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState(phone, id)).toBe('synced');
});
