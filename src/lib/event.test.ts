import { createEvent } from '../../dev/inMemoryServer/events';
import { describePlaces, findNextRsvp, getRsvpState } from './event';

const NOW = new Date('2027-01-08T12:00:00Z');
const FUTURE = '2027-01-09T12:00:00Z';

test.each([
  ['open', {}],
  ['open', { capacity: null, rsvpCount: 500 }],
  ['full', { capacity: 8, rsvpCount: 8 }],
  ['started', { startsAt: NOW.toISOString() }],
  ['going', { isGoing: true, capacity: 8, rsvpCount: 8 }],
  ['cancelled', { isGoing: true, cancelled: true }],
])('getRsvpState is %s for %j', (expected, overrides) => {
  expect(getRsvpState(createEvent({ startsAt: FUTURE, ...overrides }), NOW)).toBe(expected);
});

test.each([
  [30, 18, '12 of 30 places left'],
  [8, 8, 'All 8 places taken'],
  [1, 0, '1 place left'],
  [null, 0, 'Open to everyone'],
  [null, 4, '4 going · open to everyone'],
])('describePlaces with capacity %s and %s RSVPs is "%s"', (capacity, rsvpCount, expected) => {
  expect(describePlaces(createEvent({ capacity, rsvpCount }))).toBe(expected);
});

test('findNextRsvp skips started events, cancelled events and those without an RSVP', () => {
  const expected = createEvent({ isGoing: true, startsAt: FUTURE });
  const events = [
    createEvent({ isGoing: true, startsAt: '2027-01-08T11:00:00Z' }),
    createEvent({ isGoing: true, startsAt: FUTURE, cancelled: true }),
    createEvent({ startsAt: FUTURE }),
    expected,
  ];

  expect(findNextRsvp(events, NOW)).toBe(expected);
});
