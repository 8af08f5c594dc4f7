import { FlashList } from '@shopify/flash-list';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { FullScreenModal } from '@/components/common/FullScreenModal';
import { IconBadge } from '@/components/common/IconBadge';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { Touchable } from '@/components/common/Touchable';
import { useSpeciesSearch } from '@/hooks/form/useSpeciesSearch';
import { useAccount } from '@/hooks/useAccount';
import type { SpeciesReference } from '@/lib/species';
import { MAX_SPECIES_TEXT_LENGTH } from '@/lib/speciesSearch';
import { colors, sizes, spacing } from '@/theme';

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
  const account = useAccount();
  const [query, setQuery] = useState(initialQuery);
  const { results, isTableMissing } = useSpeciesSearch(query, allowsFreeText);
  const text = query.trim();

  const freeTextRow = allowsFreeText && text !== '' && (
    <ListRow
      title={`Use “${text}”`}
      subtitle="Your own words. You can match it later."
      leading={<IconBadge icon={PencilSimpleIcon} tone="info" size={44} />}
      onPress={() => onSelect({ speciesId: null, speciesText: text })}
    />
  );
  return (
    <>
      <View style={styles.header}>
        <TextField
          label="Search species"
          isLabelHidden
          icon={MagnifyingGlassIcon}
          placeholder="Common or scientific name"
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
        {isTableMissing && (
          <Notice
            tone="neutral"
            icon={CloudArrowDownIcon}
            title="The species list isn’t on your phone yet"
            message={`It downloads when you have signal.${allowsFreeText ? ' For now, type the name in your own words.' : ''}`}
            action={{ label: 'Try now', onPress: account.syncEverything }}
          />
        )}
      </View>
      <FlashList
        data={results}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.md }}
        ListHeaderComponent={
          text === '' && results.length > 0 ? (
            <AppText variant="captionStrong" color={colors.textSecondary} style={styles.heading}>
              Your species
            </AppText>
          ) : (
            <>{freeTextRow}</>
          )
        }
        renderItem={({ item: { reference, label, otherName } }) => (
          <Touchable aria-label={label.name} onPress={() => onSelect(reference)} style={styles.row}>
            <SpeciesSummary label={label} otherName={otherName} />
          </Touchable>
        )}
        ListEmptyComponent={
          isTableMissing ? null : (
            <EmptyState
              illustration={text === '' ? 'fish' : 'cephalopod'}
              title={text === '' ? 'What was it?' : 'No match in the list'}
              message={
                text === ''
                  ? 'Search by any name you know it by. It works with no signal.'
                  : 'Check the spelling, or try another name for it.'
              }
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xxs },
  clear: { marginRight: -spacing.sm },
  list: { paddingHorizontal: sizes.screenMargin },
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
});
