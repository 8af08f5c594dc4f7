import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NEW_DELIVERY } from '@/lib/delivery';
import type { Photo } from '@/lib/photo';
import { unsentReportSchema, type ReportContent, type UnsentReport } from '@/lib/report';
import { RECORDS_PREFIX } from '@/services/storage/accountStorage';
import { openCollection, type Collection } from '@/services/storage/collection';
import { openStoredValue } from '@/services/storage/storedValue';
import type { OutboxChannel } from '@/services/sync/channel';
import { createReportChannel } from '@/services/sync/reportChannel';

import type { AccountContext } from './accountContext';
import type { Drafts } from './drafts';

export const REPORT_DRAFT_NAME = 'report';

const draftIdSchema = z.object({ id: z.string() });

export interface Reports {
  /** The unsent reports, the latest first. */
  collection: Collection<UnsentReport>;
  channel: OutboxChannel<UnsentReport>;
  /** All that is stored of sent reports, the latest first. Sign-out clears it. */
  refCodes: StoreApi<string[]>;
  /** In memory only, so that an open screen learns the code of the report that it queued. */
  refCodesByReportId: StoreApi<Record<string, string>>;
  /** Resolves once the report is in storage. */
  queueReport(content: ReportContent): Promise<void>;
  /** The manual retry. It leaves out photos whose files are gone. */
  retryReport(id: string): Promise<void>;
  discardReport(id: string): Promise<void>;
  removeRefCode(refCode: string): Promise<void>;
  /** Never rejects: files that remain are deleted at the next start. */
  deletePhotoFiles(photos: readonly Photo[]): Promise<void>;
}

export async function openReports(
  { client, storage, photoDirectory, requestSync }: AccountContext,
  drafts: Drafts,
): Promise<Reports> {
  const collection = await openCollection({
    storage,
    name: `${RECORDS_PREFIX}reports`,
    schema: unsentReportSchema,
    getSortKey: (report) => report.updatedAt + report.id,
  });
  const refCodes = await openStoredValue<string[]>({
    storage,
    key: 'reportCodes',
    schema: z.array(z.string()),
    defaultValue: [],
  });
  const refCodesByReportId = createStore<Record<string, string>>(() => ({}));

  function deletePhotoFiles(photos: readonly Photo[]): Promise<void> {
    const fileNames = photos.flatMap((photo) => photo.fileName ?? []);
    return photoDirectory.deleteFiles(fileNames).catch(() => undefined);
  }

  /** The form deletes its draft on queueing, but a kill can come between the two writes. */
  async function deleteDraftAndPhotos({ id, photos }: UnsentReport): Promise<void> {
    if (drafts.getDraft(REPORT_DRAFT_NAME, draftIdSchema)?.id === id) {
      await drafts.deleteDraft(REPORT_DRAFT_NAME);
    }
    await deletePhotoFiles(photos);
  }

  async function keepOnlyRefCode(report: UnsentReport, refCode: string): Promise<void> {
    await refCodes.update((current) =>
      current.includes(refCode) ? current : [refCode, ...current],
    );
    await deleteDraftAndPhotos(report);
    refCodesByReportId.setState({ [report.id]: refCode });
  }

  function hasPhotoFile({ fileName }: Photo): boolean {
    return fileName !== null && photoDirectory.hasFile(fileName);
  }

  return {
    collection,
    channel: createReportChannel({ client, collection, onSent: keepOnlyRefCode }),
    refCodes: refCodes.store,
    refCodesByReportId,
    queueReport: async (content) => {
      const updatedAt = new Date().toISOString();
      // Parsing guarantees that what is written can be read at the next start.
      await collection.update([content.id], () =>
        unsentReportSchema.parse({ ...content, updatedAt, delivery: NEW_DELIVERY }),
      );
      void requestSync();
    },
    retryReport: async (id) => {
      await collection.update(
        [id],
        (current) =>
          current && {
            ...current,
            photos: current.photos.filter(hasPhotoFile),
            delivery: NEW_DELIVERY,
          },
      );
      await requestSync();
    },
    discardReport: async (id) => {
      const report = collection.getRecord(id);
      if (report) {
        await collection.update([id], () => undefined);
        await deleteDraftAndPhotos(report);
      }
    },
    removeRefCode: (refCode) =>
      refCodes.update((current) => current.filter((keptCode) => keptCode !== refCode)),
    deletePhotoFiles,
  };
}
