import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SkeletonList } from '@/components/common/SkeletonList';
import { navigateBack } from '@/hooks/navigateBack';
import { useZoneDownload } from '@/hooks/zones/useZoneDownload';
import { useZone } from '@/hooks/zones/useZones';
import { useZoneSurroundings } from '@/hooks/zones/useZoneSurroundings';
import type { Coordinates } from '@/lib/coordinates';
import type { Zone } from '@/lib/zone';
import { colors, shadows, sizes, spacing } from '@/theme';

import {
  OtherZonesCard,
  SpeciesLimitsCard,
  ZoneRulesCard,
  ZoneSeasonCard,
  ZoneSummaryCard,
} from './ZoneCards';
import { ZoneMapHeader } from './ZoneMapHeader';

const MAP_HEIGHT_RATIO = 0.3;
/** The summary card covers this much of the map. */
const CARD_OVERLAP = spacing.xxl;

function MissingZone(): ReactElement {
  const { isDownloaded, isRefreshing, refreshZones } = useZoneDownload();
  return (
    <Screen title="Zone">
      {isRefreshing ? (
        <SkeletonList />
      ) : (
        <EmptyState
          illustration="coral"
          title={isDownloaded ? 'Zone not found' : 'Zones not downloaded yet'}
          message={
            isDownloaded
              ? 'It may have been removed, or be newer than the zones on your phone.'
              : 'Download them once, and they work without signal.'
          }
          action={{
            label: isDownloaded ? 'Update zones' : 'Download zones',
            onPress: refreshZones,
          }}
        />
      )}
    </Screen>
  );
}

function ZoneDetail({ zone, spot }: { zone: Zone; spot: Coordinates | null }): ReactElement {
  const { shape, fix, isUserInside, otherZones } = useZoneSurroundings(zone, spot);
  const { refreshZones } = useZoneDownload();
  const insets = useSafeAreaInsets();
  const mapHeight = insets.top + useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const headerOffset = mapHeight - CARD_OVERLAP - insets.top - sizes.header;
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  return (
    <View style={styles.screen}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsMapScrolledAway(nativeEvent.contentOffset.y > headerOffset)
        }
        refreshControl={<PullToRefresh onRefresh={refreshZones} />}
      >
        <View style={[styles.map, { height: mapHeight }]}>
          {shape && <ZoneMapHeader shape={shape} position={fix} bottomInset={CARD_OVERLAP} />}
        </View>
        <View style={styles.cards}>
          <ZoneSummaryCard zone={zone} isUserInside={isUserInside} />
          {zone.type === 'seasonal' && <ZoneSeasonCard zone={zone} />}
          <ZoneRulesCard zone={zone} />
          {zone.speciesLimits.length > 0 && <SpeciesLimitsCard zone={zone} />}
          {otherZones.length > 0 && <OtherZonesCard zones={otherZones} spot={spot} />}
          <Caption align="center">This is a guide. The official rules always prevail.</Caption>
        </View>
      </ScrollView>
      {isMapScrolledAway ? (
        <View style={styles.header}>
          <ScreenHeader title={zone.name} />
        </View>
      ) : (
        <View style={[styles.back, { top: insets.top + spacing.xs }]}>
          <IconButton icon={CaretLeftIcon} label="Back" variant="raised" onPress={navigateBack} />
        </View>
      )}
      <ScreenFooter>
        <Button
          label="Report in this zone"
          icon={FlagIcon}
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/reports/new', params: { zoneId: zone.id } })}
        />
      </ScreenFooter>
    </View>
  );
}

interface ZoneDetailScreenProps {
  zoneId: string;
  /** The point on the map that the user tapped. */
  spot: Coordinates | null;
}

export function ZoneDetailScreen({ zoneId, spot }: ZoneDetailScreenProps): ReactElement {
  const zone = useZone(zoneId);
  return zone ? <ZoneDetail key={zone.id} zone={zone} spot={spot} /> : <MissingZone />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { backgroundColor: colors.sea },
  cards: {
    gap: spacing.sm,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xl,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
    boxShadow: shadows.subtle,
  },
  back: { position: 'absolute', left: sizes.screenMargin },
});
