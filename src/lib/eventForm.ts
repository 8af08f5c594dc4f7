import { addDays, set } from 'date-fns';
import { z } from 'zod';

import type { CreateEventRequest, EventResponse } from '@/services/api/generated';

import { createPinnedLocation, formLocationSchema, type FormLocation } from './formLocation';
import { createNumberInputSchema, formatNumberInput } from './numberInput';

export const EVENT_LIMITS = { title: 120, place: 200, description: 2000, capacity: 10_000 };

const DEFAULT_DAYS_AHEAD = 7;
const DEFAULT_START_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export interface EventFormValues {
  orgId: string | null;
  kind: EventResponse['kind'];
  title: string;
  description: string;
  /** ISO 8601. A `Date` would drop the microseconds by which the server detects a change. */
  startsAt: string;
  place: string;
  location: FormLocation | null;
  capacity: string;
}

interface EventFormContext {
  /** `null` for a new event. */
  event: EventResponse | null;
  organisationCount: number;
}

export function createEventFormSchema({
  event,
  organisationCount,
}: EventFormContext): z.ZodType<CreateEventRequest, EventFormValues> {
  const rsvpCount = event?.rsvpCount ?? 0;
  return z
    .object({
      orgId: z
        .string()
        .nullable()
        .refine((orgId) => orgId !== null || organisationCount < 2, 'Choose an organisation'),
      kind: z.enum(['beach_clean', 'workshop', 'survey_dive']),
      title: z.string().trim().min(1, 'Give the event a title').max(EVENT_LIMITS.title),
      description: z.string().trim().max(EVENT_LIMITS.description),
      startsAt: z
        .string()
        .refine(
          (startsAt) => startsAt === event?.startsAt || new Date(startsAt) > new Date(),
          'Choose a time in the future',
        ),
      place: z.string().trim().min(1, 'Say where to meet').max(EVENT_LIMITS.place),
      location: formLocationSchema.nullable(),
      capacity: createNumberInputSchema({
        isInteger: true,
        min: 1,
        max: EVENT_LIMITS.capacity,
      }).refine(
        (capacity) => capacity === null || capacity >= rsvpCount,
        `${rsvpCount} people are already coming`,
      ),
    })
    .transform(({ location, ...fields }) => ({
      ...fields,
      lat: location?.lat ?? null,
      lng: location?.lng ?? null,
    }));
}

export function createEmptyEventValues(now: Date): EventFormValues {
  return {
    orgId: null,
    kind: 'beach_clean',
    title: '',
    description: '',
    startsAt: set(addDays(now, DEFAULT_DAYS_AHEAD), DEFAULT_START_TIME).toISOString(),
    place: '',
    location: null,
    capacity: '',
  };
}

export function convertEventToValues(event: EventResponse): EventFormValues {
  const { orgId, kind, title, description, startsAt, place, lat, lng } = event;
  return {
    orgId,
    kind,
    title,
    description,
    startsAt,
    place,
    location: lat !== null && lng !== null ? createPinnedLocation({ lat, lng }) : null,
    capacity: formatNumberInput(event.capacity),
  };
}
