import { fireEvent, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createPost } from '../../dev/inMemoryServer/community';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { createEvent } from '../../dev/inMemoryServer/events';
import { createStoredProject, createStoredRecord } from '../../dev/inMemoryServer/projects';
import { createStoredReport } from '../../dev/inMemoryServer/reports';
import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { createTestPhone } from '../support/createTestPhone';
import { advanceTime, renderApp } from '../support/renderApp';

const ID = '7b0c1c52-3a44-4c0b-9d53-0f6f3c1e8a10';
const REF_CODE = 'TCA4CX9T';
const PARAMETERS = { id: ID, recordId: ID, refCode: REF_CODE, key: SPECIES.kelpBass.id };
const SIGNED_OUT_URLS = ['/welcome', '/sign-in'];

const ROUTE_URLS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !/_layout|\+not-found/.test(path))
  .map((path) =>
    `/${path}`
      .replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '')
      .replace(/\[(\w+)\]/g, (_, name) => PARAMETERS[name]),
  )
  .map((url) => url || '/');

/** Holds one item of every kind, each with the same ID. */
function createServer(url) {
  const server = createInMemoryServer({
    role: 'admin',
    organisations: [{ id: ID, name: 'Channel Coast Alliance' }],
    termsAccepted: url !== '/onboarding',
  });
  const project = createStoredProject({ id: ID });
  server.entries.putEntry(createStoredEntry({ id: ID }));
  server.zones.putZone(createZone({ id: ID }));
  server.community.putPost(createPost({ id: ID }));
  server.events.putEvent(createEvent({ id: ID }));
  server.reports.putReport(createStoredReport({ id: ID, refCode: REF_CODE }));
  server.projects.putProject(project);
  server.projects.records.set(ID, createStoredRecord(project, { id: ID }));
  return server;
}

describe.each([
  ['online', true],
  ['offline', false],
])('%s', (_, isConnected) => {
  test.each(ROUTE_URLS)('the route %s renders', async (url) => {
    const phone = await createTestPhone({
      server: createServer(url),
      isSignedIn: !SIGNED_OUT_URLS.includes(url),
    });
    phone.standIns.network.setConnected(isConnected);

    await renderApp(url, { phone });
    await advanceTime(1000);

    expect(screen).toHavePathname(url);
    expect(screen.queryByText(/^(Something went wrong|Nothing here)$/)).toBeNull();
    expect(screen.getAllByRole('button')).not.toHaveLength(0);
  });
});

test('an unknown link offers the map', async () => {
  await renderApp('/unknown/link');

  fireEvent.press(screen.getByRole('button', { name: 'Open the map' }));
  await advanceTime(0);

  expect(screen).toHavePathname('/');
});

test('the error boundary recovers a screen that failed to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createTestPhone();
  const listEntries = jest.spyOn(phone.account.diary, 'listEntries').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await renderApp('/diary', { phone });
  const retryButton = screen.getByRole('button', { name: 'Try again' });

  listEntries.mockRestore();
  fireEvent.press(retryButton);
  await advanceTime(0);

  expect(screen.getByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a start that cannot read storage offers a retry that opens the app', async () => {
  const phone = await createTestPhone();
  phone.standIns.storage.failingReads = true;
  await phone.restart();
  await renderApp('/', { phone });
  const retryButton = screen.getByRole('button', { name: 'Try again' });

  phone.standIns.storage.failingReads = false;
  fireEvent.press(retryButton);
  await advanceTime(0);

  expect(screen.getByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
});
