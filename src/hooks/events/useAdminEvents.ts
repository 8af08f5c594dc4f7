import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import {
  fetchAdminEvents,
  fetchAttendees,
  sendEventCancellation,
  sendEventChanges,
  sendNewEvent,
} from '@/services/api/events';
import type { AttendeeResponse, CreateEventRequest, EventResponse } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { storeEvent } from './useEvent';
import { EVENTS_KEY } from './useEvents';

/** The events of the admin's organisations, latest first. */
export function useAdminEvents(): UseQueryResult<EventResponse[]> {
  const { client } = useAccount();
  return useQuery({ queryKey: [...EVENTS_KEY, 'admin'], queryFn: () => fetchAdminEvents(client) });
}

export function useAttendees(eventId: string): UseQueryResult<AttendeeResponse[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: [...EVENTS_KEY, 'attendees', eventId],
    queryFn: () => fetchAttendees(client, eventId),
  });
}

/** Creates an event when `eventId` is `null`. */
export function useSaveEvent(
  eventId: string | null,
): UseMutationResult<EventResponse, Error, CreateEventRequest> {
  const { client, queryClient } = useAccount();
  const { adapters, toasts } = useServices();
  // Kept across attempts, so that a resend makes no duplicate.
  const [newEventId] = useState(() => adapters.system.createId());
  return useMutation({
    mutationFn: ({ orgId, ...fields }) =>
      eventId === null
        ? sendNewEvent(client, { ...fields, id: newEventId, orgId })
        : sendEventChanges(client, eventId, fields),
    onSuccess: (event) => {
      storeEvent(queryClient, event);
      toasts.showSuccess(eventId === null ? 'Event published' : 'Event updated');
    },
  });
}

export function useCancelEvent(eventId: string): UseMutationResult<EventResponse, Error, void> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationFn: () => sendEventCancellation(client, eventId),
    onSuccess: (event) => {
      storeEvent(queryClient, event);
      toasts.showSuccess('Event cancelled');
    },
  });
}
