import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createZone } from '../../dev/inMemoryServer/zones';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const ZONE = createZone({ rules: ['No take.', 'No anchoring.'] });

function createServer(...zones: (typeof ZONE)[]) {
  const server = createInMemoryServer({ role: 'admin' });
  zones.forEach(server.zones.putZone);
  return server;
}

async function renderEditor(zone = ZONE) {
  const phone = await renderApp(`/admin/zones/${zone.id}`, { server: createServer(zone) });
  await screen.findByLabelText('Name');
  return phone;
}

describe('the zone list', () => {
  test('flags a season that has ended', async () => {
    const zone = createZone({
      type: 'seasonal',
      seasonStart: '2020-01-01',
      seasonEnd: '2020-03-01',
    });
    await renderApp('/admin/zones', { server: createServer(zone) });

    expect(await screen.findByText('Season ended')).toBeOnTheScreen();
  });

  test('finds one zone among 1,000', async () => {
    const zones = Array.from({ length: 1000 }, (_, index) => createZone({ name: `Reef ${index}` }));
    await renderApp('/admin/zones', { server: createServer(...zones) });

    fireEvent.changeText(await screen.findByLabelText('Search zones'), 'reef 987');

    expect(await screen.findByText('Reef 987')).toBeOnTheScreen();
    expect(screen.queryByText('Reef 0')).toBeNull();
  });

  test('names a zone’s organisation for an admin of two', async () => {
    const organisations = [
      { id: 'other', name: 'Channel Trust' },
      { id: ZONE.orgId, name: 'Reef Watch' },
    ];
    const server = createInMemoryServer({ role: 'admin', organisations });
    server.zones.putZone(ZONE);

    await renderApp('/admin/zones', { server });

    expect(await screen.findByText('Reef Watch')).toBeOnTheScreen();
  });

  test('says what to do when it is empty', async () => {
    await renderApp('/admin/zones', { server: createServer() });

    expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
  });
});

describe('the zone editor', () => {
  test('a rule that is moved to the top is the main rule in the phone’s own cache', async () => {
    const { services } = await renderEditor();

    await pressButton('Move rule 2 up');
    await pressButton('Save zone');

    expect(services.zones.store.getState().zones).toMatchObject([
      { rules: ['No anchoring.', 'No take.'] },
    ]);
  });

  test('saves a yearly season', async () => {
    const { server, standIns } = await renderEditor(createZone({ type: 'seasonal' }));

    await pressButton('First day: Not set');
    act(() => standIns.datePicker.getProps().onConfirm(new Date(2027, 10, 1)));
    await pressButton('Last day: Not set');
    act(() => standIns.datePicker.getProps().onConfirm(new Date(2028, 1, 15)));
    fireEvent.press(screen.getByRole('switch', { name: 'Repeats every year' }));
    await pressButton('Save zone');

    expect(server.zones.listZones()).toMatchObject([
      { seasonStart: '2027-11-01', seasonEnd: '2028-02-15', isAnnual: true },
    ]);
  });

  test('saves a species limit', async () => {
    const { server } = await renderEditor();

    await pressButton('Add a species');
    fireEvent.changeText(await screen.findByLabelText('Search species'), 'kelp bass');
    await pressButton('Kelp bass');
    fireEvent.changeText(screen.getByLabelText('Minimum length of Kelp bass'), '35,6');
    await pressButton('Save zone');

    expect(server.zones.listZones()[0]?.speciesLimits).toEqual([
      { speciesId: 282054, minLengthCm: 35.6, bagLimit: null },
    ]);
  });

  test('a failed save is shown and keeps the input', async () => {
    const { server } = await renderEditor();
    server.setFault({ kind: 'unreachable' });

    fireEvent.changeText(screen.getByLabelText('Name'), 'Scorpion Point');
    await pressButton('Save zone');

    expect(await screen.findByText(/Can’t reach Shoalbook/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Scorpion Point');
  });

  test('asks before discarding changes', async () => {
    await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Main rule'), 'No nets.');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deleted zone leaves the phone’s own cache', async () => {
    const { services } = await renderEditor();

    await pressButton('Delete zone');
    await pressButton('Delete');

    expect(services.zones.store.getState().zones).toEqual([]);
  });
});
