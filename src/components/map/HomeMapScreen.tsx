import { router } from 'expo-router';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FloatingButton } from '@/components/common/FloatingButton';
import { IconButton } from '@/components/common/IconButton';
import { useEntryMarkers } from '@/hooks/map/useEntryMarkers';
import { useHomeCamera } from '@/hooks/map/useHomeCamera';
import { usePosition } from '@/hooks/usePosition';
import { useAdapters } from '@/hooks/useServices';
import { navigateToZone } from '@/hooks/zones/navigateToZone';
import { useMapZones } from '@/hooks/zones/useMapZones';
import { shadows, sizes, spacing } from '@/theme';

import { EntriesAtSpotSheet } from './EntriesAtSpotSheet';
import { LegendSheet } from './LegendSheet';
import { MapStatus } from './MapStatus';

/** The height of the row with the Report and Log buttons, with its margin. */
const BUTTON_ROW_HEIGHT = spacing.md + sizes.button;

export function HomeMapScreen(): ReactElement {
  const { MapView } = useAdapters();
  const { fix } = usePosition();
  const { mapRef, initialBounds, stopAutomaticMoves, centerOnPosition } = useHomeCamera();
  const [visibleBounds, setVisibleBounds] = useState(initialBounds);
  const zones = useMapZones(visibleBounds);
  const markers = useEntryMarkers();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [entryIdsAtSpot, setEntryIdsAtSpot] = useState<ReadonlySet<string> | null>(null);

  const handleMarkersPress = useCallback((entryIds: string[]) => {
    if (entryIds.length === 1) {
      router.navigate(`/entries/${entryIds[0]}`);
    } else {
      setEntryIdsAtSpot(new Set(entryIds));
    }
  }, []);

  function openEntryFromSheet(entryId: string): void {
    setEntryIdsAtSpot(null);
    router.navigate(`/entries/${entryId}`);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onTouchStart={stopAutomaticMoves}>
        <MapView
          ref={mapRef}
          accessibilityLabel="Map of protected zones and your entries"
          initialBounds={initialBounds}
          bottomInset={BUTTON_ROW_HEIGHT}
          zones={zones}
          markers={markers}
          position={fix}
          onBoundsChange={setVisibleBounds}
          onZonePress={navigateToZone}
          onMarkersPress={handleMarkersPress}
        />
      </View>
      <MapStatus />
      <View style={styles.controls}>
        <IconButton
          icon={StackIcon}
          label="Map legend"
          variant="raised"
          onPress={() => setIsLegendOpen(true)}
        />
        {centerOnPosition && (
          <IconButton
            icon={CrosshairIcon}
            label="Go to my position"
            variant="raised"
            onPress={centerOnPosition}
          />
        )}
      </View>
      <Button
        label="Report"
        icon={FlagIcon}
        variant="surface"
        isCompact
        onPress={() => router.navigate('/reports/new')}
        style={styles.report}
      />
      <FloatingButton label="Log" icon={PlusIcon} onPress={() => router.navigate('/entries/new')} />
      {isLegendOpen && <LegendSheet onDismiss={() => setIsLegendOpen(false)} />}
      {entryIdsAtSpot && (
        <EntriesAtSpotSheet
          entryIds={entryIdsAtSpot}
          onSelect={openEntryFromSheet}
          onDismiss={() => setEntryIdsAtSpot(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: BUTTON_ROW_HEIGHT + spacing.md,
    gap: spacing.xs,
  },
  report: {
    position: 'absolute',
    left: sizes.screenMargin,
    bottom: spacing.lg,
    maxWidth: '45%',
    boxShadow: shadows.raised,
  },
});
