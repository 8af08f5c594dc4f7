import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { getScaleBar } from '@/lib/mapScale';
import { colors, sizes, spacing, typography } from '@/theme';

import type { MapCamera } from './mapCamera';

interface ScaleBarProps {
  camera: MapCamera;
  bottomInset: number;
}

export function ScaleBar({ camera, bottomInset }: ScaleBarProps): ReactElement {
  const { widthPx, label } = getScaleBar(useStore(camera).current);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={`Scale bar, ${label}`}
      style={[styles.container, { bottom: bottomInset + spacing.xxs }]}
    >
      <View style={[styles.bar, { width: widthPx }]} />
      <Text allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
  label: { ...typography.tag, color: colors.text },
});
