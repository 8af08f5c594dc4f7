import { millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '@/lib/errors';
import { listPhotoKeys } from '@/lib/photo';
import { REPORT_LIMIT_ERROR_CODE, type UnsentReport } from '@/lib/report';
import type { ApiClient } from '@/services/api/client';
import { sendReport } from '@/services/api/reports';
import type { Collection } from '@/services/storage/collection';

import type { OutboxChannel, SendResult } from './channel';

/** For a reply without `Retry-After`. */
const DEFAULT_LIMIT_DELAY_MS = millisecondsInHour;

interface ReportChannelOptions {
  client: ApiClient;
  collection: Collection<UnsentReport>;
  /**
   * Stores the code. The report leaves the outbox only after this resolves, so a kill or a failed
   * write causes a resend, which returns the same code.
   */
  onSent: (report: UnsentReport, refCode: string) => Promise<void>;
}

export function createReportChannel({
  client,
  collection,
  onSent,
}: ReportChannelOptions): OutboxChannel<UnsentReport> {
  async function deliverReport(report: UnsentReport): Promise<SendResult<UnsentReport>> {
    const { id, category, observedAt, lat, lng, description, photos } = report;
    const photoKeys = listPhotoKeys(photos);
    try {
      const body = { id, category, observedAt, lat, lng, description, photoKeys };
      await onSent(report, await sendReport(client, body));
      return { status: 'accepted', record: undefined };
    } catch (error) {
      if (error instanceof ApiError && error.code === REPORT_LIMIT_ERROR_CODE) {
        return {
          status: 'postponed',
          refusal: { code: error.code, field: null },
          retryAt: Date.now() + (error.retryAfterMs ?? DEFAULT_LIMIT_DELAY_MS),
        };
      }
      throw error;
    }
  }

  return {
    name: 'reports',
    collection,
    photoPurpose: 'report',
    batchSize: 1,
    sendBatch: (reports) => Promise.all(reports.map(deliverReport)),
  };
}
