import { useMemo } from 'react';

import { getDateOfDay, getDayNumber } from '@/lib/diaryIndex';

import { useCurrentTime } from '../useCurrentTime';

/** The start of the phone's day. It is the same object until midnight. */
export function useToday(): Date {
  const dayNumber = getDayNumber(new Date(useCurrentTime()));
  return useMemo(() => getDateOfDay(dayNumber), [dayNumber]);
}
