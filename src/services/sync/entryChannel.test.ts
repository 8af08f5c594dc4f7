import { createInMemoryServer } from '../../../dev/inMemoryServer';
import { createStoredEntry } from '../../../dev/inMemoryServer/entries';
import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createPhoto, getEntry, logEntry } from '../../../tests/support/diary';

const PULL = 'GET /sync/entries';

function createServerWithEntries(entryCount) {
  const server = createInMemoryServer();
  for (let index = 0; index < entryCount; index += 1) {
    server.entries.putEntry(createStoredEntry());
  }
  return server;
}

async function createServerWithPhotos(photoCount) {
  const phone = await createTestPhone();
  for (let index = 0; index < photoCount; index += 1) {
    await logEntry(phone, { photos: [await createPhoto(phone)] });
  }
  return phone.server;
}

test('a new phone restores every page of the diary', async () => {
  const phone = await createTestPhone({ server: createServerWithEntries(2500) });

  expect(phone.account.diary.listEntries()).toHaveLength(2500);
});

test('pulling an entry that the phone already has changes no record', async () => {
  const phone = await createTestPhone({ server: await createServerWithPhotos(1) });
  await phone.account.diary.photoTask.requestRun();
  const entries = phone.account.diary.listEntries();

  phone.server.entries.putEntry(phone.server.entries.listEntries()[0]);
  await phone.account.syncEverything();

  expect(phone.account.diary.listEntries()).toBe(entries);
});

test('a restore that was cut off resumes at its cursor', async () => {
  const server = createServerWithEntries(1500);
  const releaseReplies = server.holdReplies(PULL);
  const phone = await createTestPhone({ server, waitsForSync: false });
  phone.account.diary.pullState.subscribe(() => server.setFault({ kind: 'unreachable' }));
  releaseReplies();
  await phone.account.syncEverything();
  const requestCount = server.listRequests(PULL).length;

  server.setFault(null);
  await phone.restart();
  await phone.account.syncEverything();

  expect(server.listRequests(PULL)[requestCount].query.cursor).toBe('1000');
  expect(phone.account.diary.listEntries()).toHaveLength(1500);
});

test('a page that could not be stored is pulled again', async () => {
  const phone = await createTestPhone({
    server: createServerWithEntries(3),
    arrange: ({ storage }) => (storage.failingWrites = /records/),
  });

  phone.standIns.storage.failingWrites = false;
  await phone.account.syncEverything();

  expect(phone.account.diary.listEntries()).toHaveLength(3);
});

test('a new phone downloads the photos', async () => {
  const phone = await createTestPhone({ server: await createServerWithPhotos(2) });

  await phone.account.diary.photoTask.requestRun();

  const fileNames = phone.account.diary.listEntries().map((entry) => entry.photos[0].fileName);
  expect((await phone.account.photoDirectory.listFileNames()).sort()).toEqual(fileNames.sort());
});

test('a photo that the server has lost does not stop the other downloads', async () => {
  const server = await createServerWithPhotos(3);
  server.media.files.delete([...server.media.files.keys()][1]);
  const phone = await createTestPhone({ server });

  await phone.account.diary.photoTask.requestRun();

  expect(await phone.account.photoDirectory.listFileNames()).toHaveLength(2);
});

test('a pull does not overwrite an unsent edit', async () => {
  const phone = await createTestPhone();
  const { id } = await logEntry(phone, { count: 1 });
  phone.server.setFault({ kind: 'serverError', route: 'POST /sync/entries' });
  await logEntry(phone, { id, count: 2 });
  phone.server.entries.putEntry(createStoredEntry({ id, count: 9 }));

  await phone.account.outbox.syncDueRecords();

  expect(getEntry(phone, id).count).toBe(2);
});
