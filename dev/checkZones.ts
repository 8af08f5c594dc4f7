/**
 * Imports a directory of zone files through the server, then checks every probe in the app's
 * lookup, after a restart on storage with Android's limits.
 */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Coordinates } from '@/lib/coordinates';
import { createApiClient } from '@/services/api/client';
import type { ZoneRecord } from '@/services/api/generated';
import { createZones, type Zones } from '@/stores/zones';

import {
  checkServerPackages,
  loadEnvironmentFile,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './environment';
import { createInMemoryServer } from './inMemoryServer';
import { FIXED_TOKEN } from './inMemoryServer/auth';
import { createStorageStandIn } from './standIns/storage';

const MAX_VALUE_BYTES = 1_000_000;

interface Probe extends Coordinates {
  file: string;
  expectedZoneIds: string[];
  /** A probe speaks only for its own file, whose zones other files overlap. */
  fileZoneIds: string[];
}

interface ServedZones {
  zones: ZoneRecord[];
  probes: Probe[];
}

function importZoneFiles(directory: string): ServedZones {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'shoalbook-zones-'));
  const outputPath = path.join(temporaryDirectory, 'served-zones.json');
  try {
    const { status } = spawnSync(
      PYTHON_PATH,
      ['-m', 'dev.check_zone_files', path.resolve(directory), '--served-zones', outputPath],
      { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
    );
    if (status !== 0) throw new Error(`The server's check exited with status ${status}`);
    return JSON.parse(readFileSync(outputPath, 'utf8')) as ServedZones;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

async function downloadAndRestart(records: ZoneRecord[]): Promise<Zones> {
  const server = createInMemoryServer();
  records.forEach(server.zones.putZone);
  const storage = createStorageStandIn();
  await createZones(storage).refresh(
    createApiClient({
      apiUrl: 'https://api.shoalbook.test',
      httpAdapter: server.httpAdapter,
      getToken: async () => FIXED_TOKEN,
      onSettled: () => undefined,
    }),
  );
  const largestBytes = Math.max(
    ...[...storage.values.values()].map((value) => Buffer.byteLength(value)),
  );
  if (largestBytes > MAX_VALUE_BYTES) {
    throw new Error(`A stored value has ${largestBytes} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }

  const zones = createZones(storage);
  await zones.load();
  const zoneCount = zones.store.getState().zones.length;
  if (zoneCount !== records.length) {
    throw new Error(`${zoneCount} of ${records.length} zones survived the restart`);
  }
  console.log(
    `App: ${zoneCount} zones in ${storage.values.size} values, the largest of ${largestBytes} bytes`,
  );
  return zones;
}

async function checkProbes(zones: Zones, probes: Probe[]): Promise<void> {
  let failureCount = 0;
  for (const { file, lat, lng, expectedZoneIds, fileZoneIds } of probes) {
    const foundIds = (await zones.findZonesAt({ lat, lng }))
      .map(({ id }) => id)
      .filter((id) => fileZoneIds.includes(id))
      .sort();
    const expectedIds = [...new Set(expectedZoneIds)].sort();
    if (foundIds.join() !== expectedIds.join()) {
      failureCount += 1;
      console.error(`${file}: ${lat}, ${lng} is in [${foundIds}], expected [${expectedIds}]`);
    }
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${probes.length} probes disagree`);
  console.log(`App: ${probes.length} probes agree`);
}

async function checkZoneDirectory(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: npm run check:zones -- DIRECTORY');
  loadEnvironmentFile();
  checkServerPackages();
  const { zones, probes } = importZoneFiles(directory);
  await checkProbes(await downloadAndRestart(zones), probes);
}

checkZoneDirectory(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
