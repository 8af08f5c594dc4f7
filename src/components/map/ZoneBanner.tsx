import { formatDistanceToNowStrict } from 'date-fns';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { GpsIcon } from 'phosphor-react-native/src/icons/Gps';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import { useZoneBanner } from '@/hooks/map/useZoneBanner';
import { useEnableLocation } from '@/hooks/useEnableLocation';
import { navigateToZone } from '@/hooks/zones/navigateToZone';
import { useZoneDownload } from '@/hooks/zones/useZoneDownload';
import { formatNumber } from '@/lib/formatting';
import type { Zone, ZoneType } from '@/lib/zone';
import { describeSeason, getMainRule } from '@/lib/zoneRules';
import { radii, shadows, spacing } from '@/theme';

import { BannerCard, type BannerCardProps } from './BannerCard';

/** More would cover the map. Zone Detail lists them all. */
const MAX_OTHER_ZONES = 2;

const ZONE_TYPE_PHRASES: Record<ZoneType, string> = {
  no_take: 'a no-take zone',
  restricted: 'a restricted zone',
  seasonal: 'a seasonal closure',
  general: 'a general zone',
};

function ZonesMissingBanner(): ReactElement {
  const { isRefreshing, refreshZones } = useZoneDownload();
  return (
    <BannerCard
      icon={CloudArrowDownIcon}
      tone="warning"
      title="Zones not downloaded yet"
      message={isRefreshing ? 'Downloading them now…' : 'Tap to try again when you have signal.'}
      onPress={isRefreshing ? undefined : refreshZones}
    />
  );
}

interface DoubtfulPositionBannerProps extends Pick<BannerCardProps, 'icon' | 'title'> {
  cause: string;
  zone: Zone | undefined;
}

function DoubtfulPositionBanner({
  cause,
  zone,
  ...cardProps
}: DoubtfulPositionBannerProps): ReactElement {
  return (
    <BannerCard
      {...cardProps}
      tone="warning"
      message={`${cause} ${zone ? `You may be in ${zone.name}.` : 'A zone may still apply here.'}`}
      onPress={zone && (() => navigateToZone(zone.id))}
    />
  );
}

function CurrentZoneBanner({ zone, otherZones }: { zone: Zone; otherZones: Zone[] }): ReactElement {
  return (
    <>
      <BannerCard
        {...ZONE_APPEARANCES[zone.type]}
        overline={`You’re in ${ZONE_TYPE_PHRASES[zone.type]}`}
        title={zone.name}
        message={getMainRule(zone)}
        onPress={() => navigateToZone(zone.id)}
      />
      {otherZones.slice(0, MAX_OTHER_ZONES).map(({ id, name, type }) => (
        <Touchable
          key={id}
          hitSlop={spacing.sm}
          onPress={() => navigateToZone(id)}
          style={styles.otherZone}
        >
          <Tag {...ZONE_APPEARANCES[type]} label={`Also in ${name}`} />
        </Touchable>
      ))}
    </>
  );
}

export function ZoneBanner(): ReactElement {
  const state = useZoneBanner();
  const enableLocation = useEnableLocation();
  switch (state.kind) {
    case 'inZone':
      return <CurrentZoneBanner zone={state.zone} otherZones={state.otherZones} />;
    case 'outOfSeason':
      return (
        <BannerCard
          icon={ZONE_APPEARANCES.seasonal.icon}
          tone="neutral"
          overline="Closure not in force now"
          title={state.zone.name}
          message={describeSeason(state.zone)}
          onPress={() => navigateToZone(state.zone.id)}
        />
      );
    case 'noZone':
      return (
        <BannerCard
          icon={CompassIcon}
          tone="info"
          title="No known zone here"
          message="Local fishing rules still apply."
        />
      );
    case 'locating':
      return (
        <BannerCard
          icon={GpsIcon}
          tone="neutral"
          title="Finding your position…"
          message="It’s quickest under open sky."
        />
      );
    case 'locationOff':
      return (
        <BannerCard
          icon={GpsSlashIcon}
          tone="warning"
          title="Location is off"
          message="Turn it on to see which zone you’re in."
          onPress={enableLocation}
        />
      );
    case 'oldPosition':
      return (
        <DoubtfulPositionBanner
          icon={ClockCountdownIcon}
          title="Position is old"
          cause={`From ${formatDistanceToNowStrict(state.fix.timestamp)} ago.`}
          zone={state.zone}
        />
      );
    case 'approximatePosition':
      return (
        <DoubtfulPositionBanner
          icon={GpsIcon}
          title="Position is approximate"
          cause={`Within ${formatNumber((state.fix.accuracyM ?? 0) / 1000)} km.`}
          zone={state.zone}
        />
      );
    case 'zonesMissing':
      return <ZonesMissingBanner />;
  }
}

const styles = StyleSheet.create({
  otherZone: { maxWidth: '100%', borderRadius: radii.round, boxShadow: shadows.subtle },
});
