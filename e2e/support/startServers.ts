import { expect } from '@playwright/test';
import { context as createEsbuildContext } from 'esbuild';
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  checkServerPackages,
  loadEnvironmentFile,
  PREVIEW_DIRECTORY,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from '../../dev/environment';
import { signInTestLogins } from './accounts';

type Cleanup = () => Promise<unknown>;

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 60_000;
const DATABASE_URL_SCRIPT = `
import sys
from dev.databases import get_development_url, replace_database_name
print(replace_database_name(get_development_url(), sys.argv[1]))`;
const DROP_DATABASE_SCRIPT = `
from dev.databases import drop_database, get_development_url
drop_database(get_development_url())`;

const runCommand = promisify(execFile);

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function startPreview(directory: string, cleanups: Cleanup[]): Promise<string> {
  await runCommand('npx', ['expo', 'export', '--platform', 'web', '--output-dir', directory], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const fileServer = await createEsbuildContext({});
  cleanups.push(() => fileServer.dispose());
  const { port } = await fileServer.serve({
    host: HOST,
    port: await findFreePort(),
    servedir: directory,
    fallback: path.join(directory, 'index.html'),
  });
  return `http://${HOST}:${port}`;
}

async function startApi(mediaDirectory: string, cleanups: Cleanup[]): Promise<string> {
  const databaseName = `shoalbook_e2e_${randomUUID().replaceAll('-', '')}`;
  const { stdout } = await runCommand(PYTHON_PATH, ['-c', DATABASE_URL_SCRIPT, databaseName], {
    cwd: SERVER_DIRECTORY,
  });
  const port = await findFreePort();
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: stdout.trim(),
      REDIS_URL: '',
      MEDIA_DIRECTORY: mediaDirectory,
      API_HOST: HOST,
      API_PORT: String(port),
      SWEEP_INTERVAL_SECONDS: '2',
    },
  };

  cleanups.push(() => runCommand(PYTHON_PATH, ['-c', DROP_DATABASE_SCRIPT], options));
  await runCommand(PYTHON_PATH, ['-m', 'dev.prepare'], options);
  for (const moduleName of ['dev.api', 'dev.worker']) {
    const child = spawn(PYTHON_PATH, ['-m', moduleName], {
      ...options,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exit = once(child, 'exit');
    cleanups.push(() => (child.kill(), exit));
  }

  const apiUrl = `http://${HOST}:${port}`;
  await expect(async () => expect((await fetch(`${apiUrl}/health`)).ok).toBe(true)).toPass({
    timeout: START_TIMEOUT_MS,
  });
  return apiUrl;
}

/** Playwright's global setup: starts whichever of PREVIEW_URL and API_URL is not set. */
export default async function startServers(): Promise<() => Promise<void>> {
  // Read first: an API_URL in .env is the phone's address of the development API.
  const { API_URL, PREVIEW_URL } = process.env;
  loadEnvironmentFile();
  checkServerPackages();
  const directory = await mkdtemp(path.join(tmpdir(), 'shoalbook-e2e-'));
  const cleanups: Cleanup[] = [() => rm(directory, { recursive: true })];

  async function stopServers(): Promise<void> {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  try {
    process.env.API_URL = API_URL ?? (await startApi(path.join(directory, 'media'), cleanups));
    await signInTestLogins(process.env.API_URL);
    process.env.PREVIEW_URL =
      PREVIEW_URL ?? (await startPreview(path.join(directory, 'preview'), cleanups));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
