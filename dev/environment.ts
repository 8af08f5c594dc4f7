import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'preview');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

/** Exits with one line when the server's packages are not installed. */
export function checkServerPackages(): void {
  if (existsSync(PYTHON_PATH)) return;
  console.error("The server's packages are missing: run `poetry -C server install`.");
  process.exit(1);
}

/** Reads the optional .env file. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
