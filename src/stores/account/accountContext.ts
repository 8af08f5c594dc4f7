import type { ApiClient } from '@/services/api/client';
import type { PhotoDirectory } from '@/services/device/files';
import type { KeyValueStorage } from '@/services/device/storage';

/** What each of an account's stores is created from. */
export interface AccountContext {
  /** Sends this account's token, and no other. */
  client: ApiClient;
  /** Holds this account's keys, and no other. */
  storage: KeyValueStorage;
  photoDirectory: PhotoDirectory;
  /** Starts the outbox after a save. Resolves when the attempt has ended, and never rejects. */
  requestSync(): Promise<void>;
  /** Whether there is a network and a valid session. */
  canSync(): boolean;
}
