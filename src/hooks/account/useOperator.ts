import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { useServices } from '@/hooks/useServices';
import type { OperatorContact } from '@/services/api/generated';
import { fetchOperator } from '@/services/api/profile';
import { PERSISTED_QUERY_META } from '@/stores/account/queryCache';

const MAX_AGE_MS = millisecondsInDay;

/** The signed-in layout calls it too, so that the contact is stored before it is needed offline. */
export function useOperator(): UseQueryResult<OperatorContact> {
  const { publicClient } = useServices();
  return useQuery({
    queryKey: ['operator'],
    queryFn: () => fetchOperator(publicClient),
    staleTime: MAX_AGE_MS,
    meta: PERSISTED_QUERY_META,
  });
}
