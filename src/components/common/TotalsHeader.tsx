import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, pluralizeNoun } from '@/lib/formatting';
import { colors, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { HeadingIllustration } from './HeadingIllustration';
import type { IllustrationName } from './Illustration';

export interface Total {
  count: number;
  /** In the singular. */
  noun: string;
}

interface TotalsHeaderProps {
  illustration: IllustrationName;
  title?: string;
  subtitle?: string;
  totals?: readonly Total[];
}

/** The first content of a `Screen` with `hasBackdrop`: a title and large counts beside a drawing. */
export function TotalsHeader({
  illustration,
  title,
  subtitle,
  totals = [],
}: TotalsHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color={tones.neutral.foreground}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.totals}>
          {totals.map(({ count, noun }) => (
            <View key={noun} accessible style={styles.total}>
              <AppText variant="count" color={colors.primary}>
                {formatNumber(count)}
              </AppText>
              <AppText>{pluralizeNoun(count, noun)}</AppText>
            </View>
          ))}
        </View>
      </View>
      <HeadingIllustration name={illustration} size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  total: { paddingTop: spacing.xs },
});
