import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** "1,204", "2.5". Rounds to `maxDecimals` and drops trailing zeros. */
export function formatNumber(value: number, maxDecimals = 1): string {
  const [whole = '0', fraction] = String(Number(value.toFixed(maxDecimals))).split('.');
  const groupedWhole = whole.replace(THOUSANDS_BOUNDARY, ',');
  return fraction === undefined ? groupedWhole : `${groupedWhole}.${fraction}`;
}

/** The noun alone: "entry" for 1, otherwise "entries". `plural` defaults to `singular` plus "s". */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 entry", "1,204 entries". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count, 0)} ${pluralizeNoun(count, singular, plural)}`;
}

/** "Today", "Yesterday", "Friday 8 January", or "Friday 18 December 2026" in another year. */
export function formatDayLabel(date: Date, now: Date = new Date()): string {
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

/** "9:40", "16:05". */
export function formatTime(date: Date): string {
  return format(date, 'H:mm');
}

/** "Today, 9:40", "Friday 8 January, 16:05". */
export function formatDayAndTime(date: Date, now: Date = new Date()): string {
  return `${formatDayLabel(date, now)}, ${formatTime(date)}`;
}

/** "2 January 2027". */
export function formatLongDate(date: Date): string {
  return format(date, 'd MMMM yyyy');
}

/** "Sat 16 Jan", or "Fri 18 Dec 2026" in another year. */
export function formatShortDate(date: Date, now: Date = new Date()): string {
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "8 Jan", or "18 Dec 2026" in another year. */
export function formatDayAndMonth(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "2027-01-08", in the phone's time zone. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "shoalbook-diary-2027-01-08.csv". */
export function formatExportFileName(subject: string, extension: string, date: Date): string {
  return `shoalbook-${subject}-${formatIsoDate(date)}.${extension}`;
}
