import type { Page } from '@playwright/test';
import { addHours, subMinutes } from 'date-fns';

import { expect } from './support';
import { publishEvent, test } from './support/community';

/** "2027-01-16T09:00", in the time zone of `page`. */
async function formatPhoneTime(page: Page, date: Date): Promise<string> {
  const offsetMinutes = await page.evaluate((value) => value.getTimezoneOffset(), date);
  return subMinutes(date, offsetMinutes).toISOString().slice(0, 16);
}

test('an admin creates an event, a member RSVPs and the admin sees them', async ({
  page,
  phone,
  createPhone,
  createMember,
  organiser,
  signIn,
}) => {
  const { eventTitle } = organiser;
  await signIn(organiser, { url: '/admin/events' });
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByRole('button', { name: 'Workshop', exact: true }).click();
  await page.getByLabel('Title').fill(eventTitle);
  await page.getByLabel('Place', { exact: true }).fill('Ventura Harbor boathouse');
  await page.getByRole('button', { name: /^Starts/ }).click();
  await phone.pickDate(await formatPhoneTime(page, addHours(new Date(), 24)));
  await page.getByLabel('Capacity').fill('12');
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByText('0 people')).toBeVisible();

  const memberPhone = await createPhone();
  await signIn(await createMember('Noor Haddad'), { url: '/events', phone: memberPhone });
  await memberPhone.page.getByRole('button', { name: `RSVP: ${eventTitle}` }).click();
  const goingButton = memberPhone.page.getByRole('button', { name: `Going: ${eventTitle}` });
  await expect(goingButton).toBeVisible();
  await memberPhone.page.goto('/profile/events');
  await expect(goingButton).toBeVisible();
  await expect(memberPhone.page.getByText('11 of 12 places left')).toBeVisible();

  await page.getByRole('button', { name: /Who’s coming/ }).click();
  await expect(page.getByText('Noor Haddad')).toBeVisible();
});

test('a new event is in view when the admin returns to the list', async ({
  page,
  phone,
  organiser,
  signIn,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(organiser, { url: '/admin/events' });
  await expect(page.getByText(/^Beach clean ·/).first()).toBeVisible();
  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill(organiser.eventTitle);
  await page.getByLabel('Place', { exact: true }).fill('Ventura Harbor boathouse');
  await page.getByRole('button', { name: /^Starts/ }).click();
  await phone.pickDate(await formatPhoneTime(page, addHours(new Date(), 2)));
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByText('0 people')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: organiser.eventTitle })).toBeInViewport();
});

test('a member who loses the last place is told that the event is full', async ({
  page,
  createMember,
  organiser,
  signIn,
}) => {
  const event = await publishEvent(organiser, { capacity: 1 });
  const rival = await createMember('Kai');
  await signIn(await createMember('Noor'), { url: `/events/${event.id}` });
  await expect(page.getByText('1 place left').last()).toBeVisible();
  await rival.api.post(`/events/${event.id}/rsvp`);

  await page.getByRole('button', { name: `RSVP: ${event.title}` }).click();

  await expect(page.getByRole('status')).toContainText('This event is full.');
});
