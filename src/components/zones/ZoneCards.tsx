import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { Tag } from '@/components/common/Tag';
import { useSpeciesById } from '@/hooks/useSpecies';
import { navigateToZone } from '@/hooks/zones/navigateToZone';
import type { Coordinates } from '@/lib/coordinates';
import { formatCount, formatLongDate } from '@/lib/formatting';
import { getSpeciesLabel } from '@/lib/species';
import { ZONE_TYPE_DESCRIPTIONS, ZONE_TYPE_LABELS, type Zone } from '@/lib/zone';
import { describeSeason, describeSpeciesLimit, describeZone, isZoneInForce } from '@/lib/zoneRules';
import { radii, shadows, spacing, tones } from '@/theme';

import { ZONE_APPEARANCES } from './zoneAppearance';
import { ZoneTypeTag } from './ZoneTypeTag';

export function ZoneSummaryCard({
  zone,
  isUserInside,
}: {
  zone: Zone;
  isUserInside: boolean;
}): ReactElement {
  const updateText = `Rules updated ${formatLongDate(parseISO(zone.updatedAt))}`;
  return (
    <Card style={styles.summary}>
      <View style={styles.tags}>
        <ZoneTypeTag type={zone.type} />
        {isUserInside && <Tag label="You’re here" tone="info" />}
      </View>
      <AppText role="heading" variant="heading">
        {zone.name}
      </AppText>
      <Caption>
        {zone.type === 'seasonal' ? updateText : `${describeSeason(zone)} · ${updateText}`}
      </Caption>
    </Card>
  );
}

export function ZoneSeasonCard({ zone }: { zone: Zone }): ReactElement {
  const status = isZoneInForce(zone, new Date()) ? (
    <Tag label="In force now" tone="seasonal" />
  ) : (
    <Tag label="Not in force now" tone="neutral" />
  );
  return (
    <Card title="Season" accessory={status}>
      <AppText>{describeSeason(zone)}</AppText>
    </Card>
  );
}

export function ZoneRulesCard({ zone }: { zone: Zone }): ReactElement {
  return (
    <Card title="Rules">
      {zone.rules.length === 0 && (
        <AppText>{`${ZONE_TYPE_DESCRIPTIONS[zone.type]} No detailed rules have been added yet.`}</AppText>
      )}
      {zone.rules.map((rule, index) => (
        <View key={index} style={styles.rule}>
          <View style={styles.ruleNumber}>
            <AppText variant="tag" color={tones.neutral.foreground}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.ruleText}>{rule}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function SpeciesLimitsCard({ zone }: { zone: Zone }): ReactElement {
  const speciesById = useSpeciesById();
  return (
    <Card title="Species limits" style={styles.list}>
      {zone.speciesLimits.map((limit) => {
        const { name, group } = getSpeciesLabel(
          { speciesId: limit.speciesId, speciesText: null },
          speciesById,
        );
        return (
          <ListRow
            key={limit.speciesId}
            leading={<SpeciesIllustration group={group} size={44} />}
            title={name}
            subtitle={describeSpeciesLimit(limit)}
          />
        );
      })}
    </Card>
  );
}

export function OtherZonesCard({
  zones,
  spot,
}: {
  zones: Zone[];
  spot: Coordinates | null;
}): ReactElement {
  return (
    <Card title="Also applies here" style={styles.list}>
      {zones.map((zone) => (
        <ListRow
          key={zone.id}
          {...ZONE_APPEARANCES[zone.type]}
          title={zone.name}
          subtitle={
            zone.speciesLimits.length > 0
              ? `${ZONE_TYPE_LABELS[zone.type]} · ${formatCount(zone.speciesLimits.length, 'species limit')}`
              : describeZone(zone)
          }
          onPress={() => navigateToZone(zone.id, spot ?? undefined)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, boxShadow: shadows.raised },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xxs },
  list: { gap: 0, paddingBottom: spacing.xs },
  rule: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  ruleNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: tones.neutral.background,
  },
  ruleText: { flex: 1 },
});
