import { findNextRsvp } from '@/lib/event';
import type { EventResponse } from '@/services/api/generated';

import { useEvents } from './useEvents';

/** The next event that the user is going to. Readable offline. */
export function useNextRsvp(): EventResponse | null {
  return findNextRsvp(useEvents().data ?? [], new Date());
}
