import type { ApiClient } from './client';
import { getScienceSummary, type ScienceSummary } from './generated';

export async function fetchScienceSummary(client: ApiClient): Promise<ScienceSummary> {
  const { data } = await getScienceSummary({ client });
  return data;
}

export function getScienceArchiveUrl(client: ApiClient): string {
  return `${client.getConfig().baseURL}/admin/science/archive`;
}
