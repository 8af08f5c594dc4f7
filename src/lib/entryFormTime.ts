/**
 * Pickers and date-fns work in the phone's time zone. A "wall clock" is the `Date` that reads there
 * as the entry's time reads at the entry's own UTC offset.
 */
import { format, isSameMinute, max, min, parseISO, subYears } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { getLocalDateTime, getPhoneUtcOffsetMinutes } from './entry';

export const MAX_ENTRY_AGE_YEARS = 2;

export const entryTimeSchema = z.object({
  observedAt: z.iso.datetime(),
  utcOffsetMinutes: z.number().int().min(-840).max(840),
});

export type EntryTime = z.infer<typeof entryTimeSchema>;

export function createEntryTime(date: Date): EntryTime {
  return { observedAt: date.toISOString(), utcOffsetMinutes: getPhoneUtcOffsetMinutes(date) };
}

export function getWallClock(time: EntryTime): Date {
  return parseISO(getLocalDateTime(time));
}

/** Keeps the offset of `savedTime`, and its seconds too when the same minute was picked again. */
export function applyPickedTime(wallClock: Date, savedTime: EntryTime | null): EntryTime {
  if (!savedTime) {
    return createEntryTime(wallClock);
  }
  if (isSameMinute(wallClock, getWallClock(savedTime))) {
    return savedTime;
  }
  const { utcOffsetMinutes } = savedTime;
  const wallClockMs = Date.parse(`${format(wallClock, "yyyy-MM-dd'T'HH:mm")}:00Z`);
  const observedAt = new Date(wallClockMs - utcOffsetMinutes * millisecondsInMinute).toISOString();
  return { observedAt, utcOffsetMinutes };
}

/** In wall-clock dates. It includes `savedTime`, so that the picker never moves a saved entry. */
export function getPickerRange(
  now: Date,
  savedTime: EntryTime | null,
): { minimumDate: Date; maximumDate: Date } {
  const maximumDate = savedTime
    ? max([getWallClock({ ...savedTime, observedAt: now.toISOString() }), getWallClock(savedTime)])
    : now;
  const oldestDate = subYears(maximumDate, MAX_ENTRY_AGE_YEARS);
  const minimumDate = savedTime ? min([oldestDate, getWallClock(savedTime)]) : oldestDate;
  return { minimumDate, maximumDate };
}

/** Such as `UTC+12` or `UTC−3:30`; `null` when the phone's own offset at that time is the same. */
export function describeForeignOffset({ observedAt, utcOffsetMinutes }: EntryTime): string | null {
  if (utcOffsetMinutes === getPhoneUtcOffsetMinutes(new Date(observedAt))) {
    return null;
  }
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${hours}${minutesText}`;
}
