import { subMinutes } from 'date-fns';
import { screen } from 'expo-router/testing-library';

import type { EventResponse } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createEvent } from '../../dev/inMemoryServer/events';
import type { TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function renderWithEvents(url: string, events: EventResponse[]): Promise<TestPhone> {
  const server = createInMemoryServer();
  events.forEach((event) => server.events.putEvent(event));
  const phone = await renderApp(url, { server });
  await advanceTime(100);
  return phone;
}

test('an RSVP takes a place', async () => {
  await renderWithEvents('/events', [createEvent()]);

  await pressButton('RSVP: Winter clean-up');

  expect(screen.getByText('Going')).toBeOnTheScreen();
  expect(screen.getByText('11 of 30 places left')).toBeOnTheScreen();
});

test('cancelling an RSVP gives the place back', async () => {
  await renderWithEvents('/events', [createEvent({ isGoing: true })]);

  await pressButton('Going: Winter clean-up');
  await pressButton('I can’t make it');

  expect(screen.getByText('13 of 30 places left')).toBeOnTheScreen();
});

test.each([
  [{ rsvpCount: 30 }, /This event is full/],
  [{ startsAt: subMinutes(new Date(), 1).toISOString() }, /has already started/],
  [{ cancelled: true }, /The organiser cancelled/],
])('an RSVP that the server refuses for %j gives the reason', async (changes, expected) => {
  const event = createEvent();
  const { server } = await renderWithEvents('/events', [event]);
  await screen.findByText(event.title);
  server.events.putEvent({ ...event, ...changes });

  await pressButton('RSVP: Winter clean-up');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('RSVP')).toBeNull();
});

test('the detail screen pins the event’s position on a map', async () => {
  const event = createEvent({ lat: 34.16, lng: -119.23 });
  const { standIns } = await renderWithEvents(`/events/${event.id}`, [event]);

  await screen.findByText(event.description);

  expect(standIns.map.getProps().pin).toEqual({ lat: 34.16, lng: -119.23 });
});

test('My events lists only RSVPs, and marks a cancelled event', async () => {
  await renderWithEvents('/profile/events', [
    createEvent({ title: 'Kelp count', isGoing: true, cancelled: true }),
    createEvent(),
  ]);

  expect(await screen.findByText('Kelp count')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Winter clean-up')).toBeNull();
});

test('an event stays readable offline after a restart', async () => {
  const event = createEvent();
  const phone = await renderWithEvents('/events', [event]);
  await advanceTime(2000);
  screen.unmount();
  phone.standIns.network.setConnected(false);
  await phone.restart();

  await renderApp(`/events/${event.id}`, { phone });

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
});
