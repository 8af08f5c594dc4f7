import { startOfTomorrow, subDays } from 'date-fns';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { StoredEntry } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { SPECIES } from '../../dev/inMemoryServer/species';
import { logEntry } from '../support/diary';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const SEA_LION = { kind: 'sighting', speciesId: SPECIES.seaLion.id } as const;

function createServer(entries: Partial<StoredEntry>[]) {
  const server = createInMemoryServer();
  entries.forEach((fields) => server.entries.putEntry(createStoredEntry(fields)));
  return server;
}

function renderDiary(entries: Partial<StoredEntry>[] = []) {
  return renderApp('/diary', { server: createServer(entries) });
}

describe('the list', () => {
  test('an empty diary offers one Log button', async () => {
    await renderDiary();

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Log' })).toHaveLength(1);
  });

  test('an entry shows the day and time of the place where it was made', async () => {
    await renderDiary([{ observedAt: '2025-02-28T18:00:00.000Z', utcOffsetMinutes: 720 }]);

    expect(screen.getByText('Saturday 1 March 2025')).toBeOnTheScreen();
    expect(screen.getByText('6:00')).toBeOnTheScreen();
  });

  test('"Today" becomes "Yesterday" at midnight', async () => {
    await renderDiary([{ utcOffsetMinutes: -new Date().getTimezoneOffset() }]);

    jest.setSystemTime(startOfTomorrow());
    await advanceTime(60_000);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('a large diary mounts fewer than 40 rows', async () => {
    await renderDiary(Array.from({ length: 1000 }, () => ({})));
    await advanceTime(1000);

    expect(screen.getAllByTestId('entry-row').length).toBeLessThan(40);
  });

  test('the Species tab shows each total', async () => {
    await renderDiary([{ count: 2 }, { count: 3 }]);

    await pressControl('Species', 'radio');

    expect(screen.getByRole('button', { name: /^Kelp bass, 5 in total/ })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('the type filter hides the other kind', async () => {
    await renderDiary([{}, SEA_LION]);

    await pressControl('Type');
    await pressControl('Sightings');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/California sea lion/);
  });

  test('a picked date range hides other days', async () => {
    const date = subDays(new Date(), 40);
    const { standIns } = await renderDiary([{}, { ...SEA_LION, observedAt: date.toISOString() }]);

    await pressControl('Dates');
    await pressControl(/^To(?!day)/);
    act(() => standIns.datePicker.getProps().onConfirm(date));
    await pressControl('Show these dates');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/California sea lion/);
  });

  test('a search without a match does not call the diary empty', async () => {
    await renderDiary([{}]);

    await pressControl('Search');
    fireEvent.changeText(screen.getByLabelText('Search your diary'), 'narwhal');

    expect(screen.getByText('No entries match')).toBeOnTheScreen();
    expect(screen.queryByText('No entries yet')).toBeNull();
  });

  test('a new entry is shown whatever tab and filter were left', async () => {
    const phone = await renderDiary([SEA_LION]);
    await pressControl('Type');
    await pressControl('Sightings');
    await pressControl('Species', 'radio');

    await act(() => logEntry(phone));

    expect(screen.getByRole('radio', { name: 'Entries' })).toBeChecked();
    expect(screen.getByText('Kelp bass')).toBeOnTheScreen();
  });

  test('an edit keeps the filter', async () => {
    const id = crypto.randomUUID();
    const phone = await renderDiary([{}, { ...SEA_LION, id }]);
    await pressControl('Type');
    await pressControl('Sightings');

    await act(() => logEntry(phone, { ...SEA_LION, id, count: 9 }));

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/×9/);
  });

  test('a link with a species key filters by that species', async () => {
    await renderDiary([{}, SEA_LION]);

    act(() => router.navigate(`/diary?speciesKey=${SPECIES.seaLion.id}`));

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/California sea lion/);
  });
});

describe('restoring', () => {
  test('acceptance check 1: the diary is empty while its first pull runs', async () => {
    const server = createServer([]);
    const releaseReplies = server.holdReplies('GET /sync/entries');
    await renderApp('/diary', { server, waitsForSync: false });

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.getByText(/^Checking for earlier entries/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log' })).toBeOnTheScreen();
    releaseReplies();
    await advanceTime(0);
  });

  test('acceptance check 1: the diary is empty on a new phone without signal', async () => {
    await renderApp('/diary', { arrange: ({ network }) => network.setConnected(false) });

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.getByText(/earlier entries appear once you’re online/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log' })).toBeOnTheScreen();
  });

  test('a restore that resumes on a reconnect shows how far it is', async () => {
    const server = createServer(Array.from({ length: 1250 }, () => ({})));
    const phone = await renderApp('/diary', {
      server,
      arrange: ({ network }) => network.setConnected(false),
    });
    const unsubscribe = phone.account.diary.pullState.subscribe(() => {
      server.holdReplies('GET /sync/entries');
      unsubscribe();
    });

    act(() => phone.standIns.network.setConnected(true));
    await advanceTime(0);

    expect(
      screen.getByRole('progressbar', { name: 'Restoring your diary' }),
    ).toHaveAccessibilityValue({ now: 80 });
  });

  test('a failed restore can be tried again', async () => {
    const server = createServer([{}]);
    server.setFault({ kind: 'serverError', route: 'GET /sync/entries' });
    await renderApp('/diary', { server });
    server.setFault(null);

    await pressControl('Try now');

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Kelp bass/);
  });

  test('photo downloads show their progress', async () => {
    const { account } = await renderDiary([{}]);

    act(() => account.diary.photoProgress.setState({ finishedCount: 3, totalCount: 12 }, true));

    expect(screen.getByText('3 of 12')).toBeOnTheScreen();
  });
});

describe('unsent entries', () => {
  test('Retry sends the entries that failed', async () => {
    const phone = await renderDiary();
    phone.server.setFault({ kind: 'serverError', route: 'POST /sync/entries' });
    await act(() => logEntry(phone));
    await advanceTime(2 * 3_600_000);
    expect(within(screen.getByTestId('entry-row')).getByText('failed')).toBeOnTheScreen();
    phone.server.setFault(null);

    await pressControl('Retry');

    expect(within(screen.getByTestId('entry-row')).getByText('synced')).toBeOnTheScreen();
    expect(screen.queryByText('1 entry didn’t sync')).toBeNull();
  });

  test('a rejected entry shows its reason', async () => {
    const phone = await renderDiary();
    phone.server.entries.findRejection = () => ({ code: 'observed_in_future', message: 'Future' });

    await act(() => logEntry(phone));

    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Its time is in the future/);
    expect(screen.getByText('1 entry needs a change to sync')).toBeOnTheScreen();
  });
});

describe('matching free text', () => {
  async function chooseKelpBass() {
    const phone = await renderDiary([
      { speciesId: null, speciesText: 'Calico' },
      { speciesId: null, speciesText: 'calico' },
      { speciesId: null, speciesText: 'Blue fish' },
    ]);
    await pressControl('Match Calico to a species');
    await pressControl('Kelp bass');
    return phone;
  }

  test('matches every entry with that text, and no other', async () => {
    const { server } = await chooseKelpBass();

    await pressControl('Match 2 entries');

    expect(server.entries.listEntries()).toMatchObject([
      { speciesText: 'Blue fish' },
      { speciesId: SPECIES.kelpBass.id },
      { speciesId: SPECIES.kelpBass.id },
    ]);
  });

  test('a failed write is shown', async () => {
    const { standIns } = await chooseKelpBass();
    standIns.storage.failingWrites = true;

    await pressControl('Match 2 entries');

    expect(screen.getByText(/^Couldn’t save on your phone/)).toBeOnTheScreen();
  });
});
