import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** The main action of a tab, at the bottom right of its parent. */
export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: spacing.md,
    borderRadius: radii.round,
    boxShadow: shadows.raised,
  },
});
