import { randomUUID } from 'node:crypto';

import { expect } from '../support';
import { publishEvent, test } from '../support/community';

test('events of a member', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/events' });
  await expect(page.getByRole('button', { name: /^Going/ }).first()).toBeVisible();
  await captureScreen('events-list');

  await page
    .getByRole('button', { name: /^Going/ })
    .first()
    .click();
  await captureScreen('events-cancel-rsvp');
  await page.getByRole('button', { name: 'Keep my place' }).click();

  await page
    .getByText(/^Beach clean ·/)
    .first()
    .click();
  await expect(page.getByText('Organiser')).toBeVisible();
  await captureScreen('events-detail');
  await page.getByText(/° N, /).scrollIntoViewIfNeeded();
  await captureScreen('events-detail-map');
});

test('events that are missing', async ({ page, phone, apiUrl, signIn, captureScreen }) => {
  await page.route(`${apiUrl}/events`, (route) => route.fulfill({ json: { events: [] } }));
  await signIn('fresh', { url: '/events', fault: { kind: 'serverError', route: 'GET /events' } });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('events-error');

  await phone.setFault(null);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No events coming up')).toBeVisible();
  await captureScreen('events-empty');
});

test('my events', async ({ page, createMember, organiser, signIn, captureScreen }) => {
  const member = await signIn(await createMember('Noor'), { url: '/profile/events' });
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen('events-mine-empty');

  const event = await publishEvent(organiser);
  await member.api.post(`/events/${event.id}/rsvp`);
  await organiser.api.post(`/admin/events/${event.id}/cancel`);
  await page.reload();
  await expect(page.getByText('Cancelled')).toBeVisible();
  await captureScreen('events-mine');

  await page.getByText(event.title).click();
  await expect(page.getByText('The organiser cancelled this event.')).toBeVisible();
  await captureScreen('events-cancelled');
});

test('events of an admin', async ({ page, signIn, captureScreen }) => {
  await signIn('admin', { url: '/admin/events' });
  await expect(page.getByText(/^Beach clean ·/).first()).toBeVisible();
  await captureScreen('events-admin-list');

  await page
    .getByText(/^Beach clean ·/)
    .first()
    .click();
  await expect(page.getByText('Organiser')).toBeVisible();
  await captureScreen('events-admin-detail');

  await page.getByRole('button', { name: /Who’s coming/ }).click();
  await expect(page.getByText('#1', { exact: true })).toBeVisible();
  await captureScreen('events-admin-attendees');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit event' }).click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen('events-admin-edit');

  await page.goto('/admin/events/new');
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByText('Give the event a title')).toBeVisible();
  await captureScreen('events-admin-invalid');
});

test('an admin of two organisations', async ({
  page,
  apiUrl,
  organiser,
  signIn,
  captureScreen,
}) => {
  const organisations = [
    ...organiser.user.organisations,
    { id: randomUUID(), name: 'Santa Barbara Channel Kelp Forest Restoration Society' },
  ];
  await page.route(`${apiUrl}/me`, (route) =>
    route.fulfill({ json: { ...organiser.user, organisations } }),
  );
  await signIn(organiser, { url: '/admin/events/new' });
  await page.getByRole('radio', { name: /Kelp Forest/ }).click();
  await captureScreen('events-admin-organisation');
});
