import type { Icon } from 'phosphor-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, typography } from '@/theme';

import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { inputFrameStyles } from './inputFrameStyles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** With `multiline`, starts one line high and grows with the text. */
  isCompact?: boolean;
  /** Marks the frame while the caller shows the error elsewhere. */
  isInvalid?: boolean;
  icon?: Icon;
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  isCompact = false,
  isRequired,
  hint,
  error,
  isInvalid = error !== undefined,
  style,
  icon: LeadingIcon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          inputFrameStyles.frame,
          styles.frame,
          isFocused && inputFrameStyles.focused,
          isInvalid && inputFrameStyles.invalid,
        ]}
      >
        {LeadingIcon && <LeadingIcon size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryMuted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && !isCompact && styles.multiline]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color={colors.textSecondary}>{unit}</AppText>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
