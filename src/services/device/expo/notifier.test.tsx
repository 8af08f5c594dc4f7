import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const tap = {
  notification: { request: { identifier: 'first', content: { data: { zoneId: 'reserve' } } } },
};

beforeEach(() => jest.resetAllMocks());

test('notifications show in the foreground', async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the Android channel exists when permission is requested', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted:
      Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await createNotifier().requestPermission()).toBe('granted');
});

test('a permission that can still be requested is undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await createNotifier().getPermission()).toBe('undetermined');
});

test('a notification carries its zone and uses the channel', async () => {
  await createNotifier().schedule('Title', 'Body', 'reserve');
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Title', body: 'Body', data: { zoneId: 'reserve' } },
    trigger: { channelId: 'zone-alerts' },
  });
});

test('the tap that cold-started the app is reported once', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tap);
  createNotifier().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tap);
  expect(listener.mock.calls).toEqual([['reserve']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
