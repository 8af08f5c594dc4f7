import { screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderScience(server = createInMemoryServer({ role: 'admin' })) {
  const phone = await renderApp('/admin/science', { server });
  await screen.findByText('Darwin Core Archive');
  return phone;
}

test('the summary counts the records and the free-text entries that are left out', async () => {
  await renderScience();

  expect(screen.getByLabelText('1204 records')).toBeOnTheScreen();
  expect(screen.getByText(/^4 entries left out/)).toBeOnTheScreen();
});

test('the export shares the server’s archive', async () => {
  const { server, standIns } = await renderScience();

  await pressButton('Export archive');

  expect(standIns.files.sharedFiles).toMatchObject([
    { mimeType: 'application/zip', content: server.science.archive },
  ]);
});

test('an export without signal says why it failed', async () => {
  const { server } = await renderScience();
  server.setFault({ kind: 'unreachable' });

  await pressButton('Export archive');

  expect(await screen.findByText(/Can’t reach Shoalbook/)).toBeOnTheScreen();
});

test('an empty archive cannot be exported', async () => {
  const server = createInMemoryServer({ role: 'admin' });
  server.science.summary.occurrenceCount = 0;

  await renderScience(server);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export archive' })).toBeDisabled();
});
