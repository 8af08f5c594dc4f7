import { AsteriskIcon } from 'phosphor-react-native/src/icons/Asterisk';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { MAX_LABEL_LENGTH, MAX_UNIT_LENGTH, type FieldDefinition } from '@/lib/projectDefinition';

import { FIELD_TYPE_DISPLAYS, FIELD_TYPE_OPTIONS } from './fieldTypeOptions';

interface FieldSettingsProps {
  definition: FieldDefinition;
  errors: Pick<FieldErrors<FieldDefinition>, 'label' | 'choicesText'> | undefined;
  onChange: (definition: FieldDefinition) => void;
  onRemove: () => void;
}

export function FieldSettings({
  definition,
  errors,
  onChange,
  onRemove,
}: FieldSettingsProps): ReactElement {
  const [isChoosingType, setIsChoosingType] = useState(false);
  const typeDisplay = FIELD_TYPE_DISPLAYS[definition.type];
  return (
    <>
      <TextField
        label="Label"
        isRequired
        placeholder="What members are asked"
        autoFocus={definition.label === ''}
        maxLength={MAX_LABEL_LENGTH}
        error={errors?.label?.message}
        value={definition.label}
        onChangeText={(label) => onChange({ ...definition, label })}
      />
      {definition.type === 'number' && (
        <TextField
          label="Unit"
          placeholder="Such as cm, kg or °C"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_UNIT_LENGTH}
          value={definition.unit}
          onChangeText={(unit) => onChange({ ...definition, unit })}
        />
      )}
      {definition.type === 'choice' && (
        <TextField
          label="Choices"
          isRequired
          multiline
          hint="One on each line"
          error={errors?.choicesText?.message}
          value={definition.choicesText}
          onChangeText={(choicesText) => onChange({ ...definition, choicesText })}
        />
      )}
      <View>
        <SwitchRow
          title="Required"
          icon={AsteriskIcon}
          isOn={definition.required}
          onChange={(required) => onChange({ ...definition, required })}
        />
        <ListRow
          title="Type"
          icon={typeDisplay.icon}
          value={typeDisplay.label}
          onPress={() => setIsChoosingType(true)}
        />
        <ListRow
          title="Remove field"
          icon={TrashIcon}
          tone="danger"
          trailing={false}
          onPress={onRemove}
        />
      </View>
      {isChoosingType && (
        <OptionSheet
          title="Type"
          options={FIELD_TYPE_OPTIONS}
          selectedValue={definition.type}
          onSelect={(type) => onChange({ ...definition, type })}
          onDismiss={() => setIsChoosingType(false)}
        />
      )}
    </>
  );
}
