import { range } from 'd3-array';
import { millisecondsInHour } from 'date-fns/constants';

import type { ZoneRecord } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import assignment from '../../test-cases/zone-assignment.json';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { createZones } from './zones';

afterEach(() => jest.useRealTimers());

function createPhoneWithZones(zones: ZoneRecord[]): Promise<TestPhone> {
  const server = createInMemoryServer();
  zones.forEach(server.zones.putZone);
  return createTestPhone({ server });
}

function refreshZones({ services, account }: TestPhone): Promise<void> {
  return services.zones.refresh(account.client);
}

/** Reads storage as a new process without a network would. */
async function loadStoredZones({ standIns }: TestPhone) {
  const zones = createZones(standIns.storage);
  await zones.load();
  return zones;
}

async function findStoredNames(phone: TestPhone): Promise<string[]> {
  const zones = await (await loadStoredZones(phone)).findZonesAt(POSITIONS.noTake);
  return zones.map(({ name }) => name);
}

test.each(assignment.cases)('lookup: $name', async ({ lat, lng, coveringZoneIds }) => {
  const phone = await createPhoneWithZones(
    assignment.zones.map((zone) => createZone(zone as Partial<ZoneRecord>)),
  );
  const findIds = async () =>
    (await phone.services.zones.findZonesAt({ lat, lng })).map(({ id }) => id);

  // The second lookup takes the path through the latitude bands.
  expect([await findIds(), await findIds()]).toEqual([coveringZoneIds, coveringZoneIds]);
});

test('a zone of several megabytes is stored in values under 1 MB and survives a restart', async () => {
  const ring = range(0, 2 * Math.PI, 0.0001).map((angle) => [
    -119.57 + Math.cos(angle),
    34.08 + Math.sin(angle),
  ]);
  const geometry = { type: 'MultiPolygon' as const, coordinates: [[[...ring, ring[0]!]]] };
  const phone = await createPhoneWithZones([
    createZone({ name: 'Large', bbox: [-120.57, 33.08, -118.57, 35.08], geometry }),
  ]);

  const sizes = [...phone.standIns.storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(JSON.stringify(geometry).length).toBeGreaterThan(2_200_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(await findStoredNames(phone)).toEqual(['Large']);
});

test('a lookup reads only the zones whose box holds the point', async () => {
  const nearZone = createZone();
  const phone = await createPhoneWithZones([nearZone, createZone({ bbox: [0, 0, 1, 1] })]);
  const zones = await loadStoredZones(phone);
  const getItem = jest.spyOn(phone.standIns.storage, 'getItem');

  await zones.findZonesAt(POSITIONS.noTake);

  expect(getItem.mock.calls).toEqual([[expect.stringContaining(nearZone.id)]]);
});

test('a refresh applies changes and deletions', async () => {
  const [renamedZone, deletedZone] = [createZone(), createZone()];
  const phone = await createPhoneWithZones([renamedZone, deletedZone]);
  phone.server.zones.putZone({ ...renamedZone, name: 'Renamed' });
  phone.server.zones.deleteZone(deletedZone.id);

  await refreshZones(phone);

  expect(await findStoredNames(phone)).toEqual(['Renamed']);
});

test.each([/boxList/, /zoneList/, /zoneManifest/])(
  'a refresh that is killed at %s leaves the old cache',
  async (keyPattern) => {
    const zone = createZone({ name: 'Old' });
    const phone = await createPhoneWithZones([zone]);
    phone.server.zones.putZone({ ...zone, name: 'New' });
    phone.standIns.storage.failingWrites = keyPattern;

    await expect(refreshZones(phone)).rejects.toThrow('Writing storage key');

    expect(await findStoredNames(phone)).toEqual(['Old']);
  },
);

test('a deleted zone leaves storage with the following refresh', async () => {
  const zone = createZone();
  const phone = await createPhoneWithZones([zone]);
  phone.server.zones.deleteZone(zone.id);

  await refreshZones(phone);
  await refreshZones(phone);

  expect([...phone.standIns.storage.values.values()].join()).not.toContain(zone.id);
});

test('a damaged cache is downloaded again', async () => {
  const zone = createZone({ name: 'Restored' });
  const phone = await createPhoneWithZones([zone]);
  const { storage } = phone.standIns;
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.includes(zone.id)));

  await phone.services.zones.findZonesAt(POSITIONS.noTake);
  await phone.account.syncEverything();

  expect(await findStoredNames(phone)).toEqual(['Restored']);
});

test.each([
  [23, 1],
  [25, 2],
])('after %i hours the zones have been fetched %i times', async (hours, expectedCount) => {
  jest.useFakeTimers();
  const phone = await createPhoneWithZones([createZone()]);

  await jest.advanceTimersByTimeAsync(hours * millisecondsInHour);
  await phone.account.syncEverything();

  expect(phone.server.listRequests('GET /zones')).toHaveLength(expectedCount);
});
