import type { ApiClient } from './client';
import { requestDeletion, type ExportAccountData } from './generated';

const EXPORT_PATH: ExportAccountData['url'] = '/me/export';

export async function requestAccountDeletion(client: ApiClient): Promise<void> {
  await requestDeletion({ client });
}

/** The archive is streamed to disk by the file store, so it does not pass through `client`. */
export function getAccountExportUrl(client: ApiClient): string {
  return `${client.getConfig().baseURL}${EXPORT_PATH}`;
}
