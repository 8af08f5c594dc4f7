import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer, type InMemoryServer } from '../../dev/inMemoryServer';
import { createEvent } from '../../dev/inMemoryServer/events';
import { pressButton } from '../support/pressButton';
import { advanceTime, renderApp } from '../support/renderApp';

const event = createEvent({ lat: 34.16, lng: -119.23 });

async function renderAsAdmin(url: string): Promise<InMemoryServer> {
  const server = createInMemoryServer({ role: 'admin' });
  server.events.putEvent(event, ['Noor Haddad']);
  await renderApp(url, { server });
  await advanceTime(100);
  return server;
}

test('an event without a title is not sent, and the field is marked', async () => {
  const server = await renderAsAdmin('/admin/events/new');

  await pressButton('Publish event');

  expect(screen.getByText('Give the event a title')).toBeOnTheScreen();
  expect(server.listRequests('POST /admin/events')).toEqual([]);
});

test('an event needs no position or capacity', async () => {
  const server = await renderAsAdmin('/admin/events/new');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Knots');
  fireEvent.changeText(screen.getByLabelText('Place'), 'Boathouse');

  await pressButton('Publish event');

  expect(server.listRequests('POST /admin/events')).toMatchObject([
    { body: { title: 'Knots', lat: null, lng: null, capacity: null } },
  ]);
  expect(await screen.findByText('Manage event')).toBeOnTheScreen();
});

test('an edit can remove the position', async () => {
  const server = await renderAsAdmin(`/admin/events/${event.id}`);
  await pressButton('Edit event');

  await pressButton('Remove the pin');
  await pressButton('Save changes');

  expect(server.events.listEvents()).toEqual([{ ...event, lat: null, lng: null }]);
  expect(screen.queryByText('Where to meet')).toBeNull();
});

test('a cancelled event can no longer be edited', async () => {
  await renderAsAdmin(`/admin/events/${event.id}`);

  await pressButton('Cancel this event');
  await pressButton('Cancel event');

  expect(screen.getByText('This event is cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Edit event')).toBeNull();
});

test('an admin sees who is coming', async () => {
  await renderAsAdmin('/admin/events');

  await pressButton(/Winter clean-up/);
  await pressButton(/Who’s coming/);

  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
});
