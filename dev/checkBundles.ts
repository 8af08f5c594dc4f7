/** Exports the Android and iOS bundles, and fails when either holds a development module. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|e2e|benchmarks)\/|^\/src\/.*\.test\.tsx?$/;

/** Returns paths from the project's root, such as "/src/createRoot.tsx". */
function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const modules = listBundledModules(platform);
  if (!modules.includes('/src/createRoot.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/createRoot.tsx`);
  }
  const developmentModules = modules.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from a development directory`);
}

// The Hermes compiler has no binary for Arm Linux, and the check needs no bytecode.
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps', '--no-bytecode'], {
  cwd: ROOT_DIRECTORY,
  env: { API_URL: 'https://api.shoalbook.test', ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
