import type { NotificationPermission } from '@/lib/permissions';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows a local notification now. A tap on it reports `zoneId` to `subscribeToTaps`. */
  schedule(title: string, body: string, zoneId: string): Promise<void>;
  /** Also reports, once, the tap that cold-started the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (zoneId: string) => void): () => void;
}
