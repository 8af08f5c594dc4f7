import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';
import { Tag } from '@/components/common/Tag';
import { Touchable } from '@/components/common/Touchable';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import type { ZoneListItem } from '@/lib/adminZoneList';
import { formatCount } from '@/lib/formatting';
import { ZONE_TYPE_LABELS } from '@/lib/zone';
import { describeSeason } from '@/lib/zoneRules';
import { colors, radii, spacing } from '@/theme';

function describeContents({ type, rules, speciesLimits }: ZoneListItem): string {
  return [
    ZONE_TYPE_LABELS[type],
    rules.length > 0 ? formatCount(rules.length, 'rule') : 'No rules yet',
    ...(speciesLimits.length > 0 ? [formatCount(speciesLimits.length, 'limit')] : []),
  ].join(' · ');
}

export const AdminZoneCard = memo(function AdminZoneCard({
  zone,
}: {
  zone: ZoneListItem;
}): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(`/admin/zones/${zone.id}`)} style={styles.card}>
      <IconBadge {...ZONE_APPEARANCES[zone.type]} size={44} />
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {zone.name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {describeContents(zone)}
        </AppText>
        {zone.type === 'seasonal' && (
          <AppText variant="caption" color={colors.textSecondary}>
            {describeSeason(zone)}
          </AppText>
        )}
        {zone.hasSeasonEnded && (
          <View style={styles.flag}>
            <Tag label="Season ended" tone="warning" icon={ClockCountdownIcon} />
          </View>
        )}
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
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
  flag: { flexDirection: 'row', marginTop: spacing.xxs },
});
