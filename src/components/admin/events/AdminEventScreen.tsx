import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { EventDetails } from '@/components/events/EventDetails';
import { EventOverview } from '@/components/events/EventOverview';
import { useEvent } from '@/hooks/events/useEvent';
import { formatCount } from '@/lib/formatting';

import { CancelEventButton } from './CancelEventButton';

export function AdminEventScreen({ eventId }: { eventId: string }): ReactElement {
  const query = useEvent(eventId);
  return (
    <Screen
      title="Manage event"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      footer={
        query.data?.cancelled === false && (
          <Button
            label="Edit event"
            icon={PencilSimpleIcon}
            onPress={() => router.navigate(`/admin/events/${eventId}/edit`)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(event) => (
          <>
            {event.cancelled && (
              <Notice tone="danger" icon={XCircleIcon} title="This event is cancelled" />
            )}
            <EventOverview event={event} />
            <ListGroup>
              <ListRow
                icon={UsersThreeIcon}
                tone="info"
                title="Who’s coming"
                value={formatCount(event.rsvpCount, 'person', 'people')}
                onPress={() => router.navigate(`/admin/events/${eventId}/attendees`)}
              />
            </ListGroup>
            <EventDetails event={event} />
            {!event.cancelled && <CancelEventButton eventId={eventId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
