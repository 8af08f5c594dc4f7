import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { inputFrameStyles } from './inputFrameStyles';
import { Touchable } from './Touchable';
import { colors, sizes, spacing } from '@/theme';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  isInvalid?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  isChecked,
  isInvalid = false,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View
        style={[styles.box, isInvalid && inputFrameStyles.invalid, isChecked && styles.checked]}
      >
        {isChecked && <CheckIcon size={18} color={colors.onPrimary} weight="bold" />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.switchTrack,
    borderRadius: 9,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
});
