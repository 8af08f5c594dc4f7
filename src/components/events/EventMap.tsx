import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { createBoundsAround, formatCoordinates, type Coordinates } from '@/lib/coordinates';
import { colors, radii } from '@/theme';

const RADIUS_DEGREES = 0.03;

export function EventMap({ position }: { position: Coordinates }): ReactElement {
  const { MapView } = useAdapters();
  const bounds = createBoundsAround(position, RADIUS_DEGREES);
  const zones = useMapZones(bounds);
  const coordinatesLabel = formatCoordinates(position);
  return (
    <Card title="Where to meet">
      <View style={styles.map}>
        <MapView
          key={coordinatesLabel}
          accessibilityLabel="Map of the meeting point"
          initialBounds={bounds}
          isInteractive={false}
          zones={zones}
          pin={position}
        />
      </View>
      <AppText selectable variant="caption" color={colors.textSecondary}>
        {coordinatesLabel}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, overflow: 'hidden', borderRadius: radii.thumbnail },
});
