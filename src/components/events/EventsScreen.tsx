import { useFocusEffect } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { TabHeader } from '@/components/common/TabHeader';
import { useEvents } from '@/hooks/events/useEvents';

import { EventList } from './EventList';

export function EventsScreen(): ReactElement {
  const query = useEvents();
  const { refetch } = query;
  // A tab stays mounted, and places are taken while it is out of sight.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <>
      <TabHeader title="Events" subtitle="Lend a hand, learn something" illustration="turtle" />
      <EventList
        query={query}
        events={query.data ?? []}
        emptyState={
          <EmptyState
            illustration="seal"
            title="No events coming up"
            message="Beach cleans, workshops and survey dives will show here."
            action={{
              label: 'Check again',
              icon: ArrowClockwiseIcon,
              isBusy: query.isFetching,
              onPress: refetch,
            }}
          />
        }
      />
    </>
  );
}
