import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Caption } from '@/components/common/Caption';
import { ListRow } from '@/components/common/ListRow';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { ZONE_APPEARANCES } from '@/components/zones/zoneAppearance';
import { ZONE_TYPE_DESCRIPTIONS, ZONE_TYPE_LABELS, ZONE_TYPES, type ZoneType } from '@/lib/zone';
import { radii, tones, zoneColors } from '@/theme';

const SWATCH_SIZE = 44;

function ZoneSwatch({ type }: { type: ZoneType }): ReactElement {
  const { icon: ZoneIcon, tone } = ZONE_APPEARANCES[type];
  const { fill, outline } = zoneColors[type];
  return (
    <View style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]}>
      <ZoneIcon size={22} color={tones[tone].foreground} weight="bold" />
    </View>
  );
}

export function LegendSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <BottomSheet title="Map legend" onDismiss={onDismiss}>
      <View>
        {ZONE_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<ZoneSwatch type={type} />}
            title={ZONE_TYPE_LABELS[type]}
            subtitle={ZONE_TYPE_DESCRIPTIONS[type]}
          />
        ))}
        <ListRow
          leading={<SpeciesIllustration group="fish" size={SWATCH_SIZE} />}
          title="Your entries"
          subtitle="Only you see them. A number counts nearby entries."
        />
      </View>
      <Caption>
        Tap a zone to read its rules. Zones stay on your phone, so they work without signal.
      </Caption>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.inset,
  },
});
