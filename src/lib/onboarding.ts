import { z } from 'zod';

import type { Profile } from './profile';

const PERMISSION_STEPS = ['location', 'backgroundLocation', 'notifications'] as const;

/** Permissions belong to the phone, so their answers outlive a sign-out. */
export const answeredPermissionStepsSchema = z.array(z.enum(PERMISSION_STEPS));

export type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = 'profile' | PermissionStep | 'science';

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
