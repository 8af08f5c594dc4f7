import Constants from 'expo-constants';

import { getApiUrl, hasGoogleMapsKey } from './buildSettings';

jest.mock('expo-constants', () => ({}));

function setConfig({ hostUri, ...extra }) {
  Constants.expoConfig = { hostUri, extra: { hasGoogleMapsKey: {}, ...extra } };
}

test('the configured API address takes precedence over the Metro host', () => {
  setConfig({ apiUrl: 'https://api.example', hostUri: '192.0.2.1:8081' });
  expect(getApiUrl()).toBe('https://api.example');
});

test('a development build falls back to port 8000 of the Metro host', () => {
  setConfig({ hostUri: '192.0.2.1:8081' });
  expect(getApiUrl()).toBe('http://192.0.2.1:8000');
});

test('a build with neither address names the missing setting', () => {
  setConfig({});
  expect(getApiUrl).toThrow('API_URL');
});

test("the other platform's Google key does not count", () => {
  setConfig({ hasGoogleMapsKey: { android: true, ios: false } });
  expect(hasGoogleMapsKey()).toBe(false);
});
