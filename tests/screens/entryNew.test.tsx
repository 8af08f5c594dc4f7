import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import { KELP_BASS_FORM_URL, listEntries } from '../support/entryScreen';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

describe('saving', () => {
  test('a species logged before needs only its chip and Save', async () => {
    const server = createInMemoryServer();
    server.entries.putEntry(createStoredEntry({ gear: 'Spear' }));
    const phone = await renderApp('/entries/new', { server });

    await pressControl('Kelp bass');
    await pressControl('Save catch');

    const expected = { speciesId: SPECIES.kelpBass.id, gear: 'Spear', count: 1 };
    expect(listEntries(phone)).toMatchObject([expected, expected]);
  });

  test('a saved entry leads to the diary', async () => {
    await renderApp(KELP_BASS_FORM_URL);
    await pressControl('Save sighting');
    expect(screen).toHavePathname('/diary');
  });

  test('the next entry’s form hides the toast of the saved entry', async () => {
    await renderApp(KELP_BASS_FORM_URL);
    await pressControl('Save sighting');
    expect(screen.getByText('Sighting saved')).toBeOnTheScreen();

    await pressControl('Log');

    expect(screen.queryByText('Sighting saved')).toBeNull();
  });

  test('the next entry’s form keeps the Undo of a deleted entry', async () => {
    const server = createInMemoryServer();
    server.entries.putEntry(createStoredEntry());
    await renderApp('/diary', { server });
    await pressControl(/^Kelp bass/);
    await pressControl('Delete entry');

    await pressControl('Log');

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  test('a double tap makes one entry', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    const button = screen.getByRole('button', { name: 'Save sighting' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(0);

    expect(listEntries(phone)).toHaveLength(1);
  });

  test('an untouched time is the time of saving', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await advanceTime(60_000);
    await pressControl('Save sighting');
    expect(listEntries(phone)).toMatchObject([{ observedAt: new Date().toISOString() }]);
  });

  test('invalid fields show their messages and nothing is saved', async () => {
    const phone = await renderApp('/entries/new');
    await typeText('Distance', '12abc');

    await pressControl('Save sighting');

    expect(screen.getByText('Choose a species, or type its name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(listEntries(phone)).toEqual([]);
  });

  test('a corrected field loses its message', async () => {
    await renderApp(KELP_BASS_FORM_URL);
    await typeText('How many', '0');
    await pressControl('Save sighting');

    await pressControl('One more');

    expect(screen.queryByText('Enter 1 to 10,000')).not.toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the form', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await typeText('Note', 'By the kelp');
    phone.standIns.storage.failingWrites = true;

    await pressControl('Save sighting');

    expect(screen.getByText(/Couldn’t save on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('By the kelp');
  });

  test('a behaviour can be the user’s own words', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await pressControl(/^Behaviour/);
    await typeText('In your own words', 'Spawning ');
    await pressControl('Done');

    await pressControl('Save sighting');

    expect(listEntries(phone)).toMatchObject([{ behaviour: 'Spawning' }]);
  });
});

describe('species search', () => {
  test('it works offline', async () => {
    const phone = await renderApp('/entries/new');
    act(() => phone.standIns.network.setConnected(false));

    await pressControl('Choose a species');
    await typeText('Search species', 'mahi mahi');
    await pressControl('Mahi-mahi');

    expect(screen.getByLabelText('Species: Mahi-mahi')).toBeOnTheScreen();
  });

  test('without the table it says so and takes free text', async () => {
    const phone = await renderApp('/entries/new', {
      arrange: ({ network }) => network.setConnected(false),
    });
    await pressControl('Choose a species');
    expect(screen.getByText('No species list yet')).toBeOnTheScreen();

    await typeText('Search species', 'Silver fish');
    await pressControl(/Use “Silver fish”/);
    await pressControl('Save sighting');

    expect(listEntries(phone)).toMatchObject([{ speciesId: null, speciesText: 'Silver fish' }]);
  });
});

describe('a catch in a no-take zone', () => {
  const zone = createZone();

  async function openCatchInZone() {
    const server = createInMemoryServer();
    server.zones.putZone(zone);
    const phone = await renderApp(KELP_BASS_FORM_URL, {
      server,
      arrange: ({ location }) => location.setPosition(POSITIONS.noTake),
    });
    await pressControl('Catch', 'radio');
    return phone;
  }

  test('is not saved before the warning is answered', async () => {
    const phone = await openCatchInZone();
    await pressControl('Save catch');

    expect(screen.getByText('This is a no-take zone')).toBeOnTheScreen();
    expect(listEntries(phone)).toEqual([]);
  });

  test('can still be saved, with its zone', async () => {
    const phone = await openCatchInZone();
    act(() => phone.standIns.network.setConnected(false));

    await pressControl('Save catch');
    await pressControl('Save anyway');

    expect(listEntries(phone)).toMatchObject([{ zoneId: zone.id }]);
  });

  test('is saved without a zone when the zones cannot be read', async () => {
    const phone = await openCatchInZone();
    act(() => phone.standIns.network.setConnected(false));
    phone.standIns.storage.failingReads = /zones/;
    await restartApp(phone, KELP_BASS_FORM_URL);
    await pressControl('Catch', 'radio');

    await pressControl('Save catch');

    expect(listEntries(phone)).toMatchObject([{ zoneId: null }]);
  });
});

describe('the draft', () => {
  test('keeps the time and position of its logging through a kill', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await typeText('Note', 'By the kelp');
    const observedAt = new Date().toISOString();

    phone.standIns.location.permission = 'denied';
    await restartApp(phone, '/entries/new', 3_600_000);
    await pressControl('Save sighting');

    expect(listEntries(phone)).toMatchObject([
      { note: 'By the kelp', observedAt, lat: POSITIONS.openWater.lat },
    ]);
  });

  test('is gone after saving', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await typeText('Note', 'By the kelp');
    await pressControl('Save sighting');

    await restartApp(phone, '/entries/new');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('is gone after discarding', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await typeText('Note', 'By the kelp');
    await pressControl('Close');
    await pressControl('Discard');

    await restartApp(phone, '/entries/new');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('is cleared by Start over', async () => {
    const phone = await renderApp(KELP_BASS_FORM_URL);
    await typeText('Note', 'By the kelp');
    await restartApp(phone, '/entries/new');

    await pressControl('Start over');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});
