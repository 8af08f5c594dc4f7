// Lets this file import TypeScript, as Expo's documentation advises.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './src/theme/colors';

const APPLICATION_ID = 'org.shoalbook.app';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined;
  const isRelease =
    process.env.EAS_BUILD === 'true' && process.env.EAS_BUILD_PROFILE !== 'development';
  // Release builds refuse cleartext HTTP, so every request would fail.
  if (isRelease && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`API_URL must be an https:// URL in a release build, got "${apiUrl ?? ''}"`);
  }
  return apiUrl;
}

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: 'Shoalbook',
  slug: 'shoalbook',
  scheme: 'shoalbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  primaryColor: colors.primary,
  backgroundColor: colors.background,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy the diary and any queued anonymous reports.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: colors.primary,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    './plugins/withoutUnusedIosCapabilities.ts',
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 512 }],
    ['expo-router', { root: './src/app' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 128,
        backgroundColor: colors.headerBase,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shoalbook uses your position to place your entries and show the zone you are in.',
        locationAlwaysAndWhenInUsePermission:
          'Shoalbook checks your position in the background to warn you when you enter a protected zone. These checks stay on your phone.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Shoalbook uses the camera for photos of what you see, catch or report.',
        photosPermission:
          'Shoalbook adds the photos you choose to your entries, posts and reports.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: colors.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl: readApiUrl(),
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default config;
