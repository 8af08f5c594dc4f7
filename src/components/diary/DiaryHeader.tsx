import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GradientHeader } from '@/components/common/GradientHeader';
import { IconButton } from '@/components/common/IconButton';
import { Illustration } from '@/components/common/Illustration';
import { SearchField } from '@/components/common/SearchField';
import type { DiaryIndex } from '@/lib/diaryIndex';
import { formatNumber, pluralizeNoun } from '@/lib/formatting';
import { colors, sizes, spacing } from '@/theme';

const MAX_QUERY_LENGTH = 100;
const MAX_WHALE_SIZE = 128;

interface DiaryHeaderProps {
  index: DiaryIndex;
  /** `null` closes the search field. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
  children: ReactNode;
}

function Counter({ count, noun }: { count: number; noun: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${count} ${noun}`}>
      <AppText variant="count" color={colors.primary}>
        {formatNumber(count)}
      </AppText>
      <AppText>{noun}</AppText>
    </View>
  );
}

/** Shrinks to the width that the counts leave. */
function Whale(): ReactElement {
  const [width, setWidth] = useState(MAX_WHALE_SIZE);
  return (
    <View
      style={styles.whaleContainer}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.whale}>
        <Illustration name="whale" size={Math.min(width, MAX_WHALE_SIZE)} />
      </View>
    </View>
  );
}

export function DiaryHeader({
  index,
  query,
  onQueryChange,
  children,
}: DiaryHeaderProps): ReactElement {
  const entryCount = index.entries.length;
  const isSearching = query !== null;
  return (
    <GradientHeader>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          Diary
        </AppText>
        {entryCount > 0 && (
          <IconButton
            icon={isSearching ? XIcon : MagnifyingGlassIcon}
            label={isSearching ? 'Close search' : 'Search'}
            variant="translucent"
            onPress={() => onQueryChange(isSearching ? null : '')}
          />
        )}
      </View>
      {entryCount > 0 && isSearching && (
        <SearchField
          label="Search your diary"
          placeholder="Species, gear or note"
          value={query}
          onChangeText={onQueryChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          style={styles.search}
        />
      )}
      {entryCount > 0 && !isSearching && (
        <View style={styles.counters}>
          <Counter count={entryCount} noun={pluralizeNoun(entryCount, 'entry', 'entries')} />
          <Counter count={index.totalsBySpeciesKey.size} noun="species" />
          <Whale />
        </View>
      )}
      {children || <View style={styles.spacer} />}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  search: { marginVertical: spacing.sm },
  counters: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  whaleContainer: { flex: 1, pointerEvents: 'none' },
  whale: { position: 'absolute', right: 0, bottom: -spacing.lg },
  spacer: { height: spacing.xl },
});
