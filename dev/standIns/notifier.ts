import type { NotificationPermission } from '@/lib/permissions';
import type { Notifier } from '@/services/device/notifier';

import { createListeners } from './listeners';

export interface LoggedNotification {
  title: string;
  body: string;
  zoneId: string;
}

export interface NotifierStandIn extends Notifier {
  permission: NotificationPermission;
  permissionAnswer: Exclude<NotificationPermission, 'undetermined'>;
  /** What the user saw, oldest first. Without permission the system shows nothing. */
  readonly notifications: LoggedNotification[];
  /** With no subscriber yet, the tap is the one that cold-starts the app. */
  tapNotification(zoneId: string): void;
}

export function createNotifierStandIn(): NotifierStandIn {
  const tapListeners = createListeners<string>();
  let coldStartZoneId: string | null = null;

  const notifier: NotifierStandIn = {
    permission: 'undetermined',
    permissionAnswer: 'granted',
    notifications: [],
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    async schedule(title, body, zoneId) {
      if (notifier.permission === 'granted') notifier.notifications.push({ title, body, zoneId });
    },
    subscribeToTaps(listener) {
      if (coldStartZoneId !== null) listener(coldStartZoneId);
      coldStartZoneId = null;
      return tapListeners.add(listener);
    },
    tapNotification(zoneId) {
      if (tapListeners.getCount() === 0) coldStartZoneId = zoneId;
      tapListeners.emit(zoneId);
    },
  };
  return notifier;
}
