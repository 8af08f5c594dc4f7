import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Field } from '@/components/common/Field';
import { TextLink } from '@/components/common/TextLink';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { RefusedNameNotice } from '@/components/profile/RefusedNameNotice';
import { useAction } from '@/hooks/useAction';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { ProfileScene } from './scenes';
import { StepLayout } from './StepLayout';

export function ProfilePage(): ReactElement {
  const { session } = useServices();
  const { profile } = useAccount();
  const { control, handleSubmit } = useProfileForm();
  const save = useAction(
    handleSubmit((values) =>
      profile.updateProfile({ ...values, community: values.community || null }),
    ),
  );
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
          <Controller
            control={control}
            name="termsAccepted"
            render={({ field, fieldState }) => (
              <Field error={fieldState.error?.message}>
                <View style={styles.terms}>
                  <View style={styles.checkbox}>
                    <CheckboxRow
                      label="I accept the terms of use"
                      isChecked={field.value}
                      isInvalid={fieldState.invalid}
                      onChange={field.onChange}
                    />
                  </View>
                  <Button
                    label="Read"
                    accessibilityLabel="Read the terms"
                    variant="text"
                    onPress={() => router.navigate('/terms')}
                  />
                </View>
              </Field>
            )}
          />
          <Button label="Continue" isBusy={save.isRunning} onPress={save.run} />
        </>
      }
    >
      <RefusedNameNotice />
      <ProfileFields control={control} />
      <TextLink label="Use another email" onPress={signOut.run} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
});
