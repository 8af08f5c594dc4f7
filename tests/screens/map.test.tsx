import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { ZoneRecord } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import type { StandIns } from '../../dev/standIns';
import { logEntry } from '../support/diary';
import { advanceTime, renderApp } from '../support/renderApp';

const reserve = createZone();

function renderWithZones(url: string, zones: ZoneRecord[], arrange?: (standIns: StandIns) => void) {
  const server = createInMemoryServer();
  zones.forEach(server.zones.putZone);
  return renderApp(url, { server, arrange });
}

function moveIntoReserve({ location }: StandIns): void {
  location.setPosition(POSITIONS.noTake);
}

function findBannerText(text: string) {
  return within(screen.getByTestId('zone-banner')).findByText(text);
}

describe('the banner', () => {
  test.each<[string, (standIns: StandIns) => void]>([
    ['Scorpion Marine Reserve', moveIntoReserve],
    ['No known zone here', ({ location }) => location.setPosition(POSITIONS.outsideZones)],
    ['Finding your position…', ({ location }) => location.setPosition(null)],
    ['Location is off', ({ location }) => (location.areServicesEnabled = false)],
    ['Zones not downloaded yet', ({ network }) => network.setConnected(false)],
    [
      'Position is approximate',
      ({ location }) => location.setPosition({ ...POSITIONS.noTake, accuracyM: 2000 }),
    ],
  ])('says "%s"', async (expectedText, arrange) => {
    await renderWithZones('/', [reserve], arrange);
    expect(await findBannerText(expectedText)).toBeOnTheScreen();
  });

  test('calls the position old when fixes stop arriving', async () => {
    await renderWithZones('/', [reserve]);
    await advanceTime(3 * 60_000);
    expect(await findBannerText('Position is old')).toBeOnTheScreen();
  });

  test('opens Settings when location was refused', async () => {
    const { standIns } = await renderWithZones('/', [], ({ location }) => {
      location.permission = 'denied';
    });
    fireEvent.press(await findBannerText('Location is off'));
    expect(standIns.system.settingsOpenCount).toBe(1);
  });

  test('opens the location switch when location services are off', async () => {
    const { standIns } = await renderWithZones('/', [], ({ location }) => {
      location.areServicesEnabled = false;
    });
    fireEvent.press(await findBannerText('Location is off'));
    expect(standIns.system.locationSettingsOpenCount).toBe(1);
  });

  test('is the only warning when location services are off', async () => {
    await renderWithZones('/', [], ({ location }) => {
      location.areServicesEnabled = false;
      location.startBackgroundUpdates = () => Promise.reject(new Error('Services are disabled'));
    });
    await findBannerText('Location is off');
    expect(screen.queryByText('Alerts work only while the app is open')).toBeNull();
  });

  test('shows a closure inside a restricted zone', async () => {
    const zones = [
      createZone({ type: 'restricted' }),
      createZone({ type: 'seasonal', name: 'Pelican closure' }),
    ];
    await renderWithZones('/', zones, moveIntoReserve);
    expect(await screen.findByText('Also in Pelican closure')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('gets only the zones in view', async () => {
    const { standIns } = await renderWithZones('/', [reserve, createZone({ bbox: [0, 0, 1, 1] })]);
    act(() => standIns.map.getProps().onBoundsChange?.([-120, 33.5, -119, 34.5]));
    await advanceTime(0);
    expect(standIns.map.getProps().zones).toMatchObject([{ id: reserve.id }]);
  });

  test('shows all zones when there is no position', async () => {
    const zones = [createZone({ bbox: [0, 0, 1, 1] }), createZone({ bbox: [9, 9, 10, 10] })];
    const { standIns } = await renderWithZones('/', zones, ({ location }) =>
      location.setPosition(null),
    );
    expect(standIns.map.getProps().initialBounds).toEqual([-1, -1, 11, 11]);
  });

  test('lists the entries at one spot, and opens the chosen one', async () => {
    const server = createInMemoryServer();
    const entries = [createStoredEntry({ count: 1 }), createStoredEntry({ count: 2 })];
    entries.forEach((entry) => server.entries.putEntry(entry));
    const { standIns } = await renderApp('/', { server });

    act(() => standIns.map.getProps().onMarkersPress?.(entries.map(({ id }) => id)));
    fireEvent.press(await screen.findByText('×2'));
    await advanceTime(0);

    expect(screen).toHavePathname(`/entries/${entries[1]?.id}`);
  });
});

describe('an alert', () => {
  test('is visible when notifications are refused', async () => {
    await renderWithZones('/', [reserve], (standIns) => {
      standIns.notifier.permission = 'denied';
      moveIntoReserve(standIns);
    });
    expect(await screen.findByText('You’ve entered Scorpion Marine Reserve')).toBeOnTheScreen();
  });

  test('that cold-starts the app opens Zone Detail', async () => {
    await renderWithZones('/', [reserve], ({ notifier }) => notifier.tapNotification(reserve.id));
    expect(await screen.findByText('Report in this zone')).toBeOnTheScreen();
  });

  test('that cannot run in the background is reported on the map', async () => {
    await renderWithZones('/', [], ({ location }) => {
      location.startBackgroundUpdates = () => Promise.reject(new Error('Refused by the system'));
    });
    expect(await screen.findByText('Alerts work only while the app is open')).toBeOnTheScreen();
  });
});

describe('Zone Detail', () => {
  test('lists the species limits', async () => {
    const zone = createZone({
      speciesLimits: [{ speciesId: SPECIES.kelpBass.id, minLengthCm: 35.6, bagLimit: 5 }],
    });
    await renderWithZones(`/zones/${zone.id}`, [zone]);
    expect(screen.getByText('At least 35.6 cm · Keep up to 5 a day')).toBeOnTheScreen();
  });

  test('says when a closure is not in force', async () => {
    const zone = createZone({
      type: 'seasonal',
      seasonStart: '2020-03-01',
      seasonEnd: '2020-04-30',
    });
    await renderWithZones(`/zones/${zone.id}`, [zone]);
    expect(screen.getByText('Not in force now')).toBeOnTheScreen();
  });

  test('lists the other zones at the tapped spot', async () => {
    const zone = createZone({ type: 'restricted', bbox: [0, 0, 10, 10] });
    const closure = createZone({ type: 'seasonal', name: 'Pelican closure', bbox: [0, 0, 1, 1] });
    const { standIns } = await renderWithZones('/', [zone, closure]);

    act(() => standIns.map.getProps().onZonePress?.(zone.id, { lat: 0.5, lng: 0.5 }));

    expect(await screen.findByText('Pelican closure')).toBeOnTheScreen();
  });

  test('goes back from another zone to the first', async () => {
    await renderWithZones(`/zones/${reserve.id}`, [reserve, createZone({ name: 'Sanctuary' })]);
    fireEvent.press(await screen.findByText('Sanctuary'));
    await advanceTime(0);

    fireEvent.press(screen.getByLabelText('Back'));
    await advanceTime(0);

    expect(screen).toHavePathname(`/zones/${reserve.id}`);
  });

  test('opens once after a double tap', async () => {
    await renderWithZones('/', [reserve], moveIntoReserve);
    const banner = await findBannerText(reserve.name);
    fireEvent.press(banner);
    fireEvent.press(banner);
    await advanceTime(0);

    fireEvent.press(screen.getByLabelText('Back'));
    await advanceTime(0);

    expect(screen).toHavePathname('/');
  });

  test('hands its zone to the report form', async () => {
    await renderWithZones(`/zones/${reserve.id}`, [reserve]);
    fireEvent.press(screen.getByText('Report in this zone'));
    await advanceTime(0);
    expect(screen).toHavePathname('/reports/new');
    expect(screen).toHaveSearchParams(expect.objectContaining({ zoneId: reserve.id }));
  });

  test('says when the zone is unknown', async () => {
    await renderWithZones('/zones/removed', []);
    expect(screen.getByText('Zone not found')).toBeOnTheScreen();
  });
});

test('a change of sync state does not give the map new markers', async () => {
  const phone = await renderApp('/');
  act(() => phone.standIns.network.setConnected(false));
  await act(() => logEntry(phone));
  const { markers } = phone.standIns.map.getProps();

  act(() => phone.standIns.network.setConnected(true));
  await advanceTime(0);

  expect(phone.account.diary.listEntries()).toMatchObject([{ delivery: null }]);
  expect(phone.standIns.map.getProps().markers).toBe(markers);
});
