import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { MAX_NUMBER_INPUT_LENGTH } from '@/lib/numberInput';

/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps extends TextFieldProps {
  isInteger?: boolean;
  allowsNegative?: boolean;
}

/** Holds the text as typed: read it with `parseNumberInput` or `createNumberInputSchema`. */
export function NumberField({
  isInteger = false,
  allowsNegative = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const unsignedKeyboard = isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      keyboardType={allowsNegative ? SIGNED_KEYBOARD : unsignedKeyboard}
      returnKeyType="done"
      autoCorrect={false}
      maxLength={MAX_NUMBER_INPUT_LENGTH}
      {...fieldProps}
    />
  );
}
