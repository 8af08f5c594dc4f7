import { useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';
import type { ClusterFeature, default as Supercluster } from 'supercluster';

import type { Bounds } from '@/lib/coordinates';
import { getExpandedViewport } from '@/lib/mapClusters';
import { fitViewport, getViewportBounds, MAX_ZOOM, TILE_SIZE } from '@/lib/mapViewport';
import type { MapViewProps } from '@/services/device/mapView';
import { colors } from '@/theme';

import { ClusterDisc, formatClusterLabel } from './ClusterDisc';
import {
  convertFromLatLng,
  convertFromRegion,
  convertToCamera,
  convertToLatLng,
  convertToRegion,
} from './googleCoordinates';
import { CENTER_ANCHOR, GoogleMapOverlays, OverlaysContext } from './GoogleMapOverlays';
import { googleMapStyle } from './googleMapStyle';
import { MapFrame, NO_ITEMS, type MeasuredMapProps } from './MapFrame';
import { speciesMarkerImages } from './markerImages';
import { dispatchMapTap, selectVisibleZones } from './visibleZones';

/** Keeps clipped polygon edges under 180°; Google draws longer ones the other way round. */
const MIN_ZOOM = 3;
/** The library clusters one zoom level out and mounts four times the view's area. */
const CLUSTER_RADIUS_PX = 56;

function GoogleMap({
  size,
  requestedBounds,
  initialBounds,
  isInteractive = true,
  zones = NO_ITEMS,
  markers = NO_ITEMS,
  position,
  pin,
  onPinChange,
  onBoundsChange,
  onZonePress,
  onMarkersPress,
}: MeasuredMapProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const indexRef = useRef<Supercluster<{ identifier: string }>>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(fitViewport(initialBounds, size)));
  const [region, setRegion] = useState(initialRegion);
  const viewport = useMemo(() => convertFromRegion(region, size), [region, size]);
  const visibleZones = useMemo(() => selectVisibleZones(zones, viewport), [zones, viewport]);
  // There is no event for failed tiles, so the connection state decides on the plain background.
  const isOffline = useNetInfo().isConnected === false;

  const showBounds = useEffectEvent((bounds: Bounds) =>
    mapRef.current?.animateCamera(convertToCamera(fitViewport(bounds, size))),
  );
  useEffect(() => {
    if (isReady && requestedBounds) showBounds(requestedBounds);
  }, [isReady, requestedBounds]);

  const reportBounds = useEffectEvent((bounds: Bounds) => onBoundsChange?.(bounds));
  useEffect(() => reportBounds(getViewportBounds(viewport)), [viewport]);

  const children = useMemo(
    () => [
      <GoogleMapOverlays key="overlays" />,
      ...markers.map((marker) => (
        <Marker
          key={marker.id}
          identifier={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.label}
          coordinate={convertToLatLng(marker)}
          image={speciesMarkerImages[marker.group]}
          anchor={CENTER_ANCHOR}
          zIndex={1}
          tracksViewChanges={false}
        />
      )),
    ],
    [markers],
  );

  function handleClusterPress(clusterId: number): void {
    const leaves = indexRef.current?.getLeaves(clusterId, Infinity) ?? [];
    const markerIds = new Set(leaves.map((leaf) => leaf.properties.identifier));
    const clusterMarkers = markers.filter((marker) => markerIds.has(marker.id));
    const expandedViewport = getExpandedViewport(clusterMarkers, viewport);
    if (expandedViewport) mapRef.current?.animateCamera(convertToCamera(expandedViewport));
    else onMarkersPress?.([...markerIds]);
  }

  function renderCluster({ geometry, properties }: ClusterFeature<object>): ReactElement {
    const [longitude, latitude] = geometry.coordinates as [number, number];
    return (
      // The count is in the key because a marker that tracks no view changes is drawn only once.
      <Marker
        key={`cluster:${properties.cluster_id}:${properties.point_count}`}
        accessibilityRole="button"
        accessibilityLabel={formatClusterLabel(properties.point_count)}
        coordinate={{ latitude, longitude }}
        anchor={CENTER_ANCHOR}
        zIndex={1}
        tracksViewChanges={false}
        onPress={() => handleClusterPress(properties.cluster_id)}
      >
        <ClusterDisc count={properties.point_count} />
      </Marker>
    );
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    dispatchMapTap(convertFromLatLng(nativeEvent.coordinate), visibleZones, {
      onPinChange,
      onZonePress,
    });
  }

  return (
    <OverlaysContext value={{ viewport, visibleZones, position, pin, onPinChange }}>
      <ClusteredMapView
        // The library's types declare a class, but it forwards the ref to the native map.
        ref={mapRef as never}
        superClusterRef={indexRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        mapType={isOffline ? 'none' : 'standard'}
        customMapStyle={googleMapStyle}
        userInterfaceStyle="light"
        loadingBackgroundColor={colors.sea}
        initialRegion={initialRegion}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        radius={CLUSTER_RADIUS_PX}
        extent={TILE_SIZE}
        spiralEnabled={false}
        animationEnabled={false}
        renderCluster={renderCluster}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(newRegion) => setRegion(newRegion)}
        onPress={handleMapPress}
        onMarkerPress={({ nativeEvent: { id } }) => {
          if (markers.some((marker) => marker.id === id)) onMarkersPress?.([id]);
        }}
      >
        {children}
      </ClusteredMapView>
    </OverlaysContext>
  );
}

/** Crashes on Android unless the build has a Google Maps key. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  return <MapFrame {...props} renderMap={(measuredProps) => <GoogleMap {...measuredProps} />} />;
}
