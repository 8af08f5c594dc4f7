import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { createZoneListItems, type ZoneListItem } from '@/lib/adminZoneList';
import type { Zone } from '@/lib/zone';
import {
  fetchAdminZone,
  fetchAdminZones,
  sendZoneChanges,
  sendZoneDeletion,
} from '@/services/api/adminZones';
import type { ZoneUpdateRequest } from '@/services/api/generated';

const ZONE_LIST_KEY = ['admin', 'zones'];

export function useAdminZones(): UseQueryResult<ZoneListItem[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: ZONE_LIST_KEY,
    queryFn: async () => createZoneListItems(await fetchAdminZones(client), new Date()),
  });
}

/** Never cached, so that an edit starts from the zone as it is now. */
export function useAdminZone(zoneId: string): UseQueryResult<Zone> {
  const { client } = useAccount();
  return useQuery({
    queryKey: ['admin', 'zone', zoneId],
    queryFn: () => fetchAdminZone(client, zoneId),
    gcTime: 0,
  });
}

/** Returns a function that brings the admin's list and the phone's own zone cache up to date. */
export function useRefreshZones(): () => void {
  const { client, queryClient } = useAccount();
  const { zones } = useServices();
  return useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: ZONE_LIST_KEY });
    // The change is on the server; after a failure here, the daily refresh brings it.
    zones.refresh(client).catch(() => undefined);
  }, [client, queryClient, zones]);
}

export function useUpdateZone(zoneId: string): UseMutationResult<Zone, Error, ZoneUpdateRequest> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: (changes) => sendZoneChanges(client, zoneId, changes),
    onSuccess: useRefreshZones(),
  });
}

export function useDeleteZone(zoneId: string): UseMutationResult<void, Error, void> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => sendZoneDeletion(client, zoneId),
    onSuccess: useRefreshZones(),
  });
}
