import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SearchField } from '@/components/common/SearchField';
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
          <SearchField
            label="Reference code"
            placeholder="8 letters and numbers"
            autoCapitalize="characters"
            autoComplete="off"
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
