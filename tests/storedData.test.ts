/** The fixture is the phone's storage as release 1.0.0 wrote it. Never edit it: migrate instead. */
import { entryDraftSchema } from '@/lib/entryForm';
import { postDraftSchema } from '@/lib/feedPostForm';
import { recordDraftSchema } from '@/lib/projectForm';
import { reportDraftSchema } from '@/lib/reportForm';
import { handleBackgroundFixes } from '@/stores/alertChecks';

import { FIXED_TOKEN } from '../dev/inMemoryServer/auth';
import { POSITIONS } from '../dev/positions';
import fixture from './fixtures/phone-storage-1.0.0.json';
import { createTestPhone } from './support/createTestPhone';

function openFixture() {
  return createTestPhone({
    isSignedIn: false,
    arrange: ({ storage, files, tokenStore, network }) => {
      Object.entries(fixture.values).forEach(([key, value]) => storage.setItem(key, value));
      fixture.photoFileNames.forEach((fileName) =>
        files.getPhotos(fixture.userId).set(fileName, new Uint8Array([1])),
      );
      tokenStore.token = FIXED_TOKEN;
      network.setConnected(false);
    },
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(fixture.writtenAt) }));
afterEach(() => jest.useRealTimers());

test('synced, unsent and rejected entries open whole', async () => {
  const { account } = await openFixture();

  expect(account.diary.listEntries()).toMatchObject([
    {
      kind: 'sighting',
      speciesText: 'Big ray',
      behaviour: 'Feeding',
      distanceM: 60,
      utcOffsetMinutes: 720,
      photos: [{ fileName: 'unsent.jpg', key: null }],
      delivery: { state: 'local' },
    },
    {
      kind: 'catch',
      speciesId: 282054,
      count: 2,
      observedAt: '2027-01-09T14:00:00.000Z',
      lat: 34.085,
      lng: -119.5,
      locationAccuracyM: 8,
      gear: 'Rod and line',
      lengthCm: 38.5,
      weightKg: 1.2,
      fate: 'kept',
      note: 'Mérou, "ʻahi"\nsecond line',
      delivery: null,
    },
    { delivery: { state: 'rejected', refusal: { code: 'observed_too_old' } } },
  ]);
});

test('an unsent entry and an unsent deletion still sync', async () => {
  const { account, server, standIns } = await openFixture();

  standIns.network.setConnected(true);
  await account.outbox.syncAllRecords();

  expect(server.entries.listEntries()).toMatchObject([
    { deleted: true },
    { speciesText: 'Big ray' },
  ]);
});

test('no photo file is deleted as unused', async () => {
  const { account } = await openFixture();

  expect(await account.photoDirectory.listFileNames()).toEqual(fixture.photoFileNames);
});

test('a queued report and a kept code open', async () => {
  const { account } = await openFixture();

  expect(account.reports.collection.store.getState()).toMatchObject([
    { description: 'Loose gillnet' },
  ]);
  expect(account.reports.refCodes.getState()).toHaveLength(1);
});

test('a project and its unsent record open', async () => {
  const { account } = await openFixture();

  expect(account.projects.store.getState().projects).toMatchObject([{ name: 'Kelp Forest Watch' }]);
  expect(account.projects.collection.store.getState()).toMatchObject([
    { values: { depth: 12.5 }, photoFieldKeys: ['reef'] },
  ]);
});

test('the profile opens with its unsent change', async () => {
  const { account } = await openFixture();

  expect(account.profile.store.getState()).toMatchObject({
    profile: { community: 'Ventura Harbor' },
    pendingChanges: { scienceSharingEnabled: true },
  });
});

test('the draft of every form opens', async () => {
  const { drafts, projects } = (await openFixture()).account;
  const [project] = projects.store.getState().projects;

  expect([
    drafts.getDraft('entry/new', entryDraftSchema).values.note,
    drafts.getDraft('report', reportDraftSchema).description,
    drafts.getDraft('post', postDraftSchema).body,
    drafts.getDraft(`project/${project.id}`, recordDraftSchema).input.answers.depth.text,
  ]).toEqual(['Entry draft', 'Report draft', 'Post draft', '7,5']);
});

test('the zones open', async () => {
  const { services } = await openFixture();

  expect(await services.zones.findZonesAt(POSITIONS.noTake)).toMatchObject([
    { name: 'Scorpion Marine Reserve' },
  ]);
});

test('the time of the last zone alert still holds', async () => {
  const { standIns } = await openFixture();
  standIns.notifier.permission = 'granted';
  const fixes = [POSITIONS.outsideZones, POSITIONS.noTake].map(({ lat, lng }, index) => ({
    lat,
    lng,
    accuracyM: 5,
    timestamp: Date.now() + index,
  }));

  await handleBackgroundFixes(standIns, fixes);

  expect(standIns.notifier.notifications).toEqual([]);
});
