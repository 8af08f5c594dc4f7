import { act, screen } from 'expo-router/testing-library';

import { createTestPhone } from '../support/createTestPhone';
import { listEntries, openSavedEntry } from '../support/entryScreen';
import { pressControl, typeText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

test('an edit replaces the entry', async () => {
  const phone = await openSavedEntry();
  await typeText('Weight', '2,5');
  await pressControl('Save changes');
  expect(listEntries(phone)).toMatchObject([{ weightKg: 2.5 }]);
});

test('saving without a change writes no new version', async () => {
  const phone = await openSavedEntry();
  const entries = listEntries(phone);
  await pressControl('Save changes');
  expect(listEntries(phone)).toEqual(entries);
});

test('a fix never moves an edited entry', async () => {
  const phone = await openSavedEntry({ lat: 10, lng: 20 });
  act(() => phone.standIns.location.setPosition({ lat: 34.3, lng: -119.3 }));

  await pressControl('One more');
  await pressControl('Save changes');

  expect(listEntries(phone)).toMatchObject([{ count: 2, lat: 10, lng: 20 }]);
});

test('the time reads as at the entry’s own offset', async () => {
  await openSavedEntry({ observedAt: '2020-02-29T17:15:00.000Z', utcOffsetMinutes: 765 });

  expect(screen.getByText('Sunday 1 March 2020, 6:00')).toBeOnTheScreen();
  expect(screen.getByText('UTC+12:45')).toBeOnTheScreen();
});

test('an entry older than two years stays editable', async () => {
  const observedAt = '2020-02-29T18:00:00.000Z';
  const phone = await openSavedEntry({ observedAt });

  await typeText('Note', 'Still remembered');
  await pressControl('Save changes');

  expect(listEntries(phone)).toMatchObject([{ observedAt, note: 'Still remembered' }]);
});

test('unsaved changes survive a kill', async () => {
  const id = crypto.randomUUID();
  const phone = await openSavedEntry({ id });
  await typeText('Length', '41');

  await restartApp(phone, `/entries/${id}`);

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('41');
});

test('a deletion can be undone', async () => {
  const phone = await openSavedEntry({ count: 3 });

  await pressControl('Delete entry');
  expect(listEntries(phone)).toEqual([]);

  await pressControl('Undo');
  expect(listEntries(phone)).toMatchObject([{ count: 3 }]);
});

describe('a rejected entry', () => {
  async function openRejectedEntry() {
    const phone = await createTestPhone();
    phone.server.entries.findRejection = () => ({ code: 'observed_in_future', message: '' });
    return openSavedEntry({}, phone);
  }

  test('shows its reason', async () => {
    await openRejectedEntry();
    expect(screen.getByText(/Its time is in the future/)).toBeOnTheScreen();
  });

  test('can be sent again', async () => {
    const { server } = await openRejectedEntry();
    server.entries.findRejection = () => undefined;

    await pressControl('Retry');

    expect(server.entries.listEntries()).toHaveLength(1);
  });
});

test('an unknown entry says so', async () => {
  await renderApp('/entries/unknown');
  expect(screen.getByText('This entry isn’t here')).toBeOnTheScreen();
});

test('an entry stays editable on a phone whose clock is behind its time', async () => {
  const phone = await openSavedEntry();
  jest.setSystemTime(Date.now() - 3_600_000);

  await typeText('Note', 'By the kelp');
  await pressControl('Save changes');

  expect(listEntries(phone)).toMatchObject([{ note: 'By the kelp' }]);
});
