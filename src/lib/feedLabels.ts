import { differenceInCalendarDays, differenceInHours, differenceInMinutes } from 'date-fns';

import type { AbuseReason, AuthorResponse } from '@/services/api/generated';

import { formatDayAndMonth } from './formatting';

export const ABUSE_REASON_LABELS: Record<AbuseReason, string> = {
  spam: 'Spam or advertising',
  harassment: 'Bullying or harassment',
  offensive: 'Offensive or harmful',
  other: 'Something else',
};

/** "Just now", "12 min", "2 h", "Yesterday", "8 Jan" or "8 Jan 2025". */
export function formatAge(date: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 60) {
    return minuteCount < 1 ? 'Just now' : `${minuteCount} min`;
  }
  const hourCount = differenceInHours(now, date);
  if (hourCount < 24) {
    return `${hourCount} h`;
  }
  if (differenceInCalendarDays(now, date) === 1) {
    return 'Yesterday';
  }
  return formatDayAndMonth(date, now);
}

/** "Ventura Harbor · 12 min". */
export function formatByline(author: AuthorResponse, createdAt: string, now: Date): string {
  const age = formatAge(new Date(createdAt), now);
  return author.community ? `${author.community} · ${age}` : age;
}
