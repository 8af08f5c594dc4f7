import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Field } from '@/components/common/Field';
import { Illustration } from '@/components/common/Illustration';
import { inputFrameStyles } from '@/components/common/inputFrameStyles';
import { Touchable } from '@/components/common/Touchable';
import { SpeciesSearch } from '@/components/form/SpeciesSearch';
import { SpeciesSummary } from '@/components/form/SpeciesSummary';
import type { EntryFields } from '@/hooks/entry/useEntryForm';
import { useAccount } from '@/hooks/useAccount';
import { useSpeciesById } from '@/hooks/useSpecies';
import { listSpeciesSuggestions } from '@/lib/entryForm';
import { getSpeciesKey, getSpeciesLabel } from '@/lib/species';
import { colors, radii, spacing } from '@/theme';

interface SpeciesFieldProps {
  form: EntryFields;
  hasSuggestions: boolean;
}

export function SpeciesField({ form, hasSuggestions }: SpeciesFieldProps): ReactElement {
  const { species, kind } = form.values;
  const speciesById = useSpeciesById();
  // Read once, so that a sync cannot reorder the chips under the user's thumb.
  const [entries] = useState(useAccount().diary.listEntries);
  const [isSearching, setIsSearching] = useState(false);
  const suggestions = useMemo(
    () => (hasSuggestions ? listSpeciesSuggestions(entries, kind) : []),
    [entries, hasSuggestions, kind],
  );
  const label = species && getSpeciesLabel(species, speciesById);
  const selectedKey = species && getSpeciesKey(species);
  const error = form.getError('species');

  return (
    <View style={styles.section}>
      <Field label="Species" error={error}>
        <Touchable
          aria-label={label ? `Species: ${label.name}` : 'Choose a species'}
          onPress={() => setIsSearching(true)}
          style={[
            inputFrameStyles.frame,
            styles.frame,
            label && inputFrameStyles.focused,
            error !== undefined && inputFrameStyles.invalid,
          ]}
        >
          {label ? (
            <SpeciesSummary label={label} />
          ) : (
            <AppText color={colors.textSecondary} style={styles.placeholder}>
              {kind === 'catch' ? 'What did you catch?' : 'What did you see?'}
            </AppText>
          )}
          <MagnifyingGlassIcon size={20} color={colors.textSecondary} />
        </Touchable>
      </Field>
      {suggestions.length > 0 && (
        <ChipRow key={kind}>
          {suggestions.map((suggestion) => {
            const key = getSpeciesKey(suggestion);
            const { name, group } = getSpeciesLabel(suggestion, speciesById);
            return (
              <Chip
                key={key}
                label={name}
                isSelected={key === selectedKey}
                leading={
                  <View style={styles.chipDrawing}>
                    <Illustration name={group} size={24} />
                  </View>
                }
                onPress={() => form.setField('species', suggestion)}
              />
            );
          })}
        </ChipRow>
      )}
      {isSearching && (
        <SpeciesSearch
          initialQuery={species?.speciesText ?? ''}
          onSelect={(selected) => form.setField('species', selected)}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  frame: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 7,
    paddingRight: 14,
  },
  placeholder: { flex: 1, paddingLeft: 7 },
  chipDrawing: {
    marginLeft: -spacing.xs,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
