import * as fc from 'fast-check';

import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent } from '../../../tests/support/diary';

const commandArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'edit',
    'delete',
    'dropReply',
    'failRequest',
    'restart',
    'disconnect',
    'connect',
  ),
  phoneIndex: fc.nat(1),
  entryIndex: fc.nat(),
  count: fc.integer({ min: 1, max: 10_000 }),
  /** `false` starts the next command while this one's sync is in flight. */
  waitsForSync: fc.boolean(),
});

/** Records each write in `countsById`, which so holds the last write; `null` is a deletion. */
async function runCommand(phone, { action, entryIndex, count }, countsById) {
  const { diary } = phone.account;
  const entries = diary.listEntries();
  const entry = entries[entryIndex % entries.length];
  if (action === 'create' || (action === 'edit' && entry)) {
    const content = action === 'create' ? createEntryContent({ count }) : { ...entry, count };
    await diary.saveEntry(content);
    countsById.set(content.id, count);
  } else if (action === 'delete' && entry) {
    await diary.deleteEntry(entry.id);
    countsById.set(entry.id, null);
  } else if (action === 'dropReply' || action === 'failRequest') {
    const kind = action === 'dropReply' ? 'droppedReply' : 'serverError';
    phone.server.setFault({ kind, route: 'POST /sync/entries', requestCount: 2 });
  } else if (action === 'restart') {
    await phone.restart();
  } else if (action === 'connect' || action === 'disconnect') {
    phone.standIns.network.setConnected(action === 'connect');
  }
}

function indexCounts(entries) {
  return new Map(entries.filter((entry) => !entry.deleted).map(({ id, count }) => [id, count]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two phones end equal to the server, which holds the last write of every entry', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 10, maxLength: 40 }),
      async (commands) => {
        const firstPhone = await createTestPhone();
        const { server } = firstPhone;
        const phones = [firstPhone, await createTestPhone({ server })];
        const countsById = new Map();

        for (const command of commands) {
          jest.setSystemTime(Date.now() + 1000);
          await runCommand(phones[command.phoneIndex], command, countsById);
          if (command.waitsForSync) {
            await Promise.all(phones.map((phone) => phone.account.outbox.syncDueRecords()));
          }
        }
        server.setFault(null);
        for (const phone of [...phones, firstPhone]) {
          phone.standIns.network.setConnected(true);
          await phone.account.syncEverything();
        }

        const expectedCounts = new Map([...countsById].filter(([, count]) => count !== null));
        expect(indexCounts(server.entries.listEntries())).toEqual(expectedCounts);
        for (const phone of phones) {
          expect(indexCounts(phone.account.diary.listEntries())).toEqual(expectedCounts);
          expect(
            phone.account.diary.collection.store.getState().filter((record) => record.delivery),
          ).toEqual([]);
        }
      },
    ),
    { seed: 20270110, numRuns: 100 },
  );
});
