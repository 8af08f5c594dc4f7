import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { CODE_LENGTH, extractCode } from '@/lib/signIn';
import { colors, radii, spacing } from '@/theme';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input lies over the digit boxes, so that paste and autofill work as usual. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label="6-digit code" error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && inputFrameStyles.invalid,
                isFocused && index === code.length && styles.current,
              ]}
            >
              <AppText variant="title">{code.charAt(index)}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="6-digit code"
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor={colors.transparent}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.inset,
  },
  current: { borderColor: colors.primary },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
