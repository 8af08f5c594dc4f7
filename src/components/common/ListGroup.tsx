import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme';

import { inputFrameStyles } from './inputFrameStyles';

interface ListGroupProps {
  /** `card` is for the grey background; `outlined` is for forms, with lines between rows. */
  variant?: 'card' | 'outlined';
  children: ReactNode;
}

export function ListGroup({ variant = 'card', children }: ListGroupProps): ReactElement {
  if (variant === 'card') {
    return <View style={[styles.group, styles.card]}>{children}</View>;
  }
  return (
    <View style={[styles.group, inputFrameStyles.frame]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  card: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.md, borderRadius: radii.card },
});
