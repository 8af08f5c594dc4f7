import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useEvents } from '@/hooks/events/useEvents';

import { EventList } from './EventList';

export function MyEventsScreen(): ReactElement {
  const query = useEvents();
  return (
    <Screen title="My events" isScrollable={false}>
      <EventList
        query={query}
        events={query.data?.filter((event) => event.isGoing) ?? []}
        emptyState={
          <EmptyState
            illustration="turtle"
            title="Nothing planned yet"
            message="RSVP to a beach clean, workshop or survey dive and it will show here."
            action={{ label: 'Find an event', onPress: () => router.dismissTo('/events') }}
          />
        }
      />
    </Screen>
  );
}
