import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, radii, spacing, typography } from '@/theme';

export const CLUSTER_SIZE = 56;

export function formatClusterLabel(count: number): string {
  return `${count} entries`;
}

interface ClusterPinProps {
  count: number;
  /** The pin of one of the cluster's entries. */
  children: ReactNode;
}

/** The count is in a corner, where it stays readable when the position dot is on the pin. */
export function ClusterPin({ count, children }: ClusterPinProps): ReactElement {
  return (
    // Not flattened, because a native marker takes its size from its first child view.
    <View collapsable={false} style={styles.container}>
      {children}
      <View style={styles.badge}>
        <Text allowFontScaling={false} selectable={false} style={styles.count}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  count: { ...typography.tag, color: colors.surface },
});
