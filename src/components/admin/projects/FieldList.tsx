import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { OptionSheet } from '@/components/common/OptionSheet';
import type { FieldScroll } from '@/hooks/form/useFieldScroll';
import { useServices } from '@/hooks/useServices';
import type { ProjectFieldType } from '@/lib/project';
import {
  convertToProjectField,
  createFieldDefinition,
  MAX_FIELD_COUNT,
  insertField,
  type FieldDefinition,
  type ProjectDefinition,
} from '@/lib/projectDefinition';

import { FieldCard } from './FieldCard';
import { FieldSettings } from './FieldSettings';
import { FIELD_TYPE_OPTIONS } from './fieldTypeOptions';

interface FieldListProps {
  form: UseFormReturn<ProjectDefinition>;
  openKeys: readonly string[];
  onOpenKeysChange: (keys: string[]) => void;
  /** Tracks each card by its field key, and the add button as `fields`. */
  trackFields: FieldScroll['trackFields'];
}

export function FieldList({
  form: { control, getValues },
  openKeys,
  onOpenKeysChange,
  trackFields,
}: FieldListProps): ReactElement {
  const { adapters, toasts } = useServices();
  const { field, formState } = useController({ control, name: 'fields' });
  const { value: definitions, onChange } = field;
  const errors = formState.errors.fields;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const isFull = definitions.length >= MAX_FIELD_COUNT;

  function addField(type: ProjectFieldType): void {
    const key = adapters.system.createId();
    onChange([...definitions, createFieldDefinition(key, type)]);
    onOpenKeysChange([key]);
  }

  function removeField(index: number, definition: FieldDefinition): void {
    onChange(definitions.filter(({ key }) => key !== definition.key));
    toasts.showSuccess('Field removed', {
      label: 'Undo',
      onPress: () => onChange(insertField(getValues('fields'), definition, index)),
    });
  }

  return (
    <>
      {definitions.map((definition, index) => (
        <View key={definition.key} onLayout={trackFields(definition.key)}>
          <FieldCard
            field={convertToProjectField(definition)}
            isOpen={openKeys.includes(definition.key)}
            isInvalid={errors?.[index] !== undefined}
            isFirst={index === 0}
            isLast={index === definitions.length - 1}
            onToggle={() =>
              onOpenKeysChange(openKeys.includes(definition.key) ? [] : [definition.key])
            }
            onMove={(offset) => onChange(insertField(definitions, definition, index + offset))}
          >
            <FieldSettings
              definition={definition}
              errors={errors?.[index]}
              onChange={(edited) => onChange(insertField(definitions, edited, index))}
              onRemove={() => removeField(index, definition)}
            />
          </FieldCard>
        </View>
      ))}
      <View onLayout={trackFields('fields')}>
        <Field
          error={errors?.message}
          hint={
            isFull
              ? `A form has at most ${MAX_FIELD_COUNT} fields.`
              : 'Every record also has its position and time.'
          }
        >
          <Button
            label="Add field"
            icon={PlusIcon}
            variant="secondary"
            isDisabled={isFull}
            onPress={() => setIsChoosingType(true)}
          />
        </Field>
      </View>
      {isChoosingType && (
        <OptionSheet
          title="Add a field"
          options={FIELD_TYPE_OPTIONS}
          onSelect={addField}
          onDismiss={() => setIsChoosingType(false)}
        />
      )}
    </>
  );
}
