import { createContext, memo, use, type ReactElement } from 'react';
import { Marker, Polygon } from 'react-native-maps';

import { formatCoordinates } from '@/lib/coordinates';
import { unprojectFromScreen, type Viewport } from '@/lib/mapViewport';
import type { MapViewProps } from '@/services/device/mapView';
import { zoneColors } from '@/theme';

import { convertFromLatLng, convertToLatLng } from './googleCoordinates';
import { pinImage, positionImage } from './markerImages';
import { ZONE_FILL_OPACITY, ZONE_OUTLINE_WIDTH, type VisibleZone } from './visibleZones';

interface ZonePolygonsProps {
  viewport: Viewport;
  visibleZones: readonly VisibleZone[];
}

type Overlays = ZonePolygonsProps & Pick<MapViewProps, 'position' | 'pin' | 'onPinChange'>;

/** Not props, because the clustering map reindexes every marker whenever its children change. */
export const OverlaysContext = createContext<Overlays | null>(null);

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TIP_ANCHOR = { x: 0.5, y: 1 };
const FILL_ALPHA_HEX = Math.round(ZONE_FILL_OPACITY * 255).toString(16);

const ZonePolygons = memo(function ZonePolygons({ viewport, visibleZones }: ZonePolygonsProps) {
  return visibleZones.flatMap(({ zone, screenPolygons }, zIndex) =>
    screenPolygons.map((rings, index) => {
      const [outerRing = [], ...holes] = rings.map((ring) =>
        ring.map((point) => convertToLatLng(unprojectFromScreen(point, viewport))),
      );
      return (
        <Polygon
          key={`${zone.id}:${index}`}
          coordinates={outerRing}
          holes={holes}
          fillColor={zoneColors[zone.type].fill + FILL_ALPHA_HEX}
          strokeColor={zoneColors[zone.type].outline}
          strokeWidth={ZONE_OUTLINE_WIDTH}
          zIndex={zIndex}
          // Taps reach the map, which places the pin or selects the top zone.
          tappable={false}
        />
      );
    }),
  );
});

export function GoogleMapOverlays(): ReactElement {
  const { viewport, visibleZones, position, pin, onPinChange } = use(OverlaysContext)!;
  // Android's polygon manager ignores zIndex, so a changed set is added again in drawing order.
  const polygonSetKey = visibleZones
    .map(({ zone, screenPolygons }) => `${zone.id}:${screenPolygons.length}`)
    .join();
  return (
    <>
      <ZonePolygons key={polygonSetKey} viewport={viewport} visibleZones={visibleZones} />
      {position ? (
        <Marker
          accessibilityLabel="Your position"
          coordinate={convertToLatLng(position)}
          image={positionImage}
          anchor={CENTER_ANCHOR}
          tracksViewChanges={false}
          tappable={false}
        />
      ) : null}
      {pin ? (
        <Marker
          accessibilityLabel={`Pin at ${formatCoordinates(pin)}`}
          coordinate={convertToLatLng(pin)}
          image={pinImage}
          anchor={TIP_ANCHOR}
          zIndex={2}
          tracksViewChanges={false}
          draggable={onPinChange !== undefined}
          onDragEnd={({ nativeEvent }) => onPinChange?.(convertFromLatLng(nativeEvent.coordinate))}
        />
      ) : null}
    </>
  );
}
