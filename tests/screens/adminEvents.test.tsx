import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer, type InMemoryServer } from '../../dev/inMemoryServer';
import { createEvent } from '../../dev/inMemoryServer/events';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const event = createEvent({ lat: 34.16, lng: -119.23 });

const alliance = { id: crypto.randomUUID(), name: 'Channel Coast Alliance' };
const reefWatch = { id: crypto.randomUUID(), name: 'Reef Watch' };

async function renderAsAdmin(url: string, organisations = [alliance]): Promise<InMemoryServer> {
  const server = createInMemoryServer({ role: 'admin', organisations });
  server.events.putEvent(event, ['Noor Haddad']);
  await renderApp(url, { server });
  await advanceTime(100);
  return server;
}

function fillRequiredFields(): void {
  fireEvent.changeText(screen.getByLabelText('Title'), 'Knots');
  fireEvent.changeText(screen.getByLabelText('Place'), 'Boathouse');
}

test('an event without a title is not sent, and the field is marked', async () => {
  const server = await renderAsAdmin('/admin/events/new');

  await pressButton('Publish event');

  expect(screen.getByText('Give the event a title')).toBeOnTheScreen();
  expect(server.listRequests('POST /admin/events')).toEqual([]);
});

test('an event needs no position or capacity', async () => {
  const server = await renderAsAdmin('/admin/events/new');
  fillRequiredFields();

  await pressButton('Publish event');

  expect(server.listRequests('POST /admin/events')).toMatchObject([
    { body: { title: 'Knots', lat: null, lng: null, capacity: null } },
  ]);
  expect(await screen.findByText('Manage event')).toBeOnTheScreen();
});

test('publishing again after a lost reply makes no second event', async () => {
  const server = await renderAsAdmin('/admin/events/new');
  fillRequiredFields();
  server.setFault({ kind: 'droppedReply', route: 'POST /admin/events', requestCount: 1 });
  await pressButton('Publish event');

  await pressButton('Publish event');

  expect(server.events.listEvents().filter(({ title }) => title === 'Knots')).toHaveLength(1);
});

describe('the organisation field', () => {
  test('is absent for an admin of one organisation', async () => {
    await renderAsAdmin('/admin/events/new');

    expect(screen.queryByText(alliance.name)).toBeNull();
  });

  test('is required for an admin of two', async () => {
    await renderAsAdmin('/admin/events/new', [alliance, reefWatch]);
    fillRequiredFields();

    await pressButton('Publish event');

    expect(screen.getByText('Choose an organisation')).toBeOnTheScreen();
  });

  test('sets the organiser of the event', async () => {
    const server = await renderAsAdmin('/admin/events/new', [alliance, reefWatch]);
    fillRequiredFields();

    fireEvent.press(screen.getByRole('radio', { name: reefWatch.name }));
    await pressButton('Publish event');

    expect(server.listRequests('POST /admin/events')).toMatchObject([
      { body: { orgId: reefWatch.id } },
    ]);
  });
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
