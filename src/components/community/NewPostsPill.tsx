import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { shadows, spacing } from '@/theme';

/** Floats over the feed, so that its arrival moves nothing. */
export function NewPostsPill(props: Pick<ButtonProps, 'onPress' | 'isBusy'>): ReactElement {
  return <Button {...props} label="New posts" icon={ArrowUpIcon} isCompact style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    boxShadow: shadows.raised,
  },
});
