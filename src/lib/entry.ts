import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { outboxRecordSchema } from './delivery';

const entrySchema = outboxRecordSchema.extend({
  deleted: z.literal(false),
  kind: z.enum(['sighting', 'catch']),
  speciesId: z.number().nullable(),
  speciesText: z.string().nullable(),
  count: z.number(),
  /** UTC, as `toISOString` writes it, so that text order is time order. */
  observedAt: z.string(),
  /** Minutes east of UTC where the entry was made. */
  utcOffsetMinutes: z.number(),
  lat: z.number(),
  lng: z.number(),
  locationAccuracyM: z.number().nullable(),
  zoneId: z.string().nullable(),
  gear: z.string().nullable(),
  lengthCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  fate: z.enum(['kept', 'released']).nullable(),
  behaviour: z.string().nullable(),
  distanceM: z.number().nullable(),
  note: z.string().nullable(),
});

/** A deletion that the server does not have yet. */
const tombstoneSchema = outboxRecordSchema.extend({ deleted: z.literal(true) });

export const diaryRecordSchema = z.discriminatedUnion('deleted', [entrySchema, tombstoneSchema]);

export type Entry = z.infer<typeof entrySchema>;
export type DiaryRecord = z.infer<typeof diaryRecordSchema>;
/** What the user decides about an entry. */
export type EntryContent = Omit<Entry, 'updatedAt' | 'delivery' | 'deleted'>;

/** Newest first, with tombstones last. */
export function getDiarySortKey(record: DiaryRecord): string {
  return record.deleted ? '' : record.observedAt;
}

/** A time that outranks `previousUpdatedAt` even when the phone's clock is behind it. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, now: number): string {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : now;
  return new Date(Math.max(now, earliestTime)).toISOString();
}

/** The wall-clock time of the observation, as `2027-03-01T06:00:00`. */
export function getLocalDateTime({
  observedAt,
  utcOffsetMinutes,
}: Pick<Entry, 'observedAt' | 'utcOffsetMinutes'>): string {
  return new Date(Date.parse(observedAt) + utcOffsetMinutes * millisecondsInMinute)
    .toISOString()
    .slice(0, 19);
}

export function getPhoneUtcOffsetMinutes(date: Date): number {
  return 0 - date.getTimezoneOffset();
}
