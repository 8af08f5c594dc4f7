import type { EventResponse } from '@/services/api/generated';

import { createEvent } from '../../dev/inMemoryServer/events';
import { convertEventToValues, createEventFormSchema, type EventFormValues } from './eventForm';

function listErrors(event: EventResponse, changes: Partial<EventFormValues>): string[] {
  const schema = createEventFormSchema({ event, organisationCount: 2 });
  const { error } = schema.safeParse({ ...convertEventToValues(event), ...changes });
  return error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  [{ title: '  ' }, 'Give the event a title'],
  [{ place: '' }, 'Say where to meet'],
  [{ orgId: null }, 'Choose an organisation'],
  [{ startsAt: '2020-01-01T09:00:00Z' }, 'Choose a time in the future'],
  [{ capacity: '17' }, '18 people are already coming'],
  [{ capacity: '10001' }, 'Enter 1 to 10,000'],
])('the event form refuses %j', (changes, expected) => {
  expect(listErrors(createEvent({ rsvpCount: 18 }), changes)).toEqual([expected]);
});

test('an event that has started can be edited while its start is unchanged', () => {
  const event = createEvent({ startsAt: '2020-01-01T09:00:00Z' });

  expect(listErrors(event, { title: 'Renamed' })).toEqual([]);
});
