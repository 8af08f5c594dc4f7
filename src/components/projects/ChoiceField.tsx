import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Field, type FieldProps } from '@/components/common/Field';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Touchable } from '@/components/common/Touchable';
import { colors, sizes, spacing } from '@/theme';

const CLEAR_OPTION = { value: '', label: 'Leave blank', icon: XIcon };

interface ChoiceFieldProps extends FieldProps {
  label: string;
  choices: readonly string[];
  /** Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
}

/** A pick list. */
export function ChoiceField({
  choices,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps): ReactElement {
  const { label, isRequired, error } = fieldProps;
  const [isOpen, setIsOpen] = useState(false);
  const options = choices.map((choice) => ({ value: choice, label: choice }));
  const text = value || 'Choose';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[
          inputFrameStyles.frame,
          styles.frame,
          error !== undefined && inputFrameStyles.invalid,
        ]}
      >
        <AppText color={value ? colors.text : colors.textSecondary} style={styles.value}>
          {text}
        </AppText>
        <CaretDownIcon size={16} color={colors.textSecondary} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={value === '' || isRequired ? options : [...options, CLEAR_OPTION]}
          selectedValue={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  value: { flex: 1, paddingLeft: 2 },
});
