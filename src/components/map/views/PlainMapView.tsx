import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Bounds } from '@/lib/coordinates';
import { getExpandedViewport } from '@/lib/mapClusters';
import { fitViewport, getViewportBounds, unprojectFromScreen, type Point } from '@/lib/mapViewport';
import type { MapMarker, MapViewProps } from '@/services/device/mapView';

import { CameraLayer } from './CameraLayer';
import { DraggablePin } from './DraggablePin';
import { createMapCamera } from './mapCamera';
import { MapFrame, NO_ITEMS, type MeasuredMapProps } from './MapFrame';
import { createMoveGestures, createTapGestures } from './mapGestures';
import { MarkerLayer } from './MarkerLayer';
import { ScaleBar } from './ScaleBar';
import { ShapeLayer } from './ShapeLayer';
import { dispatchMapTap, selectVisibleZones } from './visibleZones';

interface PlainMapViewProps extends MapViewProps {
  /** GeoJSON MultiPolygon coordinates. Where no land is in view, a graticule is drawn. */
  land?: number[][][][];
}

function PlainMap({
  size,
  requestedBounds,
  initialBounds,
  isInteractive = true,
  bottomInset = 0,
  zones = NO_ITEMS,
  markers = NO_ITEMS,
  land,
  position,
  pin,
  onPinChange,
  onBoundsChange,
  onZonePress,
  onMarkersPress,
}: MeasuredMapProps & Pick<PlainMapViewProps, 'land'>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [camera] = useState(() =>
    createMapCamera(fitViewport(requestedBounds ?? initialBounds, size), isMotionReduced),
  );
  const drawn = useStore(camera, (state) => state.drawn);
  const settled = useStore(camera, (state) => state.settled);
  const visibleZones = useMemo(() => selectVisibleZones(zones, drawn), [zones, drawn]);
  const moveGestures = useMemo(
    () => createMoveGestures(camera, isInteractive),
    [camera, isInteractive],
  );

  useEffect(() => {
    const state = camera.getState();
    if (state.current.width === size.width && state.current.height === size.height) return;
    state.settleAt({ ...state.current, ...size });
  }, [camera, size]);

  useEffect(() => {
    const state = camera.getState();
    if (requestedBounds) state.animateTo(fitViewport(requestedBounds, state.current));
    return state.stopAnimation;
  }, [camera, requestedBounds]);

  const reportBounds = useEffectEvent((bounds: Bounds) => onBoundsChange?.(bounds));
  useEffect(() => reportBounds(getViewportBounds(settled)), [settled]);

  const handleMarkersPress = useCallback(
    (pressedMarkers: MapMarker[]) => {
      if (moveGestures.isTapSuppressed()) return;
      const state = camera.getState();
      const expandedViewport = getExpandedViewport(pressedMarkers, state.current);
      if (expandedViewport) state.animateTo(expandedViewport);
      else onMarkersPress?.(pressedMarkers.map((marker) => marker.id));
    },
    [camera, moveGestures, onMarkersPress],
  );

  function handleTap(point: Point): void {
    if (moveGestures.isTapSuppressed()) return;
    dispatchMapTap(unprojectFromScreen(point, camera.getState().current), visibleZones, {
      onPinChange,
      onZonePress,
    });
  }

  return (
    // A map inside a Modal is outside the app's gesture root on Android.
    <GestureHandlerRootView>
      <GestureDetector gesture={moveGestures.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraLayer aria-hidden camera={camera} style={styles.shapes}>
            <ShapeLayer viewport={drawn} visibleZones={visibleZones} land={land} />
          </CameraLayer>
          <GestureDetector gesture={createTapGestures(camera, isInteractive, handleTap)}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <CameraLayer camera={camera} style={styles.markers}>
            <MarkerLayer
              viewport={drawn}
              markers={markers}
              position={position}
              onPress={handleMarkersPress}
            />
          </CameraLayer>
        </View>
      </GestureDetector>
      {pin ? <DraggablePin pin={pin} camera={camera} onChange={onPinChange} /> : null}
      {isInteractive ? <ScaleBar camera={camera} bottomInset={bottomInset} /> : null}
    </GestureHandlerRootView>
  );
}

/** A map that needs no tiles, no key and no network. */
export function PlainMapView({ land, ...props }: PlainMapViewProps): ReactElement {
  return (
    <MapFrame
      {...props}
      renderMap={(measuredProps) => <PlainMap {...measuredProps} land={land} />}
    />
  );
}

const styles = StyleSheet.create({
  shapes: { pointerEvents: 'none' },
  markers: { pointerEvents: 'box-none' },
});
