/** Runs the server's Python with the given arguments and the variables of .env. */
import { spawnSync } from 'node:child_process';

import {
  checkServerPackages,
  loadEnvironmentFile,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './environment';

loadEnvironmentFile();
checkServerPackages();
const { status } = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
