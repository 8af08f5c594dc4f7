import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { createBoundsAround, formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { radii } from '@/theme';

const RADIUS_DEGREES = 0.04;

interface PinMapProps {
  pin: Coordinates;
  accessibilityLabel: string;
  height?: number;
}

/** A picture of the map around `pin`, with its zones. */
export function PinMap({ pin, accessibilityLabel, height = 180 }: PinMapProps): ReactElement {
  const { MapView } = useAdapters();
  const bounds = createBoundsAround(pin, RADIUS_DEGREES);
  const zones = useMapZones(bounds);
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        key={formatCoordinates(pin)}
        accessibilityLabel={accessibilityLabel}
        initialBounds={bounds}
        isInteractive={false}
        zones={zones}
        pin={pin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.thumbnail },
});
