import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '@/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  /** `translucent` is for headers with a picture, `raised` for maps. */
  variant?: 'outlined' | 'translucent' | 'raised' | 'plain';
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'outlined',
  color = colors.text,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <ButtonIcon size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  translucent: { backgroundColor: colors.surfaceTranslucent },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  plain: {},
  disabled: { opacity: 0.35 },
});
