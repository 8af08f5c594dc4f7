import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchEvents } from '@/services/api/events';
import type { EventResponse } from '@/services/api/generated';
import { PERSISTED_QUERY_META } from '@/stores/account/queryCache';

import { useAccount } from '../useAccount';

export const EVENTS_KEY = ['events'];

/** The upcoming events, soonest first. Readable offline. */
export function useEvents(): UseQueryResult<EventResponse[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: EVENTS_KEY,
    queryFn: () => fetchEvents(client),
    meta: PERSISTED_QUERY_META,
  });
}
