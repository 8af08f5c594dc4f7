import { router } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CheckboxRow } from '@/components/account/CheckboxRow';
import { TextLink } from '@/components/account/TextLink';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Notice } from '@/components/common/Notice';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useAction } from '@/hooks/account/useAction';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

import { ProfileScene } from './scenes';
import { StepLayout } from './StepLayout';

export function ProfilePage(): ReactElement {
  const { session } = useServices();
  const { profile } = useAccount();
  const { control, handleSubmit, formState } = useProfileForm();
  const save = useAction(
    handleSubmit((values) =>
      profile.updateProfile({ ...values, community: values.community || null }),
    ),
  );
  const termsError = formState.errors.termsAccepted;
  const signOut = useAction(session.signOut);

  return (
    <StepLayout
      step="profile"
      picture={<ProfileScene />}
      title="Welcome aboard"
      text="Other members see these beside your posts. Your email stays hidden from them."
      footer={
        <>
          <ErrorNotice error={save.error ?? signOut.error} />
          {/* The checkbox may be scrolled out of view, so its error shows beside the button. */}
          {termsError && (
            <Notice tone="danger" icon={WarningCircleIcon} title={termsError.message} />
          )}
          <Button label="Continue" isBusy={save.isRunning} onPress={save.run} />
        </>
      }
    >
      <ProfileFields control={control} />
      <Controller
        control={control}
        name="termsAccepted"
        render={({ field, fieldState }) => (
          <CheckboxRow
            label="I accept the terms of use"
            isChecked={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.links}>
        <TextLink label="Read the terms" onPress={() => router.navigate('/terms')} />
        <TextLink label="Use another email" onPress={signOut.run} />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.md },
});
