import { createTestPhone } from '../../../tests/support/createTestPhone';
import { createEntryContent, createPhoto, getEntry, logEntry } from '../../../tests/support/diary';

const UPLOAD = 'POST /media';
const PUSH = 'POST /sync/entries';

test('an entry reaches the server with the keys of its photos', async () => {
  const phone = await createTestPhone();

  await logEntry(phone, { photos: [await createPhoto(phone), await createPhoto(phone)] });

  expect(phone.server.entries.listEntries()[0].photoKeys).toEqual([
    ...phone.server.media.files.keys(),
  ]);
});

test('a failed photo upload leaves the entry "local"', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'serverError', route: UPLOAD });

  const { id } = await logEntry(phone, { photos: [await createPhoto(phone)] });

  expect(getEntry(phone, id).delivery.state).toBe('local');
  expect(phone.server.entries.listEntries()).toEqual([]);
});

test('a photo that times out does not delay an entry without photos', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'timeout', route: UPLOAD });
  await logEntry(phone, { photos: [await createPhoto(phone)] });

  const { id } = await logEntry(phone);

  expect(getEntry(phone, id).delivery).toBeNull();
});

test('deleting an entry stops the upload of its remaining photos', async () => {
  const phone = await createTestPhone();
  const { diary, outbox } = phone.account;
  const content = createEntryContent({
    photos: [await createPhoto(phone), await createPhoto(phone)],
  });
  const releaseReplies = phone.server.holdReplies(UPLOAD);
  await diary.saveEntry(content);
  await new Promise(setImmediate);

  await diary.deleteEntry(content.id);
  releaseReplies();
  await outbox.syncDueRecords();

  expect(phone.server.listRequests(UPLOAD)).toHaveLength(1);
});

test('a retry skips photos that were uploaded, also after a restart', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'unreachable', route: PUSH });
  const { id } = await logEntry(phone, { photos: [await createPhoto(phone)] });
  phone.server.setFault(null);

  await phone.restart();
  await phone.account.syncEverything();

  expect(getEntry(phone, id).delivery).toBeNull();
  expect(phone.server.listRequests(UPLOAD)).toHaveLength(1);
});

test('a retry uploads a photo again when the server no longer has it', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'unreachable', route: PUSH });
  await logEntry(phone, { photos: [await createPhoto(phone)] });
  phone.server.media.files.clear();
  phone.server.setFault(null);

  await phone.account.syncEverything();

  expect(phone.server.media.files.size).toBe(1);
  expect(phone.server.entries.listEntries()[0].photoKeys).toEqual([
    ...phone.server.media.files.keys(),
  ]);
});

test('an edit from a form that was opened before the upload does not repeat it', async () => {
  const phone = await createTestPhone();
  const content = await logEntry(phone, { photos: [await createPhoto(phone)] });

  await logEntry(phone, { ...content, count: 2 });

  expect(phone.server.listRequests(UPLOAD)).toHaveLength(1);
});

test('an entry whose photo file is gone is rejected rather than retried without end', async () => {
  const phone = await createTestPhone();

  const { id } = await logEntry(phone, { photos: [{ fileName: 'gone.jpg', key: null }] });

  expect(getEntry(phone, id).delivery).toMatchObject({
    state: 'rejected',
    refusal: { code: 'photo_missing' },
  });
});

test('an unsent photo survives a cache purge and an app update', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await logEntry(phone, { photos: [await createPhoto(phone)] });

  phone.standIns.files.temporaryFiles.clear();
  phone.standIns.files.moveContainer();
  await phone.restart();
  phone.standIns.network.setConnected(true);
  await phone.account.syncEverything();

  expect(phone.server.media.files.size).toBe(1);
});

test('a start deletes only the photo files that no record or draft holds', async () => {
  const phone = await createTestPhone();
  const [entryPhoto, draftPhoto] = [await createPhoto(phone), await createPhoto(phone)];
  await createPhoto(phone);
  await phone.account.diary.saveEntry(createEntryContent({ photos: [entryPhoto] }));
  await phone.account.drafts.saveDraft('form', {}, [draftPhoto]);

  await phone.restart();

  expect(await phone.account.photoDirectory.listFileNames()).toEqual([
    entryPhoto.fileName,
    draftPhoto.fileName,
  ]);
});
