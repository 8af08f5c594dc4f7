import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

const DEVELOPMENT_API_PORT = 8000;

/** What app.config.ts puts in `extra`. */
const extraSchema = z.object({
  apiUrl: z.string().optional(),
  hasGoogleMapsKey: z.record(z.string(), z.boolean()),
});

function readExtra(): z.infer<typeof extraSchema> {
  return extraSchema.parse(Constants.expoConfig?.extra);
}

export function getApiUrl(): string {
  const { apiUrl } = readExtra();
  if (apiUrl) return apiUrl;
  // Set only while Metro serves the bundle, so never in a release build.
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('API_URL was not set when this build was made');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}

export function hasGoogleMapsKey(): boolean {
  return readExtra().hasGoogleMapsKey[Platform.OS] === true;
}
