import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { getLayerTransform } from '@/lib/mapViewport';

import type { MapCamera } from './mapCamera';

/** Follows a move by transforming its children, which do not render again. */
export function CameraLayer({
  camera,
  style,
  ...props
}: ViewProps & { camera: MapCamera }): ReactElement {
  const { drawn, current } = useStore(camera);
  const { translateX, translateY, scale } = getLayerTransform(drawn, current);
  const transform = [{ translateX }, { translateY }, { scale }];
  return <View {...props} style={[StyleSheet.absoluteFill, style, { transform }]} />;
}
