import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredReport } from '../../dev/inMemoryServer/reports';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { getFormattedCode, queueAndSyncReport } from '../support/reports';

test('a typed code opens its timeline', async () => {
  const server = createInMemoryServer();
  server.reports.putReport(createStoredReport({ refCode: 'K7QM3XWD', status: 'reviewing' }));
  await renderApp('/reports', { server });

  fireEvent.changeText(screen.getByLabelText('Reference code'), 'k7qm - 3xwd');
  await pressButton('Check status');

  expect(await screen.findByLabelText(/^Reviewing, current/)).toBeOnTheScreen();
});

test('a closed report is not shown as forwarded', async () => {
  const server = createInMemoryServer();
  server.reports.putReport(createStoredReport({ refCode: 'K7QM3XWD', status: 'closed' }));

  await renderApp('/reports/K7QM3XWD', { server });

  expect(await screen.findByLabelText(/^Closed, current/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Forwarded, done/)).toBeNull();
});

test('an unknown code says so', async () => {
  await renderApp('/reports/K7QM3XWD');

  expect(await screen.findByText('No report has this code')).toBeOnTheScreen();
});

test('a code that was looked up is not stored', async () => {
  const server = createInMemoryServer();
  server.reports.putReport(createStoredReport({ refCode: 'K7QM3XWD' }));
  const { standIns } = await renderApp('/reports/K7QM3XWD', { server });
  await screen.findByText('Received');

  await advanceTime(5_000);

  expect(JSON.stringify([...standIns.storage.values])).not.toContain('K7QM3XWD');
});

test('a kept code can be removed', async () => {
  const phone = await createTestPhone();
  await queueAndSyncReport(phone);
  await renderApp('/reports', { phone });

  await pressButton(getFormattedCode(phone));
  await pressButton('Remove from this phone');
  await pressButton('Remove code');

  expect(screen.getByText('No codes on this phone')).toBeOnTheScreen();
});

test('a waiting report can be discarded', async () => {
  const phone = await createTestPhone();
  phone.standIns.network.setConnected(false);
  await queueAndSyncReport(phone);
  await renderApp('/reports', { phone });

  await pressButton('Discard report');
  await pressButton('Discard');

  expect(screen.queryByText('Waiting to send')).toBeNull();
});
