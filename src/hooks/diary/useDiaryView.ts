import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { EMPTY_FILTER, type DiaryFilter } from '@/lib/diaryFilter';

import { useAccount } from '../useAccount';

export interface DiaryView {
  tab: 'entries' | 'species';
  filter: DiaryFilter;
  /** `null` while the search field is closed. */
  query: string | null;
  /** Set when another screen led here. The list scrolls to the entry, or to its top for `null`. */
  scrollTarget: { entryId: string | null } | null;
}

type UpdateDiaryView = (changes: Partial<DiaryView>) => void;

const INITIAL_VIEW: DiaryView = {
  tab: 'entries',
  filter: EMPTY_FILTER,
  query: null,
  scrollTarget: null,
};

/** What the Diary shows. A new entry resets it, and so does the route's `speciesKey`. */
export function useDiaryView(): [DiaryView, UpdateDiaryView] {
  const { diary } = useAccount();
  const navigation = useNavigation<{ setParams(params: { speciesKey: undefined }): void }>();
  const { speciesKey } = useLocalSearchParams<{ speciesKey?: string }>();
  const unseenEntryId = useStore(diary.unseenEntryId);
  const [view, setView] = useState(INITIAL_VIEW);

  useFocusEffect(
    useCallback(() => {
      if (unseenEntryId !== null) {
        setView({ ...INITIAL_VIEW, scrollTarget: { entryId: unseenEntryId } });
        diary.unseenEntryId.setState(null, true);
      }
    }, [diary, unseenEntryId]),
  );

  useFocusEffect(
    useCallback(() => {
      if (speciesKey !== undefined) {
        const filter = { ...EMPTY_FILTER, speciesKey };
        setView({ ...INITIAL_VIEW, filter, scrollTarget: { entryId: null } });
        navigation.setParams({ speciesKey: undefined });
      }
    }, [navigation, speciesKey]),
  );

  const updateView = useCallback<UpdateDiaryView>(
    (changes) => setView((current) => ({ ...current, scrollTarget: null, ...changes })),
    [],
  );
  return [view, updateView];
}
