import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePermissions } from '@/hooks/profile/usePermissions';
import { useProfile } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import {
  getOnboardingStep,
  listSkippedSteps,
  PERMISSION_STEPS,
  type OnboardingStep,
  type PermissionStep,
} from '@/lib/onboarding';

interface Onboarding {
  /** `null` while the permissions are being read, and while the last answer is being stored. */
  step: OnboardingStep | null;
  answerPermissionStep(step: PermissionStep, isAccepted: boolean): Promise<void>;
}

export function useOnboarding(): Onboarding {
  const { answeredPermissionSteps, toasts } = useServices();
  const profile = useProfile();
  const answeredSteps = useStore(answeredPermissionSteps.store);
  const { permissions, requestPermission } = usePermissions();
  const step =
    permissions && getOnboardingStep(profile, [...answeredSteps, ...listSkippedSteps(permissions)]);
  const isComplete = permissions !== null && step === null;

  useEffect(() => {
    // Skipped steps are stored as answered, so that later starts need not read the permissions.
    if (isComplete) {
      answeredPermissionSteps.update(() => [...PERMISSION_STEPS]).catch(toasts.showError);
    }
  }, [answeredPermissionSteps, isComplete, toasts]);

  return {
    step,
    answerPermissionStep: async (answeredStep, isAccepted) => {
      if (isAccepted) {
        // A page has no other way forward, so a failed request counts as a refusal.
        await requestPermission(answeredStep).catch(toasts.showError);
      }
      await answeredPermissionSteps.update((steps) => [...new Set([...steps, answeredStep])]);
    },
  };
}
