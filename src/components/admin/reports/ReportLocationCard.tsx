import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { PinMap } from '@/components/common/PinMap';
import { useCopyText } from '@/hooks/useCopyText';
import { useAdapters } from '@/hooks/useServices';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { createBoundsAround, formatCoordinates, type Coordinates } from '@/lib/coordinates';
import type { AdminReport } from '@/services/api/generated';
import { spacing } from '@/theme';

const MAP_LABEL = 'Map of the reported position';
const MAP_RADIUS_DEGREES = 0.04;

function InteractiveMap({ pin }: { pin: Coordinates }): ReactElement {
  const { MapView } = useAdapters();
  const initialBounds = createBoundsAround(pin, MAP_RADIUS_DEGREES);
  const [bounds, setBounds] = useState(initialBounds);
  const zones = useMapZones(bounds);
  return (
    <MapView
      accessibilityLabel={MAP_LABEL}
      initialBounds={initialBounds}
      zones={zones}
      pin={pin}
      onBoundsChange={setBounds}
    />
  );
}

export function ReportLocationCard({ report }: { report: AdminReport }): ReactElement {
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const pin = { lat: report.lat, lng: report.lng };
  const locationName = report.zoneName ?? 'Outside any zone';
  return (
    <Card style={styles.card}>
      <View>
        <PinMap pin={pin} accessibilityLabel={MAP_LABEL} />
        <View style={styles.expand}>
          <IconButton
            icon={ArrowsOutIcon}
            label="Open the map"
            variant="raised"
            onPress={() => setIsExpanded(true)}
          />
        </View>
      </View>
      <ListRow
        title={locationName}
        subtitle={formatCoordinates(pin)}
        trailing={
          <IconButton
            icon={CopyIcon}
            label="Copy position"
            onPress={() => copyText(formatCoordinates(pin), 'Position copied')}
          />
        }
      />
      {isExpanded && (
        <FullScreenModal
          title={locationName}
          isScrollable={false}
          onDismiss={() => setIsExpanded(false)}
        >
          <InteractiveMap pin={pin} />
        </FullScreenModal>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  expand: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
