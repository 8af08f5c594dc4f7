import { FlashList } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { useSpeciesSearch } from '@/hooks/form/useSpeciesSearch';
import { useAccount } from '@/hooks/useAccount';
import type { SpeciesReference } from '@/lib/species';
import { MAX_SPECIES_TEXT_LENGTH } from '@/lib/speciesSearch';
import { colors, radii, sizes, spacing } from '@/theme';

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
  function close(): void {
    Keyboard.dismiss();
    onDismiss();
  }
  return (
    <FullScreenModal title={title} isScrollable={false} onDismiss={close}>
      <SearchContent
        {...contentProps}
        onSelect={(species) => {
          close();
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
        <TextField
          label="Search species"
          isLabelHidden
          icon={MagnifyingGlassIcon}
          placeholder="Search by name"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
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
          <EmptyResults
            isTableMissing={isTableMissing}
            hasQuery={text !== ''}
            allowsFreeText={allowsFreeText}
          />
        }
      />
    </>
  );
}

interface EmptyResultsProps {
  isTableMissing: boolean;
  hasQuery: boolean;
  allowsFreeText: boolean;
}

function EmptyResults({
  isTableMissing,
  hasQuery,
  allowsFreeText,
}: EmptyResultsProps): ReactElement {
  const account = useAccount();
  const [isSyncing, setIsSyncing] = useState(false);

  async function downloadTable(): Promise<void> {
    setIsSyncing(true);
    await account.syncEverything();
    setIsSyncing(false);
  }

  if (isTableMissing) {
    const advice = allowsFreeText ? ' For now, type the name in your own words.' : '';
    return (
      <EmptyState
        illustration="turtle"
        title="No species list yet"
        message={`It downloads once, as soon as you have signal.${advice}`}
        action={{
          label: 'Try again',
          variant: 'secondary',
          isBusy: isSyncing,
          onPress: downloadTable,
        }}
      />
    );
  }
  return hasQuery ? (
    <EmptyState
      illustration="cephalopod"
      title="No match in the list"
      message="Try another spelling or name."
    />
  ) : (
    <EmptyState
      illustration="fish"
      title="What was it?"
      message="Search by any name you know it by. It works with no signal."
    />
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
