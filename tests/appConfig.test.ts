import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const RELEASE_ENVIRONMENT = {
  EAS_BUILD: 'true',
  EAS_BUILD_PROFILE: 'production',
  API_URL: 'https://api.example/',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: '',
};

function introspectConfig(overrides) {
  const env = { ...process.env, EXPO_OFFLINE: '1', ...RELEASE_ENVIRONMENT, ...overrides };
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync('npx', command, { env, stdio: 'pipe', encoding: 'utf8' }));
}

/** Gradle merges these into the app's manifest, which introspection does not show. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const config = introspectConfig();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('names the app and fixes its orientation and appearance', () => {
  expect(config).toMatchObject({
    name: 'Shoalbook',
    scheme: 'shoalbook',
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    ios: { bundleIdentifier: 'org.shoalbook.app' },
    android: { package: 'org.shoalbook.app' },
  });
});

test('every icon and the splash image exist', () => {
  const paths = new Set(JSON.stringify(config).match(/\.\/assets\/images\/[\w-]+\.png/g));
  expect([...paths].filter(existsSync)).toHaveLength(5);
});

test('takes the API address and the map keys from the environment', () => {
  expect(config.extra).toMatchObject({
    apiUrl: 'https://api.example',
    hasGoogleMapsKey: { android: true, ios: false },
  });
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test.each(['', 'http://api.example'])('a release build refuses API_URL "%s"', (apiUrl) => {
  expect(() => introspectConfig({ API_URL: apiUrl })).toThrow('API_URL must be an https:// URL');
});

test('raises the Android storage limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('turns Android backups off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('ships only the Android permissions in use', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('ships only the iOS permission texts in use, each in its own words', () => {
  const ownText = expect.stringMatching(/^Shoalbook /);
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
    NSLocationWhenInUseUsageDescription: ownText,
    NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
    // expo-dev-launcher's build phase strips this one from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('location is the only iOS background mode, and there is no push entitlement', () => {
  expect([ios.infoPlist.UIBackgroundModes, ios.entitlements]).toEqual([['location'], {}]);
});
