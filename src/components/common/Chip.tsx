import type { Icon } from 'phosphor-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: Icon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  leading,
  trailingIcon: TrailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      hitSlop={spacing.xxs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={14} color={color} weight="bold" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    minWidth: 48,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
