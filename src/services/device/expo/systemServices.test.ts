import * as Haptics from 'expo-haptics';
import { AppState, Linking, Platform } from 'react-native';

import { systemServices } from './systemServices';

jest.mock('expo-haptics');

test('the inactive state of iOS is not a move to the background', () => {
  const listener = jest.fn();
  systemServices.subscribeToAppState(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) emitState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("Android opens the phone's location switch, not the app's page", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await systemServices.openLocationSettings();
  platform.restore();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test('a warning haptic uses the warning feedback', () => {
  Haptics.notificationAsync.mockResolvedValue();
  systemServices.playHaptic('warning');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('warning');
});
