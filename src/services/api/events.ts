import type { ApiClient } from './client';
import {
  cancelEvent,
  cancelRsvp,
  createEvent,
  createRsvp,
  getEvent,
  listAdminEvents,
  listEventAttendees,
  listEvents,
  updateEvent,
  type AttendeeResponse,
  type CreateEventRequest,
  type EventResponse,
  type UpdateEventRequest,
} from './generated';

/** Resolves to the upcoming events, soonest first. */
export async function fetchEvents(client: ApiClient): Promise<EventResponse[]> {
  const { data } = await listEvents({ client });
  return data.events;
}

export async function fetchEvent(client: ApiClient, eventId: string): Promise<EventResponse> {
  const { data } = await getEvent({ client, path: { event_id: eventId } });
  return data;
}

export async function sendRsvp(
  client: ApiClient,
  eventId: string,
  isGoing: boolean,
): Promise<EventResponse> {
  const sendRequest = isGoing ? createRsvp : cancelRsvp;
  const { data } = await sendRequest({ client, path: { event_id: eventId } });
  return data;
}

/** Resolves to the events of the admin's organisations, latest first. */
export async function fetchAdminEvents(client: ApiClient): Promise<EventResponse[]> {
  const { data } = await listAdminEvents({ client });
  return data.events;
}

/** A resend with the same `id` updates the stored event. */
export async function sendNewEvent(
  client: ApiClient,
  body: CreateEventRequest,
): Promise<EventResponse> {
  const { data } = await createEvent({ client, body });
  return data;
}

export async function sendEventChanges(
  client: ApiClient,
  eventId: string,
  body: UpdateEventRequest,
): Promise<EventResponse> {
  const { data } = await updateEvent({ client, path: { event_id: eventId }, body });
  return data;
}

export async function sendEventCancellation(
  client: ApiClient,
  eventId: string,
): Promise<EventResponse> {
  const { data } = await cancelEvent({ client, path: { event_id: eventId } });
  return data;
}

export async function fetchAttendees(
  client: ApiClient,
  eventId: string,
): Promise<AttendeeResponse[]> {
  const { data } = await listEventAttendees({ client, path: { event_id: eventId } });
  return data.attendees;
}
