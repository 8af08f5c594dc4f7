import { FlashList } from '@shopify/flash-list';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/common/SearchField';
import { Touchable } from '@/components/common/Touchable';
import { useSpeciesSearch } from '@/hooks/form/useSpeciesSearch';
import type { SpeciesReference } from '@/lib/species';
import { MAX_SPECIES_TEXT_LENGTH } from '@/lib/speciesSearch';
import { colors, radii, sizes, spacing } from '@/theme';

import { EmptySpeciesResults } from './EmptySpeciesResults';
import { SpeciesSummary } from './SpeciesSummary';

interface SpeciesSearchProps {
  title?: string;
  initialQuery?: string;
  /** `false` offers only the table's species, so `speciesId` is never `null`. */
  allowsFreeText?: boolean;
  /** Called after `onDismiss`. */
  onSelect: (species: SpeciesReference) => void;
  onDismiss: () => void;
}

/** A full-screen species picker. Open while it is mounted. */
export function SpeciesSearch({
  title = 'Species',
  onDismiss,
  onSelect,
  ...contentProps
}: SpeciesSearchProps): ReactElement {
  function closeSearch(): void {
    Keyboard.dismiss();
    onDismiss();
  }
  return (
    <FullScreenModal title={title} isScrollable={false} onDismiss={closeSearch}>
      <SearchContent
        {...contentProps}
        onSelect={(species) => {
          closeSearch();
          onSelect(species);
        }}
      />
    </FullScreenModal>
  );
}

/** Holds the query inside the portal, because a portal passes props on one render late. */
function SearchContent({
  initialQuery = '',
  allowsFreeText = true,
  onSelect,
}: Omit<SpeciesSearchProps, 'title' | 'onDismiss'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState(initialQuery);
  const { results, isTableMissing } = useSpeciesSearch(query, allowsFreeText);
  const text = query.trim();

  const freeTextRow =
    allowsFreeText && text !== '' ? (
      <View style={styles.freeText}>
        <ListRow
          title={`Use “${text}”`}
          subtitle="Match it to a species later"
          icon={PencilSimpleIcon}
          tone="info"
          onPress={() => onSelect({ speciesId: null, speciesText: text })}
        />
      </View>
    ) : null;
  const heading =
    text === '' ? (
      <AppText variant="captionStrong" color={colors.textSecondary} style={styles.heading}>
        Your species
      </AppText>
    ) : null;

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label="Search species"
          placeholder="Search by name"
          autoFocus
          maxLength={MAX_SPECIES_TEXT_LENGTH}
          value={query}
          onChangeText={setQuery}
          trailing={
            query !== '' && (
              <View style={styles.clear}>
                <IconButton
                  icon={XIcon}
                  label="Clear search"
                  variant="plain"
                  onPress={() => setQuery('')}
                />
              </View>
            )
          }
        />
      </View>
      <FlashList
        data={results}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.md }}
        // Free text follows the matches. Without any, it leads, so that the keyboard cannot hide it.
        ListHeaderComponent={results.length > 0 ? heading : freeTextRow}
        ListFooterComponent={results.length > 0 ? freeTextRow : null}
        renderItem={({ item: { reference, label, otherName } }) => (
          <Touchable aria-label={label.name} onPress={() => onSelect(reference)} style={styles.row}>
            <SpeciesSummary label={label} otherName={otherName} />
          </Touchable>
        )}
        ListEmptyComponent={
          <EmptySpeciesResults
            isTableMissing={isTableMissing}
            hasQuery={text !== ''}
            allowsFreeText={allowsFreeText}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
  clear: { marginRight: -spacing.sm },
  list: { paddingHorizontal: sizes.screenMargin },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  freeText: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
});
