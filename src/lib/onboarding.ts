import { z } from 'zod';

import {
  isLocationGranted,
  type LocationPermission,
  type NotificationPermission,
} from './permissions';
import type { Profile } from './profile';

export const PERMISSION_STEPS = ['location', 'backgroundLocation', 'notifications'] as const;
export const ONBOARDING_STEPS = ['profile', ...PERMISSION_STEPS, 'science'] as const;

/** The stores require this statement before every prompt for background location. */
export const BACKGROUND_LOCATION_DISCLOSURE =
  'Shoalbook uses your location to alert you when you enter a protected area, even when the app is closed or not in use.';

/** Permissions belong to the phone, so their answers outlive a sign-out. */
export const answeredPermissionStepsSchema = z.array(z.enum(PERMISSION_STEPS));

export type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface Permissions {
  location: LocationPermission;
  notifications: NotificationPermission;
}

/** The steps that the system has answered, or that cannot help while there is no location. */
export function listSkippedSteps({ location, notifications }: Permissions): PermissionStep[] {
  const isNeededByStep = {
    location: location === 'undetermined',
    backgroundLocation: location === 'foreground',
    // Zone alerts are the only notifications.
    notifications: isLocationGranted(location) && notifications === 'undetermined',
  };
  return PERMISSION_STEPS.filter((step) => !isNeededByStep[step]);
}

/** The first unanswered step, or `null` when onboarding is complete. */
export function getOnboardingStep(
  profile: Profile,
  answeredPermissionSteps: readonly PermissionStep[],
): OnboardingStep | null {
  if (!profile.displayName || !profile.termsAccepted) {
    return 'profile';
  }
  const permissionStep = PERMISSION_STEPS.find((step) => !answeredPermissionSteps.includes(step));
  return permissionStep ?? (profile.scienceSharingAnswered ? null : 'science');
}
