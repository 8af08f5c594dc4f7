import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Illustration } from '@/components/common/Illustration';
import { navigateBack } from '@/hooks/navigateBack';
import type { SpeciesLabel } from '@/lib/species';
import { colors, sizes, spacing, speciesGroupColors, typography } from '@/theme';

/** How far the first card reaches into the hero. */
const CARD_OVERLAP = spacing.xl;
const DRAWING_WIDTH_RATIO = 0.37;
const MAX_LARGE_TITLE_LENGTH = 18;

export function InsightHero({ species }: { species: SpeciesLabel }): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { name, scientificName, group } = species;
  return (
    <View
      style={[
        styles.hero,
        { paddingTop: insets.top + spacing.xs, backgroundColor: speciesGroupColors[group] },
      ]}
    >
      <View style={styles.texts}>
        <IconButton
          icon={CaretLeftIcon}
          label="Back"
          variant="translucent"
          onPress={navigateBack}
        />
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          style={styles.name}
        >
          {name}
        </AppText>
        {scientificName !== null && (
          <AppText variant="scientific" color={colors.textSecondary} style={styles.scientificName}>
            {scientificName}
          </AppText>
        )}
      </View>
      <Illustration name={group} size={width * DRAWING_WIDTH_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    marginBottom: -CARD_OVERLAP,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: CARD_OVERLAP,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  texts: { flex: 1, alignSelf: 'stretch', paddingBottom: spacing.lg },
  name: { marginTop: 'auto', paddingTop: spacing.sm },
  scientificName: { fontSize: typography.body.fontSize, lineHeight: typography.body.lineHeight },
});
