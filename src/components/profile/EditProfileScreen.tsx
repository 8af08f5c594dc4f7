import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { DiscardDialog } from '@/components/common/DiscardDialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';
import { navigateBack } from '@/hooks/navigateBack';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/hooks/useServices';
import { ROLE_LABELS } from '@/lib/profileLabels';
import { tones } from '@/theme';

import { ProfileFields } from './ProfileFields';

export function EditProfileScreen(): ReactElement {
  const { toasts } = useServices();
  const account = useAccount();
  const { email, role, organisations } = useProfile();
  const { control, handleSubmit, formState } = useProfileForm();
  const typedName = useWatch({ control, name: 'displayName' });
  const guard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async ({ displayName, community }) => {
      await account.profile.updateProfile({ displayName, community: community || null });
      toasts.showSuccess('Profile saved');
      guard.allowExit();
      navigateBack();
    }),
  );

  return (
    <Screen
      title="Edit profile"
      background="surface"
      backKind="close"
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button label="Save" isBusy={save.isRunning} onPress={save.run} />
        </>
      }
    >
      <View style={styles.avatar}>
        <Avatar name={typedName.trim()} size={88} backgroundColor={tones.info.background} />
      </View>
      <ProfileFields control={control} />
      <View>
        <ListRow icon={EnvelopeSimpleIcon} title={email} subtitle="Hidden from other members" />
        <ListRow
          icon={IdentificationBadgeIcon}
          title={ROLE_LABELS[role]}
          subtitle={organisations.map(({ name }) => name).join(', ') || 'Your role'}
        />
      </View>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});
