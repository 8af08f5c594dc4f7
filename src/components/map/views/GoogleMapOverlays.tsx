import { createContext, Fragment, memo, use, type ReactElement } from 'react';
import { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import { formatCoordinates } from '@/lib/coordinates';
import { unprojectFromScreen, type Point, type Viewport } from '@/lib/mapViewport';
import type { MapViewProps } from '@/services/device/mapView';

import { convertFromLatLng, convertToLatLng } from './googleCoordinates';
import { pinImage, positionImage } from './markerImages';
import { getZoneStyle, type VisibleZone } from './visibleZones';

interface ZonePolygonsProps {
  viewport: Viewport;
  visibleZones: readonly VisibleZone[];
}

type Overlays = ZonePolygonsProps & Pick<MapViewProps, 'position' | 'pin' | 'onPinChange'>;

/** Not props, because the clustering map reindexes every marker whenever its children change. */
export const OverlaysContext = createContext<Overlays | null>(null);

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TIP_ANCHOR = { x: 0.5, y: 1 };

function addAlpha(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const ZonePolygons = memo(function ZonePolygons({ viewport, visibleZones }: ZonePolygonsProps) {
  const convertPoints = (points: Point[]): LatLng[] =>
    points.map((point) => convertToLatLng(unprojectFromScreen(point, viewport)));

  return visibleZones.map(({ zone, screenPolygons, splitOutline }, zIndex) => {
    const { fill, fillOpacity, outline, outlineWidth } = getZoneStyle(zone.type);
    return (
      <Fragment key={zone.id}>
        {screenPolygons.map(([outerRing = [], ...holes], index) => (
          <Polygon
            key={index}
            coordinates={convertPoints(outerRing)}
            holes={holes.map(convertPoints)}
            fillColor={addAlpha(fill, fillOpacity)}
            strokeColor={addAlpha(outline, splitOutline ? 0 : 1)}
            strokeWidth={outlineWidth}
            zIndex={zIndex}
            // Taps reach the map, which places the pin or selects the top zone.
            tappable={false}
          />
        ))}
        {splitOutline?.map((line, index) => (
          <Polyline
            key={index}
            coordinates={convertPoints(line)}
            strokeColor={outline}
            strokeWidth={outlineWidth}
            zIndex={zIndex}
            tappable={false}
          />
        ))}
      </Fragment>
    );
  });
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
          zIndex={2}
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
          zIndex={3}
          tracksViewChanges={false}
          draggable={onPinChange !== undefined}
          onDragEnd={({ nativeEvent }) => onPinChange?.(convertFromLatLng(nativeEvent.coordinate))}
        />
      ) : null}
    </>
  );
}
