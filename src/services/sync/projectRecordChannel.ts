import {
  getFormFields,
  mergePhotoAnswers,
  omitChoices,
  splitPhotoAnswers,
  type Project,
  type ProjectRecord,
} from '@/lib/project';
import type { ApiClient } from '@/services/api/client';
import type { ProjectRecordPage } from '@/services/api/generated';
import { fetchOwnRecordPage, sendProjectRecord } from '@/services/api/projects';
import type { Collection } from '@/services/storage/collection';

import type { OutboxChannel, SendResult } from './channel';

interface ProjectRecordSyncOptions {
  client: ApiClient;
  collection: Collection<ProjectRecord>;
}

export function createProjectRecordChannel({
  client,
  collection,
}: ProjectRecordSyncOptions): OutboxChannel<ProjectRecord> {
  async function sendRecord(record: ProjectRecord): Promise<SendResult<ProjectRecord>> {
    const { id, projectId, fieldsVersion, lat, lng, recordedAt } = record;
    const values = mergePhotoAnswers(record);
    await sendProjectRecord(client, projectId, { id, fieldsVersion, values, lat, lng, recordedAt });
    return {
      status: 'accepted',
      record: { ...record, fields: omitChoices(record.fields), delivery: null },
    };
  }

  return {
    name: 'projectRecords',
    collection,
    photoPurpose: 'project',
    batchSize: 1,
    sendBatch: (records) => Promise.all(records.map(sendRecord)),
  };
}

function convertToRecords(
  project: Project,
  { records, forms }: ProjectRecordPage,
): ProjectRecord[] {
  return records.map(({ values, ...record }) => {
    const recordedAt = new Date(record.recordedAt).toISOString();
    return {
      ...record,
      ...splitPhotoAnswers(omitChoices(getFormFields(forms, record.fieldsVersion)), values),
      projectName: project.name,
      recordedAt,
      updatedAt: recordedAt,
      delivery: null,
    };
  });
}

/**
 * Adds the user's records of `project` that the phone lacks. With `isRestored`, it stops at the
 * first page that has none. The server never changes a record, so none is replaced.
 */
export async function pullProjectRecords(
  { client, collection }: ProjectRecordSyncOptions,
  project: Project,
  isRestored: boolean,
): Promise<void> {
  let cursor: string | null = null;
  do {
    const page = await fetchOwnRecordPage(client, project.id, cursor);
    const missingRecords = new Map(
      convertToRecords(project, page)
        .filter(({ id }) => !collection.getRecord(id))
        .map((record) => [record.id, record]),
    );
    await collection.update(
      missingRecords.keys(),
      (current, id) => current ?? missingRecords.get(id),
    );
    cursor = isRestored && missingRecords.size === 0 ? null : page.nextCursor;
  } while (cursor !== null);
}
