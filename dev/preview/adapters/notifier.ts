import type { Notifier } from '@/services/device/notifier';

import { createNotifierStandIn } from '../../standIns/notifier';
import { observePreviewState, updatePreviewState, usePreviewState } from '../state';

const standIn = createNotifierStandIn();

observePreviewState(({ notificationPermission, notificationAnswer }) => {
  standIn.permission = notificationPermission;
  standIn.permissionAnswer = notificationAnswer;
});

export const { tapNotification } = standIn;

export const notifier: Notifier = {
  ...standIn,
  async requestPermission() {
    const notificationPermission = await standIn.requestPermission();
    updatePreviewState({ notificationPermission });
    return notificationPermission;
  },
  async schedule(title, body, zoneId) {
    await standIn.schedule(title, body, zoneId);
    const { notifications } = usePreviewState.getState();
    updatePreviewState({ notifications: [...notifications, ...standIn.notifications.splice(0)] });
  },
};
