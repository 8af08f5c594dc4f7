import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, radii, typography } from '@/theme';

export const CLUSTER_SIZE = 56;
const DISC_SIZE = 40;

export function formatClusterLabel(count: number): string {
  return `${count} entries`;
}

export function ClusterDisc({ count }: { count: number }): ReactElement {
  return (
    // Not flattened, because a native marker takes its size from its first child view.
    <View collapsable={false} style={styles.container}>
      <View style={styles.halo} />
      <View style={styles.disc}>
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
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    opacity: 0.16,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  count: { ...typography.cardTitle, fontSize: 15, color: colors.onPrimary },
});
