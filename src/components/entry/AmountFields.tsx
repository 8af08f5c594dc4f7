import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/common/Field';
import { NumberField } from '@/components/form/NumberField';
import type { EntryFields } from '@/hooks/entry/useEntryForm';
import { NUMBER_RULES } from '@/lib/entryValidation';
import { spacing } from '@/theme';

import { CountStepper } from './CountStepper';

const COUNT_WIDTH = 140;
const MEASURE_WIDTH = 96;

const MEASURES_BY_KIND = {
  catch: [
    { name: 'lengthCm', label: 'Length' },
    { name: 'weightKg', label: 'Weight' },
  ],
  sighting: [{ name: 'distanceM', label: 'Distance' }],
} as const;

/** The count and the measures. These wrap below it on a small phone or with large text. */
export function AmountFields({ form }: { form: EntryFields }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const measures = MEASURES_BY_KIND[form.values.kind];

  function bindField(name: keyof typeof NUMBER_RULES): {
    value: string;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  } {
    return {
      value: form.values[name],
      onChangeText: (text) => form.setField(name, text),
      onBlur: () => form.validateField(name),
    };
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <CountStepper
          {...bindField('count')}
          error={form.getError('count')}
          style={[styles.count, { flexBasis: COUNT_WIDTH * fontScale }]}
        />
        <View style={[styles.measures, { flexBasis: measures.length * MEASURE_WIDTH * fontScale }]}>
          {measures.map(({ name, label }) => (
            <NumberField
              key={name}
              label={label}
              unit={NUMBER_RULES[name].unit}
              isInteger={name === 'distanceM'}
              isInvalid={form.getError(name) !== undefined}
              {...bindField(name)}
              style={styles.measure}
            />
          ))}
        </View>
      </View>
      {/* Below the row, because a measure's column is too narrow for a sentence. */}
      {measures.map(({ name }) => (
        <FieldError key={name} error={form.getError(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  count: { flexGrow: 1, flexShrink: 1 },
  measures: { flexGrow: 3, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  measure: { flex: 1 },
});
