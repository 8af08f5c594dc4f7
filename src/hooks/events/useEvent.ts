import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isUnreachable } from '@/lib/errors';
import { RSVP_MESSAGES_BY_CODE } from '@/lib/event';
import { fetchEvent, sendRsvp } from '@/services/api/events';
import type { EventResponse } from '@/services/api/generated';

import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { EVENTS_KEY } from './useEvents';

function getEventKey(eventId: string): string[] {
  return [...EVENTS_KEY, 'detail', eventId];
}

/** Shows `event` at once, then refetches the lists, whose order and contents may have changed. */
export function storeEvent(queryClient: QueryClient, event: EventResponse): void {
  queryClient.setQueryData(getEventKey(event.id), event);
  queryClient.setQueryData<EventResponse[]>(EVENTS_KEY, (events) =>
    events?.map((listedEvent) => (listedEvent.id === event.id ? event : listedEvent)),
  );
  void queryClient.invalidateQueries({ queryKey: EVENTS_KEY });
}

/** Starts from the list's copy, which also keeps the event readable offline. */
export function useEvent(eventId: string): UseQueryResult<EventResponse> {
  const { client, queryClient } = useAccount();
  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: () => fetchEvent(client, eventId),
    initialData: () =>
      queryClient.getQueryData<EventResponse[]>(EVENTS_KEY)?.find(({ id }) => id === eventId),
  });
}

/** The mutation's variable is whether the user is going. */
export function useRsvp(eventId: string): UseMutationResult<EventResponse, Error, boolean> {
  const { client, queryClient } = useAccount();
  const { toasts } = useServices();
  return useMutation({
    mutationKey: ['rsvp', eventId],
    mutationFn: (isGoing) => sendRsvp(client, eventId, isGoing),
    onSuccess: (event) => {
      storeEvent(queryClient, event);
      toasts.showSuccess(event.isGoing ? 'You’re going. See you there!' : 'RSVP cancelled');
    },
    onError: (error) => {
      toasts.showError(error, RSVP_MESSAGES_BY_CODE);
      if (!isUnreachable(error)) {
        void queryClient.invalidateQueries({ queryKey: EVENTS_KEY });
      }
    },
  });
}
