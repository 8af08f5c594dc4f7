import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useOnboardingStep } from '@/hooks/useOnboardingStep';

import { PermissionPage } from './PermissionPage';
import { ProfilePage } from './ProfilePage';
import { SciencePage } from './SciencePage';

export function OnboardingScreen(): ReactElement | null {
  const isComplete = useOnboardingStep() === null;
  const { step, answerPermissionStep } = useOnboarding();
  if (isComplete) {
    return <Redirect href="/" />;
  }
  switch (step) {
    case null:
      return null;
    case 'profile':
      return <ProfilePage />;
    case 'science':
      return <SciencePage />;
    default:
      return <PermissionPage key={step} step={step} onAnswer={answerPermissionStep} />;
  }
}
