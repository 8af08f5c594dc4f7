import { router } from 'expo-router';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { FactList } from '@/components/common/FactList';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useUnsentWork } from '@/hooks/account/useUnsentWork';
import { useUpdateProfile } from '@/hooks/profile/useUpdateProfile';
import { useProfile } from '@/hooks/useAccount';
import { DATA_CREDITS } from '@/lib/terms';

import { OperatorCard } from './OperatorCard';
import { PrivacyCards } from './PrivacyCards';
import { SCIENCE_FACTS } from './privacyFacts';
import { SectionsCard } from './SectionsCard';

function describeSharing(isEnabled: boolean, isPending: boolean): string {
  if (isPending) {
    return 'Takes effect when this phone next syncs.';
  }
  return isEnabled ? 'On, for past and future entries.' : 'Off. Your entries stay private.';
}

export function PrivacyScreen(): ReactElement {
  const { scienceSharingEnabled: isSharing } = useProfile();
  const isPending = useUnsentWork().profileChanges?.scienceSharingEnabled !== undefined;
  const updateProfile = useUpdateProfile();
  return (
    <Screen title="Privacy and sharing">
      <Card title="Help marine science" accessory={<SpeciesIllustration group="whale" size={48} />}>
        <SwitchRow
          title="Share with science"
          subtitle={describeSharing(isSharing, isPending)}
          isOn={isSharing}
          onChange={(scienceSharingEnabled) => updateProfile({ scienceSharingEnabled })}
        />
        <FactList facts={SCIENCE_FACTS} tone="success" />
      </Card>
      <PrivacyCards />
      <OperatorCard />
      <ListGroup>
        <ListRow
          icon={FileTextIcon}
          title="Terms of use"
          onPress={() => router.navigate('/terms')}
        />
      </ListGroup>
      <SectionsCard title="Data credits" sections={DATA_CREDITS} />
    </Screen>
  );
}
