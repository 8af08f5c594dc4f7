import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, type FieldProps } from '@/components/common/Field';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Touchable } from '@/components/common/Touchable';
import { useAdapters } from '@/hooks/useServices';
import { clamp } from '@/lib/clamp';
import { NUMBER_RULES } from '@/lib/entryValidation';
import { MAX_NUMBER_INPUT_LENGTH, parseNumberInput } from '@/lib/numberInput';
import { colors, fonts, radii, sizes, spacing, tones } from '@/theme';

const LABEL = 'How many';

interface CountStepperProps extends Pick<FieldProps, 'error' | 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A count that is stepped or typed. */
export function CountStepper({
  value,
  onChangeText,
  onBlur,
  error,
  style,
}: CountStepperProps): ReactElement {
  const { system } = useAdapters();
  const [isFocused, setIsFocused] = useState(false);
  const { min, max } = NUMBER_RULES.count;
  const count = parseNumberInput(value, { isInteger: true }).value ?? 0;

  function stepCount(step: number): void {
    system.playHaptic('selection');
    onChangeText(String(clamp(count + step, min, max)));
  }

  return (
    <Field label={LABEL} error={error} style={style}>
      <View
        style={[
          inputFrameStyles.frame,
          styles.frame,
          isFocused && inputFrameStyles.focused,
          error !== undefined && inputFrameStyles.invalid,
        ]}
      >
        <Touchable
          aria-label="One fewer"
          disabled={count <= min}
          hitSlop={spacing.xxs}
          onPress={() => stepCount(-1)}
          style={styles.button}
        >
          <MinusIcon
            size={18}
            weight="bold"
            color={count <= min ? colors.switchTrack : colors.text}
          />
        </Touchable>
        <TextInput
          aria-label={LABEL}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          selectionColor={colors.primaryMuted}
          maxLength={MAX_NUMBER_INPUT_LENGTH}
          maxFontSizeMultiplier={1.5}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[styles.input, value.length > 4 && styles.longInput]}
        />
        <Touchable
          aria-label="One more"
          disabled={count >= max}
          hitSlop={spacing.xxs}
          onPress={() => stepCount(1)}
          style={[styles.button, styles.plus]}
        >
          <PlusIcon size={18} weight="bold" color={tones.info.foreground} />
        </Touchable>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    padding: spacing.xxs,
  },
  button: {
    width: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inset,
    backgroundColor: colors.background,
  },
  plus: { backgroundColor: tones.info.background },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.display,
    fontSize: 20,
    color: colors.text,
    textAlign: 'center',
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longInput: { fontSize: 15 },
});
