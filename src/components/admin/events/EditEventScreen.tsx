import type { ReactElement } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { useEvent } from '@/hooks/events/useEvent';

import { EventForm } from './EventForm';

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  const { data: event, error, refetch } = useEvent(eventId);
  if (event) {
    return <EventForm event={event} />;
  }
  return (
    <Screen title="Edit event" backKind="close">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}
