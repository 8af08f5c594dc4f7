import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { Controller, useFieldArray, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { NumberField } from '@/components/form/NumberField';
import { SpeciesSearch } from '@/components/form/SpeciesSearch';
import { SpeciesSummary } from '@/components/form/SpeciesSummary';
import type { ZoneFormControl } from '@/hooks/adminZones/useZoneForm';
import type { FieldScroll } from '@/hooks/form/useFieldScroll';
import { useSpeciesById } from '@/hooks/useSpecies';
import { MAX_SPECIES_LIMIT_COUNT, type ZoneFormValues } from '@/lib/adminZoneForm';
import { getSpeciesLabel, type SpeciesReference } from '@/lib/species';
import { colors, radii, spacing } from '@/theme';

import { SectionHeading } from '../SectionHeading';

interface SpeciesLimitFieldsProps extends Pick<FieldScroll, 'trackFields'> {
  control: ZoneFormControl;
}

/** Gives each invalid limit a key of its own, so that the form scrolls to that limit. */
export function flattenLimitErrors({
  speciesLimits,
  ...errors
}: FieldErrors<ZoneFormValues>): object {
  const limitErrors = Object.entries(speciesLimits ?? {}).map(([index, error]) => [
    `speciesLimits.${index}`,
    error,
  ]);
  return { ...errors, ...Object.fromEntries(limitErrors) };
}

export function SpeciesLimitFields({
  control,
  trackFields,
}: SpeciesLimitFieldsProps): ReactElement {
  const speciesById = useSpeciesById();
  const { fields, append, remove } = useFieldArray({ control, name: 'speciesLimits' });
  const [isSearching, setIsSearching] = useState(false);

  function addLimit({ speciesId }: SpeciesReference): void {
    if (speciesId !== null && !fields.some((limit) => limit.speciesId === speciesId)) {
      append({ speciesId, minLengthCm: '', bagLimit: '' });
    }
  }

  return (
    <>
      <SectionHeading
        title="Species limits"
        hint="Fishers are told when a catch is under size or over the day’s limit."
      />
      {fields.map(({ id, speciesId }, index) => {
        const label = getSpeciesLabel({ speciesId, speciesText: null }, speciesById);
        return (
          <View key={id} onLayout={trackFields(`speciesLimits.${index}`)} style={styles.limit}>
            <View style={styles.header}>
              <SpeciesSummary label={label} />
              <IconButton
                icon={XIcon}
                label={`Remove ${label.name}`}
                variant="plain"
                color={colors.textSecondary}
                onPress={() => remove(index)}
              />
            </View>
            <View style={styles.numbers}>
              <Controller
                control={control}
                name={`speciesLimits.${index}.minLengthCm`}
                render={({ field, fieldState }) => (
                  <NumberField
                    label="Minimum"
                    aria-label={`Minimum length of ${label.name}`}
                    unit="cm"
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                    style={styles.number}
                  />
                )}
              />
              <Controller
                control={control}
                name={`speciesLimits.${index}.bagLimit`}
                rules={{ deps: [`speciesLimits.${index}.minLengthCm`] }}
                render={({ field, fieldState }) => (
                  <NumberField
                    label="Bag limit"
                    aria-label={`Bag limit of ${label.name}`}
                    unit="a day"
                    isInteger
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                    style={styles.number}
                  />
                )}
              />
            </View>
          </View>
        );
      })}
      {fields.length < MAX_SPECIES_LIMIT_COUNT && (
        <Button
          label="Add a species"
          icon={PlusIcon}
          variant="secondary"
          isCompact
          onPress={() => setIsSearching(true)}
        />
      )}
      {isSearching && (
        <SpeciesSearch
          allowsFreeText={false}
          onSelect={addLimit}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limit: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  numbers: { flexDirection: 'row', gap: spacing.xs },
  number: { flex: 1 },
});
