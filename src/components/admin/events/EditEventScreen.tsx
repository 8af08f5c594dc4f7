import type { ReactElement } from 'react';

import { QueryPlaceholder } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useEvent } from '@/hooks/events/useEvent';

import { EventForm } from './EventForm';

export function EditEventScreen({ eventId }: { eventId: string }): ReactElement {
  const query = useEvent(eventId);
  if (query.data) {
    return <EventForm event={query.data} />;
  }
  return (
    <Screen title="Edit event" backKind="close">
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
