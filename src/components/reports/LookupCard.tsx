import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';
import { reportLookupSchema } from '@/lib/reportCode';

const MAX_TYPED_LENGTH = 32;

export function LookupCard(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportLookupSchema),
    defaultValues: { refCode: '' },
  });
  const openStatus = handleSubmit(({ refCode }) => {
    Keyboard.dismiss();
    router.navigate(`/reports/${refCode}`);
  });

  return (
    <Card title="Have a code?">
      <Controller
        control={control}
        name="refCode"
        render={({ field, fieldState }) => (
          <TextField
            label="Reference code"
            isLabelHidden
            icon={MagnifyingGlassIcon}
            placeholder="8 letters and numbers"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_TYPED_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => openStatus()}
          />
        )}
      />
      <Button label="Check status" onPress={openStatus} />
    </Card>
  );
}
