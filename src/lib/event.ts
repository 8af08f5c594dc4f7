import type { EventKind, EventResponse } from '@/services/api/generated';

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  beach_clean: 'Beach clean',
  workshop: 'Workshop',
  survey_dive: 'Survey dive',
};

export const RSVP_MESSAGES_BY_CODE = {
  event_full: 'This event is full. A place opens if someone cancels.',
  event_started: 'This event has already started.',
  event_cancelled: 'The organiser cancelled this event.',
};

type RsvpState = 'cancelled' | 'going' | 'started' | 'full' | 'open';

function hasEventStarted(event: EventResponse, now: Date): boolean {
  return new Date(event.startsAt) <= now;
}

/** Follows the server's order of checks: an RSVP stands when the event fills or starts. */
export function getRsvpState(event: EventResponse, now: Date): RsvpState {
  if (event.cancelled) {
    return 'cancelled';
  }
  if (event.isGoing) {
    return 'going';
  }
  if (hasEventStarted(event, now)) {
    return 'started';
  }
  return event.capacity !== null && event.rsvpCount >= event.capacity ? 'full' : 'open';
}

/** `events` is sorted by start time. */
export function findNextRsvp(events: readonly EventResponse[], now: Date): EventResponse | null {
  return (
    events.find((event) => event.isGoing && !event.cancelled && !hasEventStarted(event, now)) ??
    null
  );
}

export function describePlaces({ capacity, rsvpCount }: EventResponse): string {
  if (capacity === null) {
    return rsvpCount === 0 ? 'Open to everyone' : `${rsvpCount} going · open to everyone`;
  }
  if (rsvpCount >= capacity) {
    return capacity === 1 ? 'The only place is taken' : `All ${capacity} places taken`;
  }
  return capacity === 1 ? '1 place left' : `${capacity - rsvpCount} of ${capacity} places left`;
}

/** Splits `events`, which is sorted latest first. The nearest to `now` leads each group. */
export function groupEventsByStart(
  events: readonly EventResponse[],
  now: Date,
): Record<'upcoming' | 'past', EventResponse[]> {
  const isUpcoming = (event: EventResponse): boolean =>
    !event.cancelled && !hasEventStarted(event, now);
  return {
    upcoming: events.filter(isUpcoming).reverse(),
    past: events.filter((event) => !isUpcoming(event)),
  };
}
