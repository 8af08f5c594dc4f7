import { useRef, type ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/common/TextField';
import type { ProfileFormValues } from '@/lib/profileForm';

export function ProfileFields({ control }: { control: Control<ProfileFormValues> }): ReactElement {
  const communityInput = useRef<TextInput>(null);
  return (
    <>
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Display name"
            placeholder="A first name or nickname is fine"
            value={field.value}
            error={fieldState.error?.message}
            autoComplete="name"
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => communityInput.current?.focus()}
          />
        )}
      />
      <Controller
        control={control}
        name="community"
        render={({ field, fieldState }) => (
          <TextField
            ref={communityInput}
            label="Home community (optional)"
            placeholder="Your harbour, village or town"
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            enterKeyHint="done"
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}
