import { useNetInfo } from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import NativeMapView, { Marker, PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';
import type { ClusterFeature, default as Supercluster } from 'supercluster';

import type { Bounds } from '@/lib/coordinates';
import { getExpandedViewport } from '@/lib/mapClusters';
import { fitViewport, getViewportBounds, MAX_ZOOM, TILE_SIZE } from '@/lib/mapViewport';
import type { MapMarker, MapViewProps } from '@/services/device/mapView';
import { colors } from '@/theme';

import { GoogleClusterMarker } from './GoogleClusterMarker';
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
  bottomInset = 0,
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

  const markersById = useMemo(
    () => new Map(markers.map((marker) => [marker.id, marker])),
    [markers],
  );

  function listClusterMarkers(clusterId: number, limit = Infinity): MapMarker[] {
    const leaves = indexRef.current?.getLeaves(clusterId, limit) ?? [];
    return leaves.flatMap((leaf) => markersById.get(leaf.properties.identifier) ?? []);
  }

  function handleClusterPress(clusterId: number): void {
    const clusterMarkers = listClusterMarkers(clusterId);
    const expandedViewport = getExpandedViewport(clusterMarkers, viewport);
    if (expandedViewport) mapRef.current?.animateCamera(convertToCamera(expandedViewport));
    else onMarkersPress?.(clusterMarkers.map((marker) => marker.id));
  }

  function renderCluster({ geometry, properties }: ClusterFeature<object>): ReactElement {
    const [longitude, latitude] = geometry.coordinates as [number, number];
    const { cluster_id: clusterId, point_count: count } = properties;
    const [firstMarker] = listClusterMarkers(clusterId, 1);
    const group = firstMarker?.group ?? 'other';
    return (
      // A marker that tracks no view changes is not drawn again, so its content is in the key.
      <GoogleClusterMarker
        key={`cluster:${clusterId}:${count}:${group}`}
        coordinate={{ latitude, longitude }}
        count={count}
        group={group}
        onPress={() => handleClusterPress(clusterId)}
      />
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
        // Google's terms forbid covering its logo. Equal padding at the top keeps the reported
        // region centred on the view. Android crashes on padding that arrives before the map.
        mapPadding={
          isReady ? { top: bottomInset, bottom: bottomInset, left: 0, right: 0 } : undefined
        }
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
          if (markersById.has(id)) onMarkersPress?.([id]);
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
