import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { IconBadge } from '@/components/common/IconBadge';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import { useOrganisationName } from '@/hooks/adminZones/useOrganisationName';
import type { ZoneListItem } from '@/lib/adminZoneList';
import { formatCount } from '@/lib/formatting';
import { ZONE_TYPE_LABELS } from '@/lib/zone';
import { describeSeason } from '@/lib/zoneRules';
import { colors, radii, spacing } from '@/theme';

function describeContents({ rules, speciesLimits }: ZoneListItem): string {
  return [
    rules.length > 0 ? formatCount(rules.length, 'rule') : 'No rules yet',
    ...(speciesLimits.length > 0 ? [formatCount(speciesLimits.length, 'limit')] : []),
  ].join(' · ');
}

export const AdminZoneCard = memo(function AdminZoneCard({
  zone,
}: {
  zone: ZoneListItem;
}): ReactElement {
  const organisationName = useOrganisationName(zone.orgId);
  const appearance = ZONE_APPEARANCES[zone.type];
  return (
    <Touchable onPress={() => router.navigate(`/admin/zones/${zone.id}`)} style={styles.card}>
      <IconBadge {...appearance} size={48} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{zone.name}</AppText>
        {organisationName !== undefined && <Caption>{organisationName}</Caption>}
        {zone.type === 'seasonal' && <Caption>{describeSeason(zone)}</Caption>}
        <View style={styles.tags}>
          <Tag label={ZONE_TYPE_LABELS[zone.type]} tone={appearance.tone} />
          {zone.hasSeasonEnded && (
            <Tag label="Season ended" tone="warning" icon={ClockCountdownIcon} />
          )}
          <Caption>{describeContents(zone)}</Caption>
        </View>
      </View>
      <CaretRightIcon size={16} color={colors.textSecondary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    marginTop: spacing.xxs,
  },
});
