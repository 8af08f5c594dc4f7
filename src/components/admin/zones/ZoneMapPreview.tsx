import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import { useAdapters } from '@/hooks/useServices';
import type { Bounds } from '@/lib/coordinates';
import { padBounds } from '@/lib/zoneGeometry';
import type { MapZone } from '@/services/device/mapView';
import { radii, spacing } from '@/theme';

const MARGIN_RATIO = 0.15;

interface ZoneMapPreviewProps {
  title: string;
  zones: readonly MapZone[];
  bounds: Bounds;
  height: number;
}

/** A picture, so that the screen scrolls over it, with a button that opens a movable map. */
export function ZoneMapPreview({
  title,
  zones,
  bounds,
  height,
}: ZoneMapPreviewProps): ReactElement {
  const { MapView } = useAdapters();
  const [isExpanded, setIsExpanded] = useState(false);
  const mapProps = {
    accessibilityLabel: `Map of ${title}`,
    initialBounds: padBounds(bounds, MARGIN_RATIO),
    zones,
  };
  return (
    <View style={[styles.frame, { height }]}>
      <MapView key={bounds.join()} {...mapProps} isInteractive={false} />
      <View style={styles.button}>
        <IconButton
          icon={ArrowsOutIcon}
          label="Enlarge map"
          variant="raised"
          onPress={() => setIsExpanded(true)}
        />
      </View>
      {isExpanded && (
        <FullScreenModal title={title} isScrollable={false} onDismiss={() => setIsExpanded(false)}>
          <MapView {...mapProps} />
        </FullScreenModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  button: { position: 'absolute', bottom: spacing.xs, right: spacing.xs },
});
