/** `foreground` is "while using"; `background` is "always". */
export type LocationPermission = 'undetermined' | 'denied' | 'foreground' | 'background';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export function isLocationGranted(permission: LocationPermission | null): boolean {
  return permission === 'foreground' || permission === 'background';
}
