import type { Permissions, PermissionStep } from './onboarding';
import type { Profile, ProfileChanges } from './profile';

export const ROLE_LABELS: Record<Profile['role'], string> = {
  member: 'Member',
  project_member: 'Project member',
  admin: 'Admin',
};

const FIELD_LABELS: Record<keyof ProfileChanges, string> = {
  displayName: 'Name',
  community: 'Home community',
  alertsOn: 'Zone alerts',
  scienceSharingEnabled: 'Sharing with science',
  termsAccepted: 'Terms',
};

export function describeProfileChanges(changes: ProfileChanges): string {
  return Object.entries(FIELD_LABELS)
    .flatMap(([field, label]) => (field in changes ? label : []))
    .join(' · ');
}

interface AlertLimitation {
  message: string;
  actionLabel: string;
  /** What to ask the system for; `null` when only Settings can grant it. */
  request: PermissionStep | null;
}

/** The most serious reason why zone alerts cannot work fully, or `null`. */
export function findAlertLimitation({
  location,
  notifications,
}: Permissions): AlertLimitation | null {
  if (location === 'undetermined' || location === 'denied') {
    return {
      message: 'Alerts need your location.',
      actionLabel: location === 'undetermined' ? 'Set up location' : 'Open Settings',
      request: location === 'undetermined' ? 'location' : null,
    };
  }
  if (notifications !== 'granted') {
    return {
      message: 'Notifications are off, so alerts show only while the app is open.',
      actionLabel: notifications === 'undetermined' ? 'Set up notifications' : 'Open Settings',
      request: notifications === 'undetermined' ? 'notifications' : null,
    };
  }
  if (location === 'foreground') {
    return {
      message: 'Alerts show only while the app is open.',
      actionLabel: 'Get alerts all the time',
      request: 'backgroundLocation',
    };
  }
  return null;
}
