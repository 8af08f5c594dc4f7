import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { useAttendees } from '@/hooks/events/useAdminEvents';

export function AttendeesScreen({ eventId }: { eventId: string }): ReactElement {
  const query = useAttendees(eventId);
  // The server gives names only, in the order of the RSVPs.
  const attendees = query.data?.map((attendee, index) => ({ ...attendee, id: String(index + 1) }));
  return (
    <Screen title="Who’s coming" isScrollable={false}>
      <PagedList
        query={query}
        items={attendees ?? []}
        renderItem={({ id, displayName }) => (
          <ListGroup>
            <ListRow title={displayName} value={`#${id}`} leading={<Avatar name={displayName} />} />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            illustration="seal"
            title="No RSVPs yet"
            message="People show here as soon as they say they’re going."
          />
        }
      />
    </Screen>
  );
}
