import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { ListGroup } from '@/components/common/ListGroup';
import { TextField } from '@/components/common/TextField';
import { LocationRow } from '@/components/form/LocationRow';
import { NumberField } from '@/components/form/NumberField';
import { PhotoField } from '@/components/form/PhotoField';
import type { ProjectField } from '@/lib/project';
import { MAX_TEXT_ANSWER_LENGTH, type AnswerInput } from '@/lib/projectForm';

import { ChoiceField } from './ChoiceField';

interface AnswerFieldProps {
  field: ProjectField;
  input: AnswerInput;
  error?: string;
  onChange: (input: AnswerInput) => void;
  onPhotoBusyChange?: (isBusy: boolean) => void;
}

/** The input for one field definition. */
export function AnswerField({
  field,
  input,
  error,
  onChange,
  onPhotoBusyChange,
}: AnswerFieldProps): ReactElement {
  const fieldProps = { label: field.label, isRequired: field.required, error };
  const setText = (text: string): void => onChange({ ...input, text });

  switch (field.type) {
    case 'text':
      return (
        <TextField
          {...fieldProps}
          maxLength={MAX_TEXT_ANSWER_LENGTH}
          multiline
          isCompact
          value={input.text}
          onChangeText={setText}
        />
      );
    case 'number':
      return (
        <NumberField
          {...fieldProps}
          allowsNegative
          unit={field.unit ?? undefined}
          value={input.text}
          onChangeText={setText}
        />
      );
    case 'choice':
      return (
        <ChoiceField
          {...fieldProps}
          choices={field.choices ?? []}
          value={input.text}
          onChange={setText}
        />
      );
    case 'photo':
      return (
        <PhotoField
          {...fieldProps}
          maxCount={1}
          photos={input.photos}
          onChange={(photos) => onChange({ ...input, photos })}
          onBusyChange={onPhotoBusyChange}
        />
      );
    case 'location':
      return (
        <Field {...fieldProps}>
          <ListGroup variant="outlined">
            <LocationRow
              label={field.label}
              placeholder="Tap to place a pin"
              value={input.location}
              onChange={(location) => onChange({ ...input, location })}
            />
          </ListGroup>
          {input.location && !field.required && (
            <Button
              label="Remove pin"
              accessibilityLabel={`Remove pin of ${field.label}`}
              variant="text"
              onPress={() => onChange({ ...input, location: null })}
              style={styles.removePin}
            />
          )}
        </Field>
      );
  }
}

const styles = StyleSheet.create({
  removePin: { alignSelf: 'flex-end' },
});
