import { TRANSFER_TIMEOUT_MS, type ApiClient } from './client';
import { listZones, type ZoneChangesResponse } from './generated';

/** A `cursor` of `null` fetches every zone. */
export async function fetchZoneChanges(
  client: ApiClient,
  cursor: string | null,
): Promise<ZoneChangesResponse> {
  const { data } = await listZones({
    client,
    query: { since: cursor ?? undefined },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}
