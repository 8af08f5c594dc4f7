import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { createStoredEntry } from '../../../dev/inMemoryServer/entries';
import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent, createPhoto, getEntry, logEntry } from '../../../tests/support/diary';

const PUSH = 'POST /sync/entries';

const commandArbitrary = fc.record({
  action: fc.constantFrom('create', 'edit', 'delete', 'deleteAndUndo', 'dropReply', 'restart'),
  phoneIndex: fc.nat(1),
  entryIndex: fc.nat(),
  count: fc.integer({ min: 1, max: 10_000 }),
  clockOffsetMs: fc.constantFrom(
    -48 * millisecondsInHour,
    -60_000,
    0,
    60_000,
    48 * millisecondsInHour,
  ),
  isConnected: fc.boolean(),
});

/** Runs `write` without signal on a shifted clock, so that the server never sees that clock. */
async function writeWithClockOffset(phone, clockOffsetMs, write) {
  phone.standIns.network.setConnected(false);
  jest.setSystemTime(Date.now() + clockOffsetMs);
  await write();
  jest.setSystemTime(Date.now() - clockOffsetMs);
}

/** `keptIds` holds the entries that were created and never deleted. */
async function runCommand(phone, { action, entryIndex, count }, keptIds) {
  const { diary } = phone.account;
  const entries = diary.listEntries();
  const entry = entries[entryIndex % entries.length];
  if (action === 'create') {
    const content = createEntryContent({ count, photos: [await createPhoto(phone)] });
    await diary.saveEntry(content);
    keptIds.add(content.id);
  } else if (action === 'edit' && entry) {
    await diary.saveEntry({ ...entry, count });
  } else if (action === 'delete' && entry) {
    await diary.deleteEntry(entry.id);
    keptIds.delete(entry.id);
  } else if (action === 'deleteAndUndo' && entry) {
    const undoDeletion = await diary.deleteEntry(entry.id);
    await undoDeletion();
  } else if (action === 'dropReply') {
    phone.server.setFault({ kind: 'droppedReply', route: PUSH, requestCount: 2 });
  } else if (action === 'restart') {
    await phone.restart();
  }
}

function indexVersions(entries) {
  return new Map(entries.map(({ id, count, updatedAt }) => [id, { count, updatedAt }]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two phones whose clocks jump end equal to the server, with every kept entry and photo', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 10, maxLength: 30 }),
      async (commands) => {
        const firstPhone = await createTestPhone();
        const { server } = firstPhone;
        const phones = [firstPhone, await createTestPhone({ server })];
        const keptIds = new Set<string>();

        for (const command of commands) {
          const phone = phones[command.phoneIndex];
          jest.setSystemTime(Date.now() + 1000);
          await writeWithClockOffset(phone, command.clockOffsetMs, () =>
            runCommand(phone, command, keptIds),
          );
          phone.standIns.network.setConnected(command.isConnected);
          await phone.account.syncEverything();
        }
        server.setFault(null);
        for (const phone of [...phones, firstPhone]) {
          phone.standIns.network.setConnected(true);
          await phone.account.syncEverything();
          await phone.account.diary.photoTask.requestRun();
        }

        const serverEntries = server.entries.listEntries().filter((entry) => !entry.deleted);
        for (const phone of phones) {
          const { diary, photoDirectory } = phone.account;
          expect(indexVersions(diary.listEntries())).toEqual(indexVersions(serverEntries));
          for (const id of keptIds) {
            const [photo] = getEntry(phone, id).photos;
            expect(photoDirectory.hasFile(photo.fileName)).toBe(true);
            expect(server.media.files.has(photo.key)).toBe(true);
          }
        }
      },
    ),
    { seed: 20270111, numRuns: 40 },
  );
}, 60_000);

test('a retry is not put off when the clock goes back', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'serverError', route: PUSH });
  const { id } = await logEntry(phone);
  phone.server.setFault(null);

  jest.setSystemTime(Date.now() - 48 * millisecondsInHour);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getEntry(phone, id).delivery).toBeNull();
});

test('Undo keeps the newer edit of another phone that outranked the deletion', async () => {
  const phone = await createTestPhone();
  const { id } = await logEntry(phone, { count: 1 });
  const updatedAt = new Date(Date.now() + millisecondsInHour).toISOString();
  phone.server.entries.putEntry(createStoredEntry({ id, count: 7, updatedAt }));
  const undoDeletion = await phone.account.diary.deleteEntry(id);
  await phone.account.outbox.syncDueRecords();

  await undoDeletion();

  expect(getEntry(phone, id).count).toBe(7);
});
