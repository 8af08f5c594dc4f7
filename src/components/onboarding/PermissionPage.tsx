import { BatteryMediumIcon } from 'phosphor-react-native/src/icons/BatteryMedium';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { HandPointingIcon } from 'phosphor-react-native/src/icons/HandPointing';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FactList, type Fact } from '@/components/common/FactList';
import { useAction } from '@/hooks/useAction';
import { BACKGROUND_LOCATION_DISCLOSURE, type PermissionStep } from '@/lib/onboarding';

import { BackgroundLocationScene, LocationScene, NotificationsScene } from './scenes';
import { StepLayout } from './StepLayout';

interface PageContent {
  Picture: ComponentType;
  title: string;
  text: string;
  facts: Fact[];
}

const CONTENT_BY_STEP: Record<PermissionStep, PageContent> = {
  location: {
    Picture: LocationScene,
    title: 'Find your position',
    text: 'With your location, Shoalbook shows which zone you’re in and places each entry for you.',
    facts: [
      {
        icon: LockSimpleIcon,
        text: 'Your diary’s spots are private. Other members never see them.',
      },
      { icon: HandPointingIcon, text: 'Without it, you place entries on the map by hand.' },
    ],
  },
  backgroundLocation: {
    Picture: BackgroundLocationScene,
    title: 'Alerts all the time',
    text: BACKGROUND_LOCATION_DISCLOSURE,
    facts: [
      { icon: LockSimpleIcon, text: 'The check runs on your phone. Your track is never sent.' },
      {
        icon: BatteryMediumIcon,
        text: 'It’s optional and uses more battery. Without it, alerts show only while the app is open.',
      },
    ],
  },
  notifications: {
    Picture: NotificationsScene,
    title: 'Hear it in time',
    text: 'A notification names the protected area as you enter it, even with no signal.',
    facts: [
      { icon: ClockIcon, text: 'At most one alert for each zone in 6 hours.' },
      { icon: BellSlashIcon, text: 'Only zone alerts. No news, no adverts.' },
    ],
  },
};

interface PermissionPageProps {
  step: PermissionStep;
  onAnswer: (step: PermissionStep, isAccepted: boolean) => Promise<void>;
}

/**
 * Apple requires one neutral button that always leads to the system prompt, where the user can
 * refuse. Google Play requires a way to decline the disclosure of background location.
 */
export function PermissionPage({ step, onAnswer }: PermissionPageProps): ReactElement {
  const { Picture, title, text, facts } = CONTENT_BY_STEP[step];
  const answer = useAction((isAccepted: boolean) => onAnswer(step, isAccepted));
  const isDeclinable = step === 'backgroundLocation' && Platform.OS === 'android';
  return (
    <StepLayout
      step={step}
      picture={<Picture />}
      title={title}
      text={text}
      footer={
        <>
          <ErrorNotice error={answer.error} />
          <Button label="Continue" isBusy={answer.isRunning} onPress={() => answer.run(true)} />
          {isDeclinable && (
            <Button label="No thanks" variant="text" onPress={() => answer.run(false)} />
          )}
        </>
      }
    >
      <FactList facts={facts} />
    </StepLayout>
  );
}
