import { TRANSFER_TIMEOUT_MS, type ApiClient } from './client';
import { listSpecies, type SpeciesRecord } from './generated';

export async function fetchSpecies(client: ApiClient): Promise<SpeciesRecord[]> {
  const { data } = await listSpecies({ client, timeout: TRANSFER_TIMEOUT_MS });
  return data.species;
}
