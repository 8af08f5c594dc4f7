import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '../notifier';

const CHANNEL_ID = 'zone-alerts';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Zone alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Not `status`: Android 13 reports "denied" before the user has been asked.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    async schedule(title, body, zoneId) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { zoneId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      let lastIdentifier: string | undefined;

      function reportTap(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        // A cold start can deliver one tap both as the last response and as an event.
        if (!request || request.identifier === lastIdentifier) return;
        lastIdentifier = request.identifier;
        Notifications.clearLastNotificationResponse();
        const zoneId = request.content.data?.zoneId;
        if (typeof zoneId === 'string') listener(zoneId);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
