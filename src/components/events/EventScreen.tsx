import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/common/OfflineNotice';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useEvent } from '@/hooks/events/useEvent';
import { getRsvpState, RSVP_MESSAGES_BY_CODE } from '@/lib/event';
import type { EventResponse } from '@/services/api/generated';

import { EventDetails } from './EventDetails';
import { EventOverview } from './EventOverview';
import { RsvpButton } from './RsvpButton';

const NOTICES = {
  going: { tone: 'success', icon: CheckCircleIcon, title: 'You’re going' },
  full: { tone: 'neutral', icon: UsersThreeIcon, title: RSVP_MESSAGES_BY_CODE.event_full },
  started: { tone: 'neutral', icon: ClockIcon, title: RSVP_MESSAGES_BY_CODE.event_started },
  cancelled: { tone: 'danger', icon: XCircleIcon, title: RSVP_MESSAGES_BY_CODE.event_cancelled },
} as const;

function RsvpFooter({ event }: { event: EventResponse }): ReactElement {
  const state = getRsvpState(event, new Date());
  return (
    <>
      {state !== 'open' && <Notice {...NOTICES[state]} />}
      {(state === 'open' || state === 'going') && <RsvpButton event={event} />}
    </>
  );
}

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  const query = useEvent(eventId);
  return (
    <Screen
      title="Event"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      footer={query.data && <RsvpFooter event={query.data} />}
    >
      <QueryContent query={query}>
        {(event) => (
          <>
            <OfflineNotice message="This is the event as you last loaded it." />
            <EventOverview event={event} />
            <EventDetails event={event} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
