import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { Marker, type LatLng } from 'react-native-maps';

import type { MapMarker } from '@/services/device/mapView';

import { ClusterPin, formatClusterLabel } from './ClusterPin';
import { CENTER_ANCHOR } from './GoogleMapOverlays';
import { speciesMarkerImages } from './markerImages';

interface GoogleClusterMarkerProps {
  coordinate: LatLng;
  count: number;
  group: MapMarker['group'];
  onPress: () => void;
}

/** The map draws a marker's view into a bitmap, so it tracks changes until the image has loaded. */
export function GoogleClusterMarker({
  coordinate,
  count,
  group,
  onPress,
}: GoogleClusterMarkerProps): ReactElement {
  const [isLoading, setIsLoading] = useState(true);
  return (
    <Marker
      accessibilityRole="button"
      accessibilityLabel={formatClusterLabel(count)}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      tracksViewChanges={isLoading}
      onPress={onPress}
    >
      <ClusterPin count={count}>
        <Image
          source={speciesMarkerImages[group]}
          fadeDuration={0}
          onLoadEnd={() => setIsLoading(false)}
        />
      </ClusterPin>
    </Marker>
  );
}
