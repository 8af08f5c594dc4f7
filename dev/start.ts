/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import {
  checkServerPackages,
  loadEnvironmentFile,
  PREVIEW_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment';
import { TEST_LOGINS } from './testLogins';

const PORTS = { api: 8000, metro: 8081, preview: 8082 };

async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch {
    console.error(`Port ${port} is in use: stop the program that listens on it.`);
    process.exit(1);
  }
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? '127.0.0.1';
}

function prepareDatabase(): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  checkServerPackages();
  for (const port of Object.values(PORTS)) await checkPortIsFree(port);
  prepareDatabase();

  const networkAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findNetworkAddress();
  const phoneApiUrl = process.env.API_URL || `http://${networkAddress}:${PORTS.api}`;
  const expoEnvironment = { EXPO_OFFLINE: '1', BROWSER: 'none' };

  console.log(`
  Preview      http://localhost:${PORTS.preview}
  API          http://localhost:${PORTS.api}
  Phone        open http://${networkAddress}:${PORTS.metro} in a development build; it calls ${phoneApiUrl}
  Test logins  ${Object.values(TEST_LOGINS).join(', ')}

  Sign-in codes appear below and in the preview's mailbox. Ctrl-C stops everything.
`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${PYTHON_PATH}" -m dev.api`,
        cwd: SERVER_DIRECTORY,
        env: { API_HOST: process.env.API_HOST || '0.0.0.0', API_PORT: PORTS.api },
      },
      { name: 'worker', command: `"${PYTHON_PATH}" -m dev.worker`, cwd: SERVER_DIRECTORY },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${PORTS.metro}`,
        cwd: ROOT_DIRECTORY,
        env: {
          ...expoEnvironment,
          API_URL: phoneApiUrl,
          REACT_NATIVE_PACKAGER_HOSTNAME: networkAddress,
        },
      },
      {
        name: 'preview',
        command: `expo start --port ${PORTS.preview}`,
        cwd: PREVIEW_DIRECTORY,
        env: expoEnvironment,
      },
    ],
    { prefix: 'name', prefixColors: ['auto'], killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => (process.exitCode = 1));
}

void startDevelopment();
