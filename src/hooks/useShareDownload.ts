import type { SharedFile } from '@/services/device/files';

import { useAccount } from './useAccount';
import { useAdapters } from './useServices';

/**
 * Downloads `url` with the account's token and opens the share sheet. A failed download gives no
 * reason, so send an API request first: its error tells no signal from no session or no access.
 */
export function useShareDownload(): (file: SharedFile, url: string) => Promise<void> {
  const { credentials } = useAccount();
  const { files } = useAdapters();
  return async (file, url) =>
    files.shareDownload(file, url, { Authorization: `Bearer ${await credentials.getToken()}` });
}
