import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SessionExpiredNotice } from '@/components/account/SessionExpiredNotice';
import { FloatingButton } from '@/components/common/FloatingButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDiaryIndex } from '@/hooks/diary/useDiaryIndex';
import { useDiaryRows } from '@/hooks/diary/useDiaryRows';
import { useDiaryView } from '@/hooks/diary/useDiaryView';
import { useRestore } from '@/hooks/diary/useRestore';
import { useToday } from '@/hooks/diary/useToday';
import { useSpeciesById } from '@/hooks/useSpecies';
import { EMPTY_FILTER } from '@/lib/diaryFilter';
import type { SpeciesTotal } from '@/lib/diaryIndex';
import { sizes, spacing } from '@/theme';

import { EmptyDiary, NoMatches } from './DiaryEmptyStates';
import { DiaryHeader } from './DiaryHeader';
import { DiaryList } from './DiaryList';
import { FilterChips } from './FilterChips';
import { MatchSpeciesFlow } from './MatchSpeciesFlow';
import { PhotoRestoreCard, RestoreNotice } from './RestoreNotices';
import { UnsentNotices } from './UnsentNotices';

const TABS = [
  { value: 'entries', label: 'Entries' },
  { value: 'species', label: 'Species' },
] as const;

function openNewEntry(): void {
  router.navigate('/entries/new');
}

export function DiaryScreen(): ReactElement {
  const index = useDiaryIndex();
  const speciesById = useSpeciesById();
  const today = useToday();
  const restore = useRestore();
  const [view, updateView] = useDiaryView();
  const rows = useDiaryRows(index, view, speciesById);
  const [totalToMatch, setTotalToMatch] = useState<SpeciesTotal | null>(null);
  const hasEntries = index.entries.length > 0;

  function followMatchedSpecies(previousKey: string, speciesKey: string): void {
    if (view.filter.speciesKey === previousKey) {
      updateView({ filter: { ...view.filter, speciesKey } });
    }
  }

  const header = (
    <>
      <DiaryHeader
        index={index}
        query={view.query}
        onQueryChange={(query) => updateView({ query })}
      >
        {hasEntries && (
          <SegmentedControl
            accessibilityLabel="Show"
            options={TABS}
            value={view.tab}
            onChange={(tab) => updateView({ tab })}
          />
        )}
      </DiaryHeader>
      <View style={styles.controls}>
        <SessionExpiredNotice />
        <RestoreNotice restore={restore} />
        <PhotoRestoreCard />
        <UnsentNotices />
        {hasEntries && view.tab === 'entries' && (
          <FilterChips
            index={index}
            filter={view.filter}
            speciesById={speciesById}
            today={today}
            onChange={(filter) => updateView({ filter })}
          />
        )}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <DiaryList
        rows={rows}
        scrollTarget={view.scrollTarget}
        speciesById={speciesById}
        today={today}
        header={header}
        emptyState={
          hasEntries ? (
            <NoMatches
              tab={view.tab}
              onClear={() => updateView({ filter: EMPTY_FILTER, query: null })}
            />
          ) : (
            <EmptyDiary restore={restore} onLog={openNewEntry} />
          )
        }
        onMatch={(speciesKey) => setTotalToMatch(index.totalsBySpeciesKey.get(speciesKey) ?? null)}
      />
      {rows.length > 0 && <FloatingButton label="Log" icon={PlusIcon} onPress={openNewEntry} />}
      <MatchSpeciesFlow
        total={totalToMatch}
        onMatched={followMatchedSpecies}
        onClose={() => setTotalToMatch(null)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
