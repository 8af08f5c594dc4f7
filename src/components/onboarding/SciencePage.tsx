import type { ReactElement } from 'react';

import { SCIENCE_FACTS } from '@/components/account/privacyFacts';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { FactList } from '@/components/common/FactList';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/hooks/useAccount';

import { ScienceScene } from './scenes';
import { StepLayout } from './StepLayout';

export function SciencePage(): ReactElement {
  const { profile } = useAccount();
  const answer = useAction((scienceSharingEnabled: boolean) =>
    profile.updateProfile({ scienceSharingEnabled }),
  );
  return (
    <StepLayout
      step="science"
      picture={<ScienceScene />}
      title="Share with science?"
      text="Your entries can help researchers follow marine life. Change your mind any time in Profile."
      footer={
        <>
          <ErrorNotice error={answer.error} />
          <Button label="Yes, share with science" onPress={() => answer.run(true)} />
          <Button label="No, keep them private" variant="text" onPress={() => answer.run(false)} />
        </>
      }
    >
      <FactList facts={SCIENCE_FACTS} />
    </StepLayout>
  );
}
