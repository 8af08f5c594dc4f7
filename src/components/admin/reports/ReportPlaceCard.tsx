import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { useCopyText } from '@/hooks/reports/useCopyText';
import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { createBoundsAround, formatCoordinates, type Coordinates } from '@/lib/coordinates';
import type { AdminReport } from '@/services/api/generated';
import { colors, radii, spacing } from '@/theme';

const MAP_RADIUS_DEGREES = 0.04;

function ReportMap({
  pin,
  isInteractive,
}: {
  pin: Coordinates;
  isInteractive: boolean;
}): ReactElement {
  const { MapView } = useAdapters();
  const initialBounds = createBoundsAround(pin, MAP_RADIUS_DEGREES);
  const [bounds, setBounds] = useState(initialBounds);
  const zones = useMapZones(bounds);
  return (
    <MapView
      accessibilityLabel="Map of the reported position"
      initialBounds={initialBounds}
      isInteractive={isInteractive}
      zones={zones}
      pin={pin}
      onBoundsChange={setBounds}
    />
  );
}

export function ReportPlaceCard({ report }: { report: AdminReport }): ReactElement {
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const pin = { lat: report.lat, lng: report.lng };
  const placeName = report.zoneName ?? 'Outside any zone';
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <ReportMap pin={pin} isInteractive={false} />
        <View style={styles.expand}>
          <IconButton
            icon={ArrowsOutIcon}
            label="Open the map"
            variant="raised"
            onPress={() => setIsExpanded(true)}
          />
        </View>
      </View>
      <View style={styles.place}>
        <ListRow
          title={placeName}
          subtitle={formatCoordinates(pin)}
          trailing={
            <IconButton
              icon={CopyIcon}
              label="Copy position"
              onPress={() => copyText(formatCoordinates(pin), 'Position copied')}
            />
          }
        />
      </View>
      {isExpanded && (
        <FullScreenModal
          title={placeName}
          isScrollable={false}
          onDismiss={() => setIsExpanded(false)}
        >
          <ReportMap pin={pin} isInteractive />
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  map: { height: 190 },
  expand: { position: 'absolute', top: spacing.sm, right: spacing.md },
  place: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
});
