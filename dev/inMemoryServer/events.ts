import { addDays } from 'date-fns';

import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';

export interface EventsResource {
  routes: Route[];
  putEvent(event: Api.EventResponse, attendeeNames?: string[]): void;
  listEvents(): Api.EventResponse[];
}

/** Returns a beach clean in a week, with places left. */
export function createEvent(overrides: Partial<Api.EventResponse> = {}): Api.EventResponse {
  return {
    id: crypto.randomUUID(),
    orgId: crypto.randomUUID(),
    organisationName: 'Channel Coast Alliance',
    kind: 'beach_clean',
    title: 'Winter clean-up',
    description: 'Gloves and bags are provided.',
    startsAt: addDays(new Date(), 7).toISOString(),
    place: 'Hollywood Beach, Oxnard',
    lat: null,
    lng: null,
    capacity: 30,
    rsvpCount: 18,
    cancelled: false,
    isGoing: false,
    ...overrides,
  };
}

export function createEventsResource(): EventsResource {
  const events = new Map<string, Api.EventResponse>();
  const attendeeNamesByEventId = new Map<string, string[]>();

  function listEvents(): Api.EventResponse[] {
    return [...events.values()].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  }

  function getEvent(id: string): Api.EventResponse {
    const event = events.get(id);
    if (!event) throw new HttpError(404, 'not_found');
    return event;
  }

  function storeEvent(event: Api.EventResponse): Api.EventResponse {
    events.set(event.id, event);
    return event;
  }

  function createRsvp(event: Api.EventResponse): Api.EventResponse {
    if (event.cancelled) throw new HttpError(409, 'event_cancelled');
    if (event.isGoing) return event;
    if (new Date(event.startsAt) <= new Date()) throw new HttpError(409, 'event_started');
    if (event.rsvpCount === event.capacity) throw new HttpError(409, 'event_full');
    return storeEvent({ ...event, isGoing: true, rsvpCount: event.rsvpCount + 1 });
  }

  function cancelRsvp(event: Api.EventResponse): Api.EventResponse {
    return storeEvent({
      ...event,
      isGoing: false,
      rsvpCount: event.rsvpCount - Number(event.isGoing),
    });
  }

  return {
    listEvents,
    putEvent: (event, attendeeNames = []) => {
      storeEvent(event);
      attendeeNamesByEventId.set(event.id, attendeeNames);
    },
    routes: [
      defineRoute<Api.ListEventsData, Api.EventList>('GET', '/events', () => ({
        events: listEvents().filter((event) => event.isGoing || !event.cancelled),
      })),
      defineRoute<Api.GetEventData, Api.EventResponse>('GET', '/events/{event_id}', ({ path }) =>
        getEvent(path.event_id),
      ),
      defineRoute<Api.CreateRsvpData, Api.EventResponse>(
        'POST',
        '/events/{event_id}/rsvp',
        ({ path }) => createRsvp(getEvent(path.event_id)),
      ),
      defineRoute<Api.CancelRsvpData, Api.EventResponse>(
        'DELETE',
        '/events/{event_id}/rsvp',
        ({ path }) => cancelRsvp(getEvent(path.event_id)),
      ),
      defineRoute<Api.ListAdminEventsData, Api.EventList>('GET', '/admin/events', () => ({
        events: listEvents().reverse(),
      })),
      defineRoute<Api.CreateEventData, Api.EventResponse>('POST', '/admin/events', ({ body }) =>
        storeEvent(
          createEvent({
            ...body,
            id: body.id ?? crypto.randomUUID(),
            orgId: body.orgId ?? '',
            rsvpCount: 0,
          }),
        ),
      ),
      defineRoute<Api.UpdateEventData, Api.EventResponse>(
        'PUT',
        '/admin/events/{event_id}',
        ({ path, body }) => storeEvent({ ...getEvent(path.event_id), ...body }),
      ),
      defineRoute<Api.CancelEventData, Api.EventResponse>(
        'POST',
        '/admin/events/{event_id}/cancel',
        ({ path }) => storeEvent({ ...getEvent(path.event_id), cancelled: true }),
      ),
      defineRoute<Api.ListEventAttendeesData, Api.AttendeeList>(
        'GET',
        '/admin/events/{event_id}/attendees',
        ({ path }) => ({
          attendees: (attendeeNamesByEventId.get(path.event_id) ?? []).map((displayName) => ({
            displayName,
          })),
        }),
      ),
    ],
  };
}
