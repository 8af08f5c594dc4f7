import type { QueryClient } from '@tanstack/react-query';

import { createApiClient, type ApiClient } from '@/services/api/client';
import type { PhotoDirectory } from '@/services/device/files';
import { createAccountStorage } from '@/services/storage/accountStorage';
import { createOutbox, type Outbox } from '@/services/sync/outbox';
import { createRetryingTask } from '@/services/sync/retryingTask';

import type { PhoneServices } from '../phoneServices';
import { openZoneAlerts, type ZoneAlerts } from '../zoneAlerts';
import type { AccountContext } from './accountContext';
import { createCredentials, type Credentials } from './credentials';
import { openDiary, type Diary } from './diary';
import { openDrafts, type Drafts } from './drafts';
import { deleteUnusedPhotoFiles } from './localData';
import { createPhotoPicks, type PhotoPicks } from './photoPicks';
import { openProfileStore, type ProfileStore } from './profile';
import { openProjects, type Projects } from './projects';
import { openQueryCache } from './queryCache';
import { openReports, type Reports } from './reports';

/** Everything that belongs to the signed-in user. */
export interface Account {
  id: string;
  client: ApiClient;
  credentials: Credentials;
  photoDirectory: PhotoDirectory;
  photoPicks: PhotoPicks;
  queryClient: QueryClient;
  profile: ProfileStore;
  drafts: Drafts;
  diary: Diary;
  projects: Projects;
  reports: Reports;
  outbox: Outbox;
  zoneAlerts: ZoneAlerts;
  /** Sends all that waits and refreshes all that is old. Never rejects. */
  syncEverything(): Promise<void>;
  close(): Promise<void>;
}

interface OpenAccountOptions {
  phone: PhoneServices;
  userId: string;
  onAccountDeleted: () => void;
}

export async function openAccount({
  phone,
  userId,
  onAccountDeleted,
}: OpenAccountOptions): Promise<Account> {
  const { adapters, connectivity } = phone;
  const storage = createAccountStorage(adapters.storage, userId);
  const photoDirectory = await adapters.files.openPhotoDirectory(userId);
  const credentials = createCredentials(adapters.tokenStore);
  const client = createApiClient({
    apiUrl: adapters.apiUrl,
    httpAdapter: adapters.httpAdapter,
    getToken: credentials.getToken,
    onSettled: (error) => {
      connectivity.recordRequestOutcome(error);
      if (error?.code === 'account_deleted') {
        onAccountDeleted();
      } else if (error?.kind === 'unauthorized') {
        credentials.markExpired();
      }
    },
  });
  const canSync = (): boolean =>
    connectivity.store.getState().isConnected && !credentials.store.getState().isExpired;
  const context: AccountContext = {
    client,
    storage,
    photoDirectory,
    canSync,
    requestSync: () => outbox.syncDueRecords(),
  };

  const profile = await openProfileStore(context, credentials);
  const drafts = await openDrafts(storage);
  const diary = await openDiary(context);
  const projects = await openProjects(context);
  const reports = await openReports(context, drafts);
  const channels = [diary.channel, projects.channel, reports.channel];
  const queryCache = await openQueryCache(storage);
  const outbox = createOutbox({ channels, client, photoDirectory, canSync });
  const refreshTasks = [
    profile.syncTask,
    diary.photoTask,
    projects.refreshTask,
    createRetryingTask({ run: () => phone.speciesCatalog.refreshIfOld(client), canRun: canSync }),
    createRetryingTask({
      run: () => phone.zones.refreshIfOld(client),
      canRun: canSync,
      getNextRunTime: (runStartTime) => {
        const expiryTime = phone.zones.getExpiryTime();
        return expiryTime > runStartTime ? expiryTime : Infinity;
      },
    }),
  ];

  // Only now is no photo held by an open form or an Undo. A failure costs only disk space.
  const recordPhotos = outbox.channels.flatMap(({ collection }) =>
    collection.store.getState().flatMap((record) => record.photos),
  );
  await deleteUnusedPhotoFiles(photoDirectory, [...recordPhotos, ...drafts.listPhotos()]).catch(
    () => undefined,
  );

  async function refreshServerData(): Promise<void> {
    await Promise.all([
      ...refreshTasks.map((task) => task.requestRun()),
      queryCache.queryClient.invalidateQueries(),
    ]);
  }

  async function syncEverything(): Promise<void> {
    await Promise.all([outbox.syncAllRecords(), refreshServerData()]);
  }

  const zoneAlerts = openZoneAlerts(phone, profile);
  const unsubscribe = connectivity.store.subscribe((state, previous) => {
    if (state.isConnected && !previous.isConnected) {
      void syncEverything();
    } else if (state.isForeground && !previous.isForeground) {
      void outbox.syncDueRecords();
      void refreshServerData();
    }
  });

  return {
    id: userId,
    client,
    credentials,
    photoDirectory,
    photoPicks: createPhotoPicks(storage, adapters.photoPicker),
    queryClient: queryCache.queryClient,
    profile,
    drafts,
    diary,
    projects,
    reports,
    outbox,
    zoneAlerts,
    syncEverything,
    close: async () => {
      unsubscribe();
      outbox.stop();
      refreshTasks.forEach((task) => task.stop());
      queryCache.close();
      await Promise.all([zoneAlerts.close(), credentials.close(), storage.close()]);
    },
  };
}
