import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupHeading } from '@/components/common/GroupHeading';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import type { DiaryView } from '@/hooks/diary/useDiaryView';
import { useAccount } from '@/hooks/useAccount';
import { getDateOfDay } from '@/lib/diaryIndex';
import { getRowKey, type DiaryRow } from '@/lib/diaryRows';
import { formatCount, formatDayLabel } from '@/lib/formatting';
import { getSpeciesLabel, type SpeciesById } from '@/lib/species';
import { sizes, spacing } from '@/theme';

import { EntryRow } from './EntryRow';
import { SpeciesGridRow } from './SpeciesGridRow';
import { StatusBarCover } from './StatusBarCover';

/** A new entry's position, as a fraction of the list's height: above the toast and Log button. */
const NEW_ENTRY_VIEW_POSITION = 0.6;

interface DiaryListProps {
  rows: DiaryRow[];
  scrollTarget: DiaryView['scrollTarget'];
  speciesById: SpeciesById;
  today: Date;
  header: ReactElement;
  emptyState: ReactElement;
  onMatch: (speciesKey: string) => void;
}

export function DiaryList({
  rows,
  scrollTarget,
  speciesById,
  today,
  header,
  emptyState,
  onMatch,
}: DiaryListProps): ReactElement {
  const { syncEverything } = useAccount();
  const listRef = useRef<FlashListRef<DiaryRow>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(listRef);

  const scrollToEntry = useEffectEvent((entryId: string | null) => {
    const index = rows.findIndex((row) => row.type === 'entry' && row.entry.id === entryId);
    if (index < 0) {
      listRef.current?.scrollToTop({ animated: false });
    } else if (index === rows.length - 1) {
      // scrollToIndex stops before the bottom padding, which leaves the row under the Log button.
      listRef.current?.scrollToEnd({ animated: false });
    } else {
      void listRef.current?.scrollToIndex({ index, viewPosition: NEW_ENTRY_VIEW_POSITION });
    }
  });
  useEffect(() => {
    if (scrollTarget && isLoaded) {
      scrollToEntry(scrollTarget.entryId);
    }
  }, [isLoaded, scrollTarget]);

  function renderRow(row: DiaryRow): ReactElement {
    switch (row.type) {
      case 'day':
        return (
          <GroupHeading
            title={formatDayLabel(getDateOfDay(row.dayNumber), today)}
            countText={formatCount(row.entryCount, 'entry', 'entries')}
          />
        );
      case 'entry':
        return (
          <EntryRow
            entry={row.entry}
            species={getSpeciesLabel(row.entry, speciesById)}
            isHighlighted={row.entry.id === scrollTarget?.entryId}
            onMatch={() => onMatch(row.speciesKey)}
          />
        );
      case 'species':
        return <SpeciesGridRow totals={row.totals} speciesById={speciesById} today={today} />;
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // By default the list would keep its old first row in view, and hide what is new above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={syncEverything} />}
        contentContainerStyle={rows.length > 0 ? styles.content : styles.emptyContent}
        onLoad={() => setIsLoaded(true)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
      />
      {isScrolled && <StatusBarCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButtonClearance },
  emptyContent: { flexGrow: 1 },
  row: { paddingHorizontal: sizes.screenMargin, paddingBottom: 10 },
});
