import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Caption } from './Caption';

export interface FieldProps {
  label?: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactElement | null {
  return error === undefined ? null : (
    <AppText
      role="alert"
      variant="captionStrong"
      color={tones.danger.foreground}
      style={styles.text}
    >
      {error}
    </AppText>
  );
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <AppText variant="captionStrong" color={colors.textSecondary} style={styles.text}>
          {label}
          {isRequired && (
            <AppText variant="captionStrong" color={tones.danger.foreground}>
              {' *'}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {error === undefined && hint !== undefined && <Caption style={styles.text}>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xxs },
});
