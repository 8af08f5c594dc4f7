import type { Coordinates, PositionFix } from '@/lib/coordinates';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { handleBackgroundFixes } from './alertChecks';

const reserve = createZone();

function createFix({ lat, lng }: Coordinates, overrides: Partial<PositionFix> = {}): PositionFix {
  return { lat, lng, accuracyM: 8, timestamp: Date.now(), ...overrides };
}

function waitForPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The app is open and watches a position outside the reserve. */
async function createOpenPhone(): Promise<TestPhone> {
  const server = createInMemoryServer();
  server.zones.putZone(reserve);
  const phone = await createTestPhone({ server });
  phone.services.position.startWatching();
  await waitForPromises();
  return phone;
}

/** Only storage is left, and there is no network. */
async function createKilledPhone(): Promise<TestPhone> {
  const phone = await createOpenPhone();
  await phone.services.stop();
  phone.standIns.network.setConnected(false);
  return phone;
}

describe('from a cold start', () => {
  test('a fix inside a zone notifies with its name and main rule', async () => {
    const { standIns } = await createKilledPhone();
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.notifier.notifications).toEqual([
      {
        title: 'You’ve entered Scorpion Marine Reserve',
        body: 'No-take · No take.',
        zoneId: reserve.id,
      },
    ]);
  });

  test('every fix of a late batch is checked', async () => {
    const { standIns } = await createKilledPhone();
    const fixes = [POSITIONS.openWater, POSITIONS.noTake, POSITIONS.openWater].map(
      (position, index) => createFix(position, { timestamp: Date.now() - (30 - index) * 60_000 }),
    );
    await handleBackgroundFixes(standIns, fixes);
    expect(standIns.notifier.notifications).toMatchObject([
      { title: 'You passed through Scorpion Marine Reserve' },
    ]);
  });

  test('the cooldown holds from one start to the next', async () => {
    const { standIns } = await createKilledPhone();
    for (const position of [POSITIONS.noTake, POSITIONS.openWater, POSITIONS.noTake]) {
      await handleBackgroundFixes(standIns, [createFix(position)]);
    }
    expect(standIns.notifier.notifications).toHaveLength(1);
  });

  test('a very inaccurate fix gives no alert', async () => {
    const { standIns } = await createKilledPhone();
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake, { accuracyM: 3000 })]);
    expect(standIns.notifier.notifications).toEqual([]);
  });

  test('no position is stored', async () => {
    const { standIns } = await createKilledPhone();
    await handleBackgroundFixes(standIns, [createFix({ lat: 34.081234, lng: -119.571234 })]);
    expect([...standIns.storage.values.values()].join()).not.toMatch(/34\.08123|119\.57123/);
  });

  test('the task stops itself when nobody is signed in', async () => {
    const { standIns } = await createTestPhone({ isSignedIn: false });
    standIns.location.isUpdatingInBackground = true;
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.location.isUpdatingInBackground).toBe(false);
  });
});

describe('with the app open', () => {
  test('a fix that both sides see alerts once', async () => {
    const { standIns } = await createOpenPhone();
    standIns.location.setPosition(POSITIONS.noTake);
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.notifier.notifications).toHaveLength(1);
  });

  test('an alert that the background task raises is shown in the app', async () => {
    const { standIns, account } = await createOpenPhone();
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(account.zoneAlerts.store.getState().alerts).toMatchObject([
      { zone: { id: reserve.id } },
    ]);
  });

  test('an old last known position gives no alert', async () => {
    const { standIns } = await createOpenPhone();
    standIns.location.setPosition({ ...POSITIONS.noTake, timestamp: Date.now() - 3_600_000 });
    await waitForPromises();
    expect(standIns.notifier.notifications).toEqual([]);
  });

  test('entering a zone sends no request', async () => {
    const { standIns, server } = await createOpenPhone();
    const requestCount = server.listRequests().length;
    standIns.location.setPosition(POSITIONS.noTake);
    await waitForPromises();
    expect(server.listRequests()).toHaveLength(requestCount);
  });

  test('with alerts off, neither side alerts', async () => {
    const { standIns, account } = await createOpenPhone();
    await account.profile.updateProfile({ alertsOn: false });
    standIns.location.setPosition(POSITIONS.noTake);
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.notifier.notifications).toEqual([]);
  });

  test('signing out wipes the alert state', async () => {
    const { standIns, services } = await createOpenPhone();
    const listAlertKeys = () =>
      [...standIns.storage.values.keys()].filter((key) => key.endsWith('zoneAlerts'));
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(listAlertKeys()).toHaveLength(1);

    await services.session.signOut();
    expect(listAlertKeys()).toEqual([]);
  });
});

describe('with failing storage', () => {
  test('full storage still alerts, and only once', async () => {
    const { standIns } = await createKilledPhone();
    standIns.storage.failingWrites = true;
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.notifier.notifications).toHaveLength(1);
  });

  test('a damaged alert state still alerts', async () => {
    const { standIns, account } = await createKilledPhone();
    await standIns.storage.setItem(`accounts/${account.id}/zoneAlerts`, '{');
    await handleBackgroundFixes(standIns, [createFix(POSITIONS.noTake)]);
    expect(standIns.notifier.notifications).toHaveLength(1);
  });
});

describe('background updates', () => {
  test('start with "always" location and alerts on', async () => {
    const { standIns } = await createOpenPhone();
    expect(standIns.location.isUpdatingInBackground).toBe(true);
  });

  test('stop when alerts are turned off', async () => {
    const { standIns, account } = await createOpenPhone();
    await account.profile.updateProfile({ alertsOn: false });
    await waitForPromises();
    expect(standIns.location.isUpdatingInBackground).toBe(false);
  });

  test('stop at sign-out', async () => {
    const { standIns, services } = await createOpenPhone();
    await services.session.signOut();
    expect(standIns.location.isUpdatingInBackground).toBe(false);
  });

  test('stop when "always" is withdrawn in Settings', async () => {
    const { standIns } = await createOpenPhone();
    standIns.system.setForeground(false);
    standIns.location.permission = 'foreground';
    standIns.system.setForeground(true);
    await waitForPromises();
    expect(standIns.location.isUpdatingInBackground).toBe(false);
  });
});
