import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createStoredProject } from '../../dev/inMemoryServer/projects';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { logEntry } from '../support/diary';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

/** The entry's first attempt has failed, so it waits although the server works again. */
async function renderWithUnsentEntry(url: string): Promise<TestPhone> {
  const phone = await createTestPhone();
  phone.server.setFault({ kind: 'serverError', route: 'POST /sync/entries' });
  await logEntry(phone);
  phone.server.setFault(null);
  return renderApp(url, { phone });
}

async function queueReport({ account }: TestPhone): Promise<void> {
  await account.reports.queueReport({
    id: crypto.randomUUID(),
    category: 'pollution',
    description: 'Oil on the water',
    photos: [],
    observedAt: new Date().toISOString(),
    lat: 34,
    lng: -119,
  });
}

/** Resolves to the ID of a record of the project "Kelp survey". */
async function saveProjectRecord(
  { account, server }: TestPhone,
  isActive: boolean,
): Promise<string> {
  const project = createStoredProject({ name: 'Kelp survey', active: isActive });
  server.projects.putProject(project);
  const id = crypto.randomUUID();
  await account.projects.saveRecord({
    id,
    projectId: project.id,
    projectName: project.name,
    fieldsVersion: project.fieldsVersion,
    fields: project.fields,
    values: { depth: 12 },
    photos: [],
    photoFieldKeys: [],
    lat: 34,
    lng: -119,
    recordedAt: new Date().toISOString(),
  });
  await account.syncEverything();
  return id;
}

describe('waiting to sync', () => {
  test('lists entries, deletions, reports and profile changes', async () => {
    const phone = await createTestPhone();
    const { id } = await logEntry(phone);
    phone.standIns.network.setConnected(false);
    await phone.account.diary.deleteEntry(id);
    await logEntry(phone);
    await queueReport(phone);
    await phone.account.profile.updateProfile({ alertsOn: false });

    await renderApp('/profile/sync', { phone });

    for (const title of ['Kelp bass', 'Deleted entry', 'Anonymous report', 'Profile changes']) {
      expect(screen.getByText(title)).toBeOnTheScreen();
    }
  });

  test('gives the reason of a rejected entry', async () => {
    const phone = await createTestPhone();
    phone.server.entries.findRejection = () => ({
      code: 'observed_too_old',
      field: 'observedAt',
      message: 'Too old',
    });
    await logEntry(phone);

    await renderApp('/profile/sync', { phone });

    expect(screen.getByText(/more than 2 years ago/)).toBeOnTheScreen();
  });

  test('names a project record by its project, and opens it', async () => {
    const phone = await createTestPhone();
    phone.standIns.network.setConnected(false);
    const id = await saveProjectRecord(phone, true);
    await renderApp('/profile/sync', { phone });

    await pressButton(/Kelp survey/);

    expect(screen).toHavePathname(`/projects/records/${id}`);
  });

  test('gives the reason of a refused project record', async () => {
    const phone = await createTestPhone();
    await saveProjectRecord(phone, false);

    await renderApp('/profile/sync', { phone });

    expect(screen.getByText(/This project has closed/)).toBeOnTheScreen();
  });

  test('opens a report among the unsent ones', async () => {
    const phone = await createTestPhone();
    phone.standIns.network.setConnected(false);
    await queueReport(phone);
    await renderApp('/profile/sync', { phone });

    await pressButton(/Anonymous report/);

    expect(screen.getByText('Oil on the water')).toBeOnTheScreen();
  });

  test('offers no retry for a report over the daily limit', async () => {
    const phone = await createTestPhone();
    for (let index = 0; index < 6; index += 1) await queueReport(phone);
    await phone.account.syncEverything();

    await renderApp('/profile/sync', { phone });

    expect(screen.getByText(/Report limit reached, try tomorrow/)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test.each(['Sync now', 'Retry Kelp bass'])('"%s" sends an entry that backs off', async (name) => {
    await renderWithUnsentEntry('/profile/sync');

    await pressButton(name);

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('warns about unsent work and offers to sync first', async () => {
    const { server } = await renderWithUnsentEntry('/profile');
    await pressButton('Sign out');
    expect(screen.getByText('1 item not synced')).toBeOnTheScreen();

    await pressButton('Sync first');

    expect(server.entries.listEntries()).toHaveLength(1);
    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  test('can go on despite the warning', async () => {
    await renderWithUnsentEntry('/profile');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(screen).toHavePathname('/welcome');
  });
});

describe('export', () => {
  test('shares the diary offline, with its unsynced entry', async () => {
    const { standIns } = await renderWithUnsentEntry('/profile/export');
    act(() => standIns.network.setConnected(false));

    await pressButton('Export diary');

    expect(standIns.files.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', content: expect.stringContaining('Kelp bass') },
    ]);
  });

  test('says why the archive could not be downloaded', async () => {
    const { server } = await renderApp('/profile/export');
    server.setFault({ kind: 'timeout' });

    await pressButton('Download ZIP');

    expect(screen.getByText(/Can’t reach Shoalbook/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  const BUTTON_NAME = 'Delete my account and data';

  test('needs the checkbox and a confirmation, and is confirmed afterwards', async () => {
    const { server } = await renderApp('/profile/delete');
    expect(screen.getByRole('button', { name: BUTTON_NAME })).toBeDisabled();
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton(BUTTON_NAME);
    expect(server.listRequests('POST /me/deletion')).toEqual([]);

    await pressButton('Delete everything');

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('says offline that a connection is needed', async () => {
    await renderApp('/profile/delete', { arrange: ({ network }) => network.setConnected(false) });

    expect(screen.getByText('You need a connection to delete your account.')).toBeOnTheScreen();
  });

  test('on another phone is confirmed here too, even with a dialog open', async () => {
    const phone = await renderApp('/profile');
    await pressButton('Sign out');
    phone.server.auth.tokenError = 'account_deleted';

    await act(() => phone.account.syncEverything());
    await advanceTime(100);

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });
});
