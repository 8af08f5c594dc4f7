import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Coordinates } from '@/lib/coordinates';
import { createMarkerIndex, listClusterMarkers, selectVisibleMarkers } from '@/lib/mapClusters';
import { projectToScreen, type Viewport } from '@/lib/mapViewport';
import type { MapMarker } from '@/services/device/mapView';
import { sizes } from '@/theme';

import { CLUSTER_SIZE, ClusterDisc, formatClusterLabel } from './ClusterDisc';
import { positionImage, speciesMarkerImages } from './markerImages';

interface MarkerLayerProps {
  viewport: Viewport;
  markers: readonly MapMarker[];
  position: Coordinates | null | undefined;
  /** Called with one marker, or with all of a cluster's. */
  onPress: (markers: MapMarker[]) => void;
}

function getFrame(coordinates: Coordinates, size: number, viewport: Viewport): ViewStyle {
  const [x, y] = projectToScreen(coordinates, viewport);
  return { position: 'absolute', left: x - size / 2, top: y - size / 2, width: size, height: size };
}

function MarkerButton(props: {
  label: string;
  frame: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={props.label}
      onPress={props.onPress}
      style={({ pressed }) => [props.frame, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.artwork}>
        {props.children}
      </View>
    </Pressable>
  );
}

export const MarkerLayer = memo(function MarkerLayer({
  viewport,
  markers,
  position,
  onPress,
}: MarkerLayerProps): ReactElement {
  const index = useMemo(() => createMarkerIndex(markers), [markers]);
  const visible = useMemo(() => selectVisibleMarkers(index, viewport), [index, viewport]);
  return (
    <>
      {visible.markers.map((marker) => (
        <MarkerButton
          key={marker.id}
          label={marker.label}
          frame={getFrame(marker, sizes.touchTarget, viewport)}
          onPress={() => onPress([marker])}
        >
          <Image source={speciesMarkerImages[marker.group]} style={styles.image} />
        </MarkerButton>
      ))}
      {visible.clusters.map((cluster) => (
        <MarkerButton
          key={cluster.id}
          label={formatClusterLabel(cluster.count)}
          frame={getFrame(cluster, CLUSTER_SIZE, viewport)}
          onPress={() => onPress(listClusterMarkers(index, cluster.id))}
        >
          <ClusterDisc count={cluster.count} />
        </MarkerButton>
      ))}
      {position ? (
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel="Your position"
          style={[getFrame(position, sizes.touchTarget, viewport), styles.artwork]}
        >
          <Image source={positionImage} style={styles.image} />
        </View>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  artwork: { pointerEvents: 'none' },
  image: { width: sizes.touchTarget, height: sizes.touchTarget },
  pressed: { transform: [{ scale: 0.9 }] },
});
