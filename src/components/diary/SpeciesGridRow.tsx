import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { Touchable } from '@/components/common/Touchable';
import { TrendTag } from '@/components/insight/TrendTag';
import type { SpeciesTotal } from '@/lib/diaryIndex';
import { SPECIES_COLUMN_COUNT } from '@/lib/diaryRows';
import { formatNumber } from '@/lib/formatting';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';
import { calculateTrend, sumByMonth } from '@/lib/trend';
import { colors, radii, spacing, speciesGroupColors } from '@/theme';

interface SpeciesCardProps {
  total: SpeciesTotal;
  speciesById: SpeciesById;
  today: Date;
}

function SpeciesCard({ total, speciesById, today }: SpeciesCardProps): ReactElement {
  const { speciesKey, totalCount, entries } = total;
  const { name, scientificName, group } = getSpeciesLabel(entries[0].entry, speciesById);
  const trend = useMemo(() => calculateTrend(sumByMonth(entries, today)), [entries, today]);
  return (
    <Touchable
      aria-label={`${name}, ${formatNumber(totalCount)} in total, ${trend?.direction ?? 'no trend yet'}`}
      onPress={() => router.navigate({ pathname: '/species/[key]', params: { key: speciesKey } })}
      style={styles.card}
    >
      <View style={[styles.picture, { backgroundColor: speciesGroupColors[group] }]}>
        <Illustration name={group} size={92} />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="cardTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </AppText>
        <AppText
          variant={scientificName === null ? 'caption' : 'scientific'}
          color={colors.textSecondary}
          numberOfLines={1}
        >
          {scientificName ?? 'Not matched yet'}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="heading" color={colors.primary}>
            {formatNumber(totalCount)}
          </AppText>
          <View>{trend && <TrendTag direction={trend.direction} />}</View>
        </View>
      </View>
    </Touchable>
  );
}

interface SpeciesGridRowProps extends Omit<SpeciesCardProps, 'total'> {
  totals: SpeciesTotal[];
}

export function SpeciesGridRow({ totals, ...cardProps }: SpeciesGridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: SPECIES_COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {totals[columnIndex] && <SpeciesCard total={totals[columnIndex]} {...cardProps} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  picture: { height: 110, alignItems: 'center', justifyContent: 'center' },
  texts: { flexGrow: 1, gap: 2, padding: spacing.sm, paddingTop: 10 },
  name: { fontSize: 16, lineHeight: 20 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
    marginTop: 'auto',
    paddingTop: spacing.xxs,
  },
});
