import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, sizes, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { foreground: colors.onPrimary, background: colors.primary },
  secondary: tones.info,
  success: tones.success,
  surface: { foreground: colors.text, background: colors.surface },
  danger: { foreground: colors.onPrimary, background: tones.danger.foreground },
  text: { foreground: tones.info.foreground, background: colors.transparent },
  dangerText: { foreground: tones.danger.foreground, background: colors.transparent },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  isCompact?: boolean;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon: LeadingIcon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  const disabledPalette = isTextOnly
    ? { foreground: colors.textSecondary, background: colors.transparent }
    : tones.neutral;
  const { foreground, background } = isDisabled ? disabledPalette : PALETTES[variant];
  const isSmall = isCompact || isTextOnly;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isSmall && styles.small, { backgroundColor: background }, style]}
    >
      {isBusy && <ActivityIndicator aria-label="Working" size={18} color={foreground} />}
      {!isBusy && LeadingIcon && (
        <LeadingIcon size={isSmall ? 18 : 22} color={foreground} weight="bold" />
      )}
      <AppText
        variant={isSmall ? 'bodyStrong' : 'cardTitle'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
