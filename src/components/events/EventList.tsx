import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineNotice } from '@/components/common/OfflineNotice';
import { PagedList } from '@/components/common/PagedList';
import type { EventResponse } from '@/services/api/generated';
import { sizes, spacing } from '@/theme';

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
      header={
        events.length > 0 && (
          <OfflineNotice message="These are the events you last loaded." style={styles.notice} />
        )
      }
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={() => router.navigate(`/events/${event.id}`)}
          accessory={<RsvpButton event={event} isCompact />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
