import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredReport } from '../../dev/inMemoryServer/reports';
import { findAndPressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const NEW_REPORT = createStoredReport({ description: 'Diesel sheen' });
const CLOSED_REPORT = createStoredReport({ description: 'Loose gillnet', status: 'closed' });

function renderAsAdmin(url: string) {
  const organisations = [{ id: crypto.randomUUID(), name: 'Channel Research Trust' }];
  const server = createInMemoryServer({ role: 'admin', organisations });
  server.reports.putReport(NEW_REPORT);
  server.reports.putReport(CLOSED_REPORT);
  return renderApp(url, { server });
}

async function chooseFilter(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

test.each(['member', 'project_member'] as const)('a %s is refused the console', async (role) => {
  const { server } = await renderApp('/admin/reports', { server: createInMemoryServer({ role }) });

  expect(screen.getByText('This part is for admins')).toBeOnTheScreen();
  expect(server.listRequests('GET /admin')).toEqual([]);
});

test('the home names the organisation', async () => {
  await renderAsAdmin('/admin');

  expect(screen.getByText('Channel Research Trust')).toBeOnTheScreen();
});

test('the home counts the new reports', async () => {
  await renderAsAdmin('/admin');

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('the home counts a report that arrived while another screen was open', async () => {
  const { server } = await renderAsAdmin('/admin');
  await screen.findByText('1 new');
  await findAndPressButton('Moderation, Hidden posts and comments');
  server.reports.putReport(createStoredReport());

  await findAndPressButton('Back');

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

test('the queue filters by status', async () => {
  await renderAsAdmin('/admin/reports');
  await screen.findByText('Diesel sheen');

  await chooseFilter('Closed');

  expect(await screen.findByText('Loose gillnet')).toBeOnTheScreen();
  expect(screen.queryByText('Diesel sheen')).toBeNull();
});

test('the detail pins the reported position', async () => {
  const { standIns } = await renderAsAdmin(`/admin/reports/${NEW_REPORT.id}`);
  await screen.findByText('No sender is stored');

  expect(standIns.map.getProps().pin).toEqual({ lat: NEW_REPORT.lat, lng: NEW_REPORT.lng });
});

test('the queue shows a status change after going back', async () => {
  await renderAsAdmin('/admin/reports');
  await chooseFilter('Received');
  fireEvent.press(await screen.findByText('Diesel sheen'));

  await findAndPressButton('Change status');
  await findAndPressButton(/^Reviewing/);
  await findAndPressButton('Back');

  expect(await screen.findByText('No report is marked as received.')).toBeOnTheScreen();
});

test('a failed status change is shown', async () => {
  const { server } = await renderAsAdmin(`/admin/reports/${NEW_REPORT.id}`);
  server.setFault({ kind: 'serverError', route: 'PATCH /admin/reports' });

  await findAndPressButton('Change status');
  await findAndPressButton(/^Reviewing/);

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

test('the queue is not persisted', async () => {
  const { standIns } = await renderAsAdmin('/admin/reports');
  await screen.findByText('Diesel sheen');

  await advanceTime(5_000);

  expect(JSON.stringify([...standIns.storage.values])).not.toContain('Diesel sheen');
});
