import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { TextField } from '@/components/common/TextField';
import { EmailScene } from '@/components/onboarding/scenes';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { isUnreachable } from '@/lib/errors';
import { emailFormSchema, getSignInMessages } from '@/lib/signIn';

import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  /** The email is fixed, because another one would sign the open account out. */
  isRenewal: boolean;
}

export function EmailStep({ initialEmail, isRenewal }: EmailStepProps): ReactElement {
  const { codeRequest } = useServices().session;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const send = useAction(handleSubmit(({ email }) => codeRequest.sendCode(email)));

  return (
    <SignInLayout
      title={isRenewal ? 'Confirm it’s you' : 'What’s your email?'}
      text={
        isRenewal
          ? 'A new code gets you syncing again. Everything you logged is still here.'
          : 'We’ll send you a code, so there’s no password. New here? This makes your account.'
      }
      picture={<EmailScene />}
      footer={
        <>
          <ErrorNotice error={send.error} messagesByCode={getSignInMessages(send.error)} />
          <Button
            label={isUnreachable(send.error) ? 'Try again' : 'Send code'}
            isBusy={send.isRunning}
            onPress={send.run}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Email"
            icon={EnvelopeSimpleIcon}
            placeholder="name@example.org"
            value={field.value}
            error={fieldState.error?.message}
            readOnly={isRenewal}
            autoFocus={!isRenewal}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={field.onChange}
            onSubmitEditing={() => send.run()}
          />
        )}
      />
      {!isRenewal && (
        <Button
          label="Terms and privacy"
          variant="text"
          onPress={() => router.navigate('/terms')}
        />
      )}
    </SignInLayout>
  );
}
