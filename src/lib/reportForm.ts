import { startOfMinute } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { formLocationSchema } from './formLocation';
import { MAX_PHOTO_COUNT, photoSchema } from './photo';
import { REPORT_CATEGORIES, type ReportContent } from './report';

export const MAX_REPORT_DESCRIPTION_LENGTH = 2000;
const FUTURE_TOLERANCE_MS = 5 * millisecondsInMinute;

/** What the form holds, valid or not. */
export const reportDraftSchema = z.object({
  id: z.string(),
  category: z.enum(REPORT_CATEGORIES).nullable(),
  location: formLocationSchema.nullable(),
  observedAt: z.string(),
  description: z.string(),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
});

export type ReportFormValues = z.infer<typeof reportDraftSchema>;

export const reportFormSchema = reportDraftSchema.transform((values, context): ReportContent => {
  const { id, category, location, observedAt, photos } = values;
  const description = values.description.trim();
  const addError = (name: keyof ReportFormValues, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });

  if (category === null) {
    addError('category', 'Choose what you saw');
  }
  if (location === null) {
    addError('location', 'Place a pin where it happened');
  }
  if (Date.parse(observedAt) > Date.now() + FUTURE_TOLERANCE_MS) {
    addError('observedAt', 'The time can’t be in the future');
  }
  if (category === 'other' && description === '') {
    addError('description', 'Say what you saw');
  }
  if (description.length > MAX_REPORT_DESCRIPTION_LENGTH) {
    addError('description', 'Use at most 2,000 characters');
  }
  return category === null || location === null
    ? z.NEVER
    : { id, category, observedAt, lat: location.lat, lng: location.lng, description, photos };
});

/** The time has no seconds, which would tell when the form was opened. */
export function createReportFormValues(id: string, now: Date): ReportFormValues {
  const observedAt = startOfMinute(now).toISOString();
  return { id, category: null, location: null, observedAt, description: '', photos: [] };
}
