import { screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { createTestPhone } from './createTestPhone';
import { renderApp } from './renderApp';

test('the app opens signed in at the given URL', async () => {
  await renderApp('/diary');

  expect(screen).toHavePathname('/diary');
  expect(await screen.findByRole('tab', { name: /Diary/, selected: true })).toBeOnTheScreen();
});

test('a test phone keeps its restored diary through an offline restart', async () => {
  const server = createInMemoryServer();
  const entry = createStoredEntry();
  server.entries.putEntry(entry);
  const phone = await createTestPhone({ server });

  phone.standIns.network.setConnected(false);
  await phone.restart();

  expect(phone.account.diary.listEntries()).toMatchObject([{ id: entry.id }]);
});
