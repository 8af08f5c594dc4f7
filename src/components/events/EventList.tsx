import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/common/PagedList';
import type { EventResponse } from '@/services/api/generated';

import { EventCard } from './EventCard';
import { RsvpButton } from './RsvpButton';

interface EventListProps {
  query: UseQueryResult<unknown>;
  events: readonly EventResponse[];
  emptyState: ReactElement;
}

export function EventList({ query, events, emptyState }: EventListProps): ReactElement {
  return (
    <PagedList
      query={query}
      items={events}
      emptyState={emptyState}
      offlineMessage="These are the events you last loaded."
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={() => router.navigate(`/events/${event.id}`)}
          // Rows are recycled, and an open dialog must not pass to another event.
          accessory={<RsvpButton key={event.id} event={event} isCompact />}
        />
      )}
    />
  );
}
