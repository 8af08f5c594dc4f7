import { millisecondsInHour } from 'date-fns/constants';

import { createStoredEntry } from '../../../dev/inMemoryServer/entries';
import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent, getEntry, logEntry } from '../../../tests/support/diary';

const PUSH = 'POST /sync/entries';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function rejectCountOf13(server) {
  server.entries.findRejection = ({ count }) =>
    count === 13 ? { code: 'validation_error', message: 'count', field: 'count' } : undefined;
}

async function reconnectPhone(phone) {
  phone.standIns.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
}

test('entries go in batches of 500', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  for (let index = 0; index < 501; index += 1) {
    await logEntry(phone);
  }

  await reconnectPhone(phone);

  expect(phone.server.listRequests(PUSH).map(({ body }) => body.entries.length)).toEqual([500, 1]);
});

test('a rejected entry does not block the rest of its batch', async () => {
  const phone = await createTestPhone();
  rejectCountOf13(phone.server);
  phone.standIns.network.setConnected(false);
  await logEntry(phone, { count: 13 });
  const validEntry = await logEntry(phone);

  await reconnectPhone(phone);

  expect(getEntry(phone, validEntry.id).delivery).toBeNull();
});

test('a rejected entry stays on the phone with its reason, across a restart', async () => {
  const phone = await createTestPhone();
  rejectCountOf13(phone.server);
  const { id } = await logEntry(phone, { count: 13 });

  await phone.restart();

  expect(getEntry(phone, id).delivery).toMatchObject({
    state: 'rejected',
    refusal: { code: 'validation_error', field: 'count' },
  });
});

test('correcting a rejected entry sends it', async () => {
  const phone = await createTestPhone();
  rejectCountOf13(phone.server);
  const { id } = await logEntry(phone, { count: 13 });

  await logEntry(phone, { id, count: 12 });

  expect(phone.server.entries.listEntries()).toMatchObject([{ id, count: 12 }]);
});

test('a lost reply duplicates nothing', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'droppedReply', route: PUSH, requestCount: 1 });

  const { id } = await logEntry(phone);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.server.entries.listEntries()).toMatchObject([{ id }]);
  expect(phone.account.diary.listEntries()).toMatchObject([{ id, delivery: null }]);
});

test('a kill in mid-sync duplicates nothing', async () => {
  const phone = await createTestPhone();
  const content = createEntryContent();
  const releaseReplies = phone.server.holdReplies(PUSH);
  await phone.account.diary.saveEntry(content);
  await jest.advanceTimersByTimeAsync(0);

  await phone.restart();
  releaseReplies();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.server.entries.listEntries()).toMatchObject([{ id: content.id }]);
  expect(phone.account.diary.listEntries()).toMatchObject([{ id: content.id, delivery: null }]);
});

test('an edit made while its entry is in flight is not marked synced', async () => {
  const phone = await createTestPhone();
  const content = createEntryContent({ count: 1 });
  const releaseReplies = phone.server.holdReplies(PUSH);
  await phone.account.diary.saveEntry(content);
  await jest.advanceTimersByTimeAsync(0);

  await phone.account.diary.saveEntry({ ...content, count: 2 });
  phone.server.setFault({ kind: 'unreachable' });
  releaseReplies();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntry(phone, content.id)).toMatchObject({ count: 2, delivery: { state: 'local' } });
});

test("a stale result brings in the server's version", async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  const { id } = await logEntry(phone, { count: 1 });
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  phone.server.entries.putEntry(createStoredEntry({ id, count: 7 }));
  phone.server.setFault({ kind: 'unreachable', route: 'GET /sync/entries' });

  await reconnectPhone(phone);

  expect(getEntry(phone, id)).toMatchObject({ count: 7, delivery: null });
});

test("an edit outranks the version that it edited although the phone's clock went back", async () => {
  const phone = await createTestPhone();
  const { id } = await logEntry(phone, { count: 1 });
  jest.setSystemTime(Date.now() - millisecondsInHour);

  await logEntry(phone, { id, count: 2 });

  expect(phone.server.entries.listEntries()).toMatchObject([{ count: 2 }]);
});

test("a second phone's older edit does not resurrect a deletion", async () => {
  const firstPhone = await createTestPhone();
  const { id } = await logEntry(firstPhone);
  const secondPhone = await createTestPhone({ server: firstPhone.server });
  secondPhone.standIns.network.setConnected(false);
  await logEntry(secondPhone, { id, count: 5 });
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  await firstPhone.account.diary.deleteEntry(id);
  await firstPhone.account.outbox.syncDueRecords();

  await reconnectPhone(secondPhone);

  expect(secondPhone.account.diary.listEntries()).toEqual([]);
  expect(firstPhone.server.entries.listEntries()).toMatchObject([{ id, deleted: true }]);
});

test('Undo restores an entry whose deletion has synced', async () => {
  const phone = await createTestPhone();
  const { id } = await logEntry(phone, { note: 'By the kelp' });
  const undoDeletion = await phone.account.diary.deleteEntry(id);
  await phone.account.outbox.syncDueRecords();

  await undoDeletion();
  await phone.account.outbox.syncDueRecords();

  expect(phone.server.entries.listEntries()).toMatchObject([
    { id, deleted: false, note: 'By the kelp' },
  ]);
});
