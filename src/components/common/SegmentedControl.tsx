import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: Icon;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(({ value: optionValue, label, icon: OptionIcon }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? colors.text : tones.neutral.foreground;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xxs, bottom: spacing.xxs }}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {OptionIcon && <OptionIcon size={20} color={color} />}
            <AppText
              variant="bodyStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.inset,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.subtle },
  label: { flexShrink: 1 },
});
