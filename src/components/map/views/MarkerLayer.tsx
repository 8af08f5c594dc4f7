import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import type { Coordinates } from '@/lib/coordinates';
import { createMarkerIndex, listClusterMarkers, selectVisibleMarkers } from '@/lib/mapClusters';
import { projectToScreen, type Viewport } from '@/lib/mapViewport';
import type { MapMarker } from '@/services/device/mapView';
import { colors, radii, shadows, sizes, speciesGroupColors } from '@/theme';

import { CLUSTER_SIZE, ClusterPin, formatClusterLabel } from './ClusterPin';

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

function SpeciesPin({ group }: Pick<MapMarker, 'group'>): ReactElement {
  return (
    <View style={[styles.ring, { backgroundColor: speciesGroupColors[group] }]}>
      <Illustration name={group} size={30} />
    </View>
  );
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
          <SpeciesPin group={marker.group} />
        </MarkerButton>
      ))}
      {visible.clusters.map((cluster) => (
        <MarkerButton
          key={cluster.id}
          label={formatClusterLabel(cluster.count)}
          frame={getFrame(cluster, CLUSTER_SIZE, viewport)}
          onPress={() => onPress(listClusterMarkers(index, cluster.id))}
        >
          <ClusterPin count={cluster.count}>
            <SpeciesPin group={listClusterMarkers(index, cluster.id, 1)[0]!.group} />
          </ClusterPin>
        </MarkerButton>
      ))}
      {position ? (
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel="Your position"
          style={[getFrame(position, sizes.touchTarget, viewport), styles.artwork]}
        >
          <View style={styles.halo} />
          <View style={styles.dot} />
        </View>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: shadows.subtle,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    opacity: 0.22,
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.subtle,
  },
  pressed: { transform: [{ scale: 0.9 }] },
});
