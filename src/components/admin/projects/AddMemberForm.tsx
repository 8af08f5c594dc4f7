import { zodResolver } from '@hookform/resolvers/zod';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { TextField } from '@/components/common/TextField';
import { useAddProjectMember } from '@/hooks/projects/useProjectMembers';
import { useServices } from '@/hooks/useServices';
import { emailFormSchema } from '@/lib/signIn';

const ERROR_MESSAGES = {
  validation_error: 'That email can’t be used. Check it and try again.',
  member_limit_reached: 'This project is full. Remove a member first.',
};

export function AddMemberForm({ projectId }: { projectId: string }): ReactElement {
  const { toasts } = useServices();
  const addMember = useAddProjectMember(projectId);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const submitEmail = handleSubmit(({ email }) =>
    addMember.mutate(email, {
      onSuccess: () => {
        reset();
        toasts.showSuccess('Member added');
      },
    }),
  );

  return (
    <Card>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label="Email"
            icon={EnvelopeSimpleIcon}
            placeholder="name@example.org"
            hint="They don’t need an account yet. The project is there when they sign in with this email."
            error={
              fieldState.error?.type === 'too_small'
                ? 'Enter their email'
                : fieldState.error?.message
            }
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitEmail()}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      <ErrorNotice error={addMember.error} messagesByCode={ERROR_MESSAGES} />
      <Button
        label="Add member"
        icon={UserPlusIcon}
        isCompact
        isBusy={addMember.isPending}
        onPress={submitEmail}
      />
    </Card>
  );
}
