import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Touchable } from '@/components/common/Touchable';
import { REPORT_CATEGORIES, REPORT_CATEGORY_LABELS, type ReportCategory } from '@/lib/report';
import { colors, spacing, tones } from '@/theme';

import { CATEGORY_APPEARANCES } from './reportAppearance';

const LABEL = 'What did you see?';
/** Below this window width, divided by the font scale, a label would break inside a word. */
const MIN_TWO_COLUMN_WIDTH = 290;

interface CategoryFieldProps {
  value: ReportCategory | null;
  onChange: (category: ReportCategory) => void;
  error?: string;
}

export function CategoryField({ value, onChange, error }: CategoryFieldProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '48.7%';
  return (
    <Field label={LABEL} error={error}>
      <View role="radiogroup" aria-label={LABEL} style={styles.tiles}>
        {REPORT_CATEGORIES.map((category) => {
          const isSelected = category === value;
          const color = isSelected ? tones.info.foreground : colors.text;
          const CategoryIcon = CATEGORY_APPEARANCES[category].icon;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[
                inputFrameStyles.frame,
                styles.tile,
                { width: tileWidth },
                error !== undefined && inputFrameStyles.invalid,
                isSelected && styles.selected,
              ]}
            >
              <CategoryIcon size={24} color={color} />
              <AppText variant="captionStrong" color={color} style={styles.label}>
                {REPORT_CATEGORY_LABELS[category]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  tile: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.info.background },
  label: { flex: 1 },
});
