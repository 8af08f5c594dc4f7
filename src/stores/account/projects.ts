import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEW_DELIVERY } from '@/lib/delivery';
import { getNextUpdatedAt } from '@/lib/entry';
import {
  projectRecordSchema,
  projectSchema,
  type Project,
  type ProjectRecord,
  type ProjectRecordContent,
} from '@/lib/project';
import { fetchProjects } from '@/services/api/projects';
import { RECORDS_PREFIX } from '@/services/storage/accountStorage';
import { openCollection, type Collection } from '@/services/storage/collection';
import { openStoredValue } from '@/services/storage/storedValue';
import type { OutboxChannel } from '@/services/sync/channel';
import {
  createProjectRecordChannel,
  pullProjectRecords,
} from '@/services/sync/projectRecordChannel';
import { createRetryingTask, type RetryingTask } from '@/services/sync/retryingTask';

import type { AccountContext } from './accountContext';

const projectsStateSchema = z.object({
  /** `null` until the first refresh. */
  projects: z.array(projectSchema).nullable(),
  /** The projects whose records this phone has pulled to the end once. */
  restoredProjectIds: z.array(z.string()),
});

type ProjectsState = z.infer<typeof projectsStateSchema>;

export interface Projects {
  store: StoreApi<ProjectsState>;
  /** Why the last refresh failed, or `null`. */
  refreshStatus: StoreApi<{ error: Error | null }>;
  /** The user's records of all projects, the latest first. */
  collection: Collection<ProjectRecord>;
  channel: OutboxChannel<ProjectRecord>;
  /** Fetches the projects with their forms, then the user's synced records. */
  refreshTask: RetryingTask;
  /** Creates or corrects the record with `content.id`, and resolves once it is in storage. */
  saveRecord(content: ProjectRecordContent): Promise<void>;
  /** Removes an unsent record. A synced one belongs to the project, and stays. */
  discardRecord(id: string): Promise<void>;
}

export async function openProjects({
  client,
  storage,
  requestSync,
  canSync,
}: AccountContext): Promise<Projects> {
  const state = await openStoredValue<ProjectsState>({
    storage,
    key: 'projects',
    schema: projectsStateSchema,
    defaultValue: { projects: null, restoredProjectIds: [] },
  });
  const collection = await openCollection({
    storage,
    name: `${RECORDS_PREFIX}projectRecords`,
    schema: projectRecordSchema,
    getSortKey: (record) => record.recordedAt + record.id,
  });
  const refreshStatus = createStore<{ error: Error | null }>(() => ({ error: null }));

  async function restoreRecords(project: Project): Promise<void> {
    const isRestored = state.store.getState().restoredProjectIds.includes(project.id);
    await pullProjectRecords({ client, collection }, project, isRestored);
    if (!isRestored) {
      await state.update((current) => ({
        ...current,
        restoredProjectIds: [...current.restoredProjectIds, project.id],
      }));
    }
  }

  async function refreshProjects(): Promise<void> {
    refreshStatus.setState({ error: null });
    try {
      const projects = await fetchProjects(client);
      await state.update((current) => ({ ...current, projects }));
      for (const project of projects) {
        await restoreRecords(project);
      }
    } catch (error) {
      refreshStatus.setState({ error: error as Error });
      throw error;
    }
  }

  return {
    store: state.store,
    refreshStatus,
    collection,
    channel: createProjectRecordChannel({ client, collection }),
    refreshTask: createRetryingTask({ run: refreshProjects, canRun: canSync }),
    saveRecord: async (content) => {
      // Parsing guarantees that what is written can be read at the next start.
      await collection.update([content.id], (current) =>
        projectRecordSchema.parse({
          ...content,
          updatedAt: getNextUpdatedAt(current?.updatedAt, Date.now()),
          delivery: NEW_DELIVERY,
        }),
      );
      void requestSync();
    },
    discardRecord: (id) =>
      collection.update([id], (current) => (current?.delivery ? undefined : current)),
  };
}
