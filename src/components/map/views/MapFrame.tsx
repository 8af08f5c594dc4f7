import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/mapViewport';
import { colors } from '@/theme';

interface MapFrameProps {
  accessibilityLabel: string;
  isInteractive: boolean;
  children: (size: Size) => ReactNode;
}

/** Fills its parent with sea, and mounts the map once its size is known. */
export function MapFrame({
  accessibilityLabel,
  isInteractive,
  children,
}: MapFrameProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is hidden behind another can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.frame, !isInteractive && styles.picture]}
    >
      {size ? children(size) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.sea },
  picture: { pointerEvents: 'none' },
});
