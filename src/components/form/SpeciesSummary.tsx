import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Caption } from '@/components/common/Caption';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import type { SpeciesLabel } from '@/lib/species';
import { colors, spacing } from '@/theme';

interface SpeciesSummaryProps {
  label: SpeciesLabel;
  otherName?: string;
}

/** A species' drawing and names, for a row. */
export function SpeciesSummary({ label, otherName }: SpeciesSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <SpeciesIllustration group={label.group} size={44} />
      <View style={styles.names}>
        <AppText variant="cardTitle">{label.name}</AppText>
        {label.scientificName !== null && label.scientificName !== label.name && (
          <AppText variant="scientific" color={colors.textSecondary}>
            {label.scientificName}
          </AppText>
        )}
        {otherName !== undefined && <Caption>{`Also called ${otherName}`}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
});
