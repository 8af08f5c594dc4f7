import { useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Bounds } from '@/lib/coordinates';
import type { Size } from '@/lib/mapViewport';
import type { MapViewProps } from '@/services/device/mapView';
import { colors } from '@/theme';

export interface MeasuredMapProps extends Omit<MapViewProps, 'ref'> {
  size: Size;
  /** The last `fitBounds` call, kept as state so that one made before the map is ready applies. */
  requestedBounds: Bounds | null;
}

interface MapFrameProps extends MapViewProps {
  renderMap: (props: MeasuredMapProps) => ReactElement;
}

/** A stable default for list props, which keeps memoised layers from redrawing. */
export const NO_ITEMS = [] as const;

/** Fills its parent with sea, and mounts the map once its size is known. */
export function MapFrame({ ref, renderMap, ...props }: MapFrameProps): ReactElement {
  const { accessibilityLabel, isInteractive = true } = props;
  const [size, setSize] = useState<Size | null>(null);
  const [requestedBounds, setRequestedBounds] = useState<Bounds | null>(null);

  // Copied, so that repeating a request moves the map back.
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setRequestedBounds([...bounds]) }), []);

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
      {size ? renderMap({ ...props, size, requestedBounds }) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.sea },
  picture: { pointerEvents: 'none' },
});
