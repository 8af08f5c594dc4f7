import { z } from 'zod';

import { outboxRecordSchema, type PendingDelivery } from './delivery';

export const REPORT_CATEGORIES = [
  'illegal_gear',
  'no_take_fishing',
  'protected_species',
  'pollution',
  'other',
] as const;

/** In the order of the timeline. */
export const REPORT_STATUSES = ['received', 'reviewing', 'forwarded', 'closed'] as const;

export const REPORT_LIMIT_ERROR_CODE = 'report_limit_reached';

export const unsentReportSchema = outboxRecordSchema.extend({
  category: z.enum(REPORT_CATEGORIES),
  observedAt: z.string(),
  lat: z.number(),
  lng: z.number(),
  description: z.string(),
});

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];
export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type UnsentReport = z.infer<typeof unsentReportSchema>;
export type ReportContent = Omit<UnsentReport, 'updatedAt' | 'delivery'>;

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
  illegal_gear: 'Illegal fishing gear',
  no_take_fishing: 'Fishing in a no-take zone',
  protected_species: 'Protected species take',
  pollution: 'Pollution',
  other: 'Other',
};

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  received: 'Received',
  reviewing: 'Reviewing',
  forwarded: 'Forwarded',
  closed: 'Closed',
};

export const REPORT_STATUS_DESCRIPTIONS: Record<ReportStatus, string> = {
  received: 'The report reaches the team.',
  reviewing: 'Someone looks into it.',
  forwarded: 'It goes to the authorities, when needed.',
  closed: 'Nothing is left for the team to do.',
};

export type UnsentReportState =
  'sending' | 'queued' | 'limitReached' | 'retrying' | 'failed' | 'photoMissing' | 'rejected';

export function getUnsentReportState(
  { state, failureCount, refusal }: PendingDelivery,
  isInFlight: boolean,
): UnsentReportState {
  if (isInFlight) {
    return 'sending';
  }
  if (state === 'rejected') {
    return refusal?.code === 'photo_missing' ? 'photoMissing' : 'rejected';
  }
  if (state === 'failed') {
    return 'failed';
  }
  if (refusal?.code === REPORT_LIMIT_ERROR_CODE) {
    return 'limitReached';
  }
  return failureCount > 0 ? 'retrying' : 'queued';
}
