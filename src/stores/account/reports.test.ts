import { millisecondsInDay } from 'date-fns/constants';

import { FIXED_TOKEN } from '../../../dev/inMemoryServer/auth';
import { createTestPhone, type TestPhone } from '../../../tests/support/createTestPhone';
import {
  createReportContent,
  queueAndSyncReport,
  reachReportLimit,
} from '../../../tests/support/reports';
import { REPORT_DRAFT_NAME } from './reports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createPhoto({ account, standIns }: TestPhone) {
  const fileName = `${crypto.randomUUID()}.jpg`;
  await account.photoDirectory.importFile(standIns.photoPicker.createTemporaryPhoto(), fileName);
  return { fileName, key: null };
}

function listServerCodes({ server }: TestPhone) {
  return server.reports.listReports().map(({ refCode }) => refCode);
}

function readStorage({ standIns }: TestPhone) {
  return JSON.stringify([...standIns.storage.values]);
}

async function signOutAndIn({ services, server }: TestPhone) {
  await services.session.signOut();
  await services.session.signIn({ token: FIXED_TOKEN, user: server.users.current });
}

test('a sent report leaves only its code in storage', async () => {
  const phone = await createTestPhone();
  const content = createReportContent({ photos: [await createPhoto(phone)] });

  await queueAndSyncReport(phone, content);

  const { id, category, observedAt, lat, lng, description } = content;
  const photoKeys = [...phone.server.media.files.keys()];
  const details = [id, category, observedAt, lat, lng, description, ...photoKeys].map(String);
  expect(details.filter((detail) => readStorage(phone).includes(detail))).toEqual([]);
  expect(readStorage(phone)).toContain(listServerCodes(phone)[0]);
});

test('photos are uploaded with the purpose "report"', async () => {
  const phone = await createTestPhone();

  await queueAndSyncReport(phone, createReportContent({ photos: [await createPhoto(phone)] }));

  const [key = ''] = phone.server.reports.listReports()[0]?.photoKeys ?? [];
  expect(phone.server.media.files.get(key)?.purpose).toBe('report');
});

test('sending deletes the photo files', async () => {
  const phone = await createTestPhone();

  await queueAndSyncReport(phone, createReportContent({ photos: [await createPhoto(phone)] }));

  expect(await phone.account.photoDirectory.listFileNames()).toEqual([]);
});

test('sending deletes a draft of the same report', async () => {
  const phone = await createTestPhone();
  const content = createReportContent();
  await phone.account.drafts.saveDraft(REPORT_DRAFT_NAME, content, []);

  await queueAndSyncReport(phone, content);

  expect(readStorage(phone)).not.toContain(content.description);
});

test('sending keeps the draft of another report', async () => {
  const phone = await createTestPhone();
  const draft = createReportContent({ description: 'Oil on the beach' });
  await phone.account.drafts.saveDraft(REPORT_DRAFT_NAME, draft, []);

  await queueAndSyncReport(phone);

  expect(readStorage(phone)).toContain(draft.description);
});

test('a report queued offline survives a restart', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await queueAndSyncReport(phone);
  await phone.restart();

  phone.standIns.network.setConnected(true);
  await phone.account.syncEverything();

  expect(listServerCodes(phone)).toHaveLength(1);
  expect(phone.account.reports.refCodes.getState()).toEqual(listServerCodes(phone));
});

test('a lost reply gives one report and its code', async () => {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'droppedReply', route: 'POST /reports', requestCount: 1 });

  await queueAndSyncReport(phone);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(phone.server.listRequests('POST /reports')).toHaveLength(2);
  expect(listServerCodes(phone)).toHaveLength(1);
  expect(phone.account.reports.refCodes.getState()).toEqual(listServerCodes(phone));
});

test.each([
  ['stored', /reportCodes/],
  ['followed by the removal of the report', /records\/reports/],
])('a kill before the code is %s keeps that code once', async (_step, failingKeys) => {
  const phone = await createTestPhone();
  const releaseReplies = phone.server.holdReplies('POST /reports');
  await phone.account.reports.queueReport(createReportContent());
  phone.standIns.storage.failingWrites = failingKeys;
  releaseReplies();
  await phone.account.outbox.syncDueRecords();
  phone.standIns.storage.failingWrites = false;

  await phone.restart();
  await phone.account.syncEverything();

  expect(listServerCodes(phone)).toHaveLength(1);
  expect(phone.account.reports.refCodes.getState()).toEqual(listServerCodes(phone));
  expect(phone.account.reports.collection.store.getState()).toEqual([]);
});

test('the sixth report is not retried before Retry-After', async () => {
  const phone = await createTestPhone();
  await reachReportLimit(phone);
  await queueAndSyncReport(phone);

  await jest.advanceTimersByTimeAsync(millisecondsInDay - 60_000);

  expect(phone.server.listRequests('POST /reports')).toHaveLength(6);
});

test('the sixth report is sent at Retry-After', async () => {
  const phone = await createTestPhone();
  await reachReportLimit(phone);
  await queueAndSyncReport(phone);

  await jest.advanceTimersByTimeAsync(millisecondsInDay);

  expect(phone.account.reports.refCodes.getState()).toHaveLength(6);
});

test('a retry leaves out a photo whose file is gone', async () => {
  const phone = await createTestPhone();
  const content = createReportContent({ photos: [{ fileName: 'gone.jpg', key: null }] });
  await queueAndSyncReport(phone, content);

  await phone.account.reports.retryReport(content.id);

  expect(phone.server.reports.listReports()).toMatchObject([{ photoKeys: [] }]);
});

test('discarding deletes the report and its photo files', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  const content = createReportContent({ photos: [await createPhoto(phone)] });
  await queueAndSyncReport(phone, content);

  await phone.account.reports.discardReport(content.id);

  expect(readStorage(phone)).not.toContain(content.id);
  expect(await phone.account.photoDirectory.listFileNames()).toEqual([]);
});

test('sign-out clears the codes', async () => {
  const phone = await createTestPhone();
  await queueAndSyncReport(phone);

  await phone.services.session.signOut();

  expect(readStorage(phone)).not.toContain(listServerCodes(phone)[0]);
});

test('sign-out keeps an unsent report for the next sign-in', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await queueAndSyncReport(phone);

  await signOutAndIn(phone);

  expect(phone.account.reports.collection.store.getState()).toHaveLength(1);
});
