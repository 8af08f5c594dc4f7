import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/lib/clamp';
import { colors, radii, tones } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactElement {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: tones.neutral.background },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.primary },
});
