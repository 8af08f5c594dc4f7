import { TRANSFER_TIMEOUT_MS, type ApiClient } from './client';
import {
  pullEntries,
  pushEntries,
  type EntryInput,
  type EntryPage,
  type EntryResult,
} from './generated';

export const MAX_PUSH_SIZE = 500;
const PAGE_SIZE = 1000;

/** Resolves to one result for each of `entries`, in order. */
export async function sendEntries(
  client: ApiClient,
  entries: EntryInput[],
): Promise<EntryResult[]> {
  const { data } = await pushEntries({ client, body: { entries }, timeout: TRANSFER_TIMEOUT_MS });
  return data.results;
}

export async function fetchEntryPage(client: ApiClient, cursor: string | null): Promise<EntryPage> {
  const { data } = await pullEntries({
    client,
    query: { cursor: cursor ?? undefined, limit: PAGE_SIZE },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}
