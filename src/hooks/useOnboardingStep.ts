import { useStore } from 'zustand';

import { getOnboardingStep, type OnboardingStep } from '@/lib/onboarding';

import { useProfile } from './useAccount';
import { useServices } from './useServices';

export function useOnboardingStep(): OnboardingStep | null {
  return getOnboardingStep(useProfile(), useStore(useServices().answeredPermissionSteps.store));
}
