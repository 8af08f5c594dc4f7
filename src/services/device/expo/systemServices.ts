import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { AppState, Linking, Platform } from 'react-native';

import type { SystemServices } from '../system';

const HAPTICS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  selection: () => Haptics.selectionAsync(),
};

export const systemServices: SystemServices = {
  createId: () => randomUUID(),

  subscribeToAppState(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a permission prompt or the app switcher, while still visible.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),

  async copyText(text) {
    await setStringAsync(text);
  },

  playHaptic(kind) {
    // A phone without a vibrator must not fail the action that the haptic accompanies.
    HAPTICS[kind]().catch(() => undefined);
  },
};
