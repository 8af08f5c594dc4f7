import { addDays, format } from 'date-fns';

import { expect } from './support';
import { publishEvent, test } from './support/community';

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
  await phone.pickDate(format(addDays(new Date(), 1), "yyyy-MM-dd'T'10:00"));
  await page.getByLabel('Capacity').fill('12');
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByText('0 people')).toBeVisible();

  const memberPhone = await createPhone();
  await signIn(await createMember('Noor Haddad'), { url: '/events', phone: memberPhone });
  await memberPhone.page.getByRole('button', { name: `RSVP: ${eventTitle}` }).click();
  await expect(memberPhone.page.getByText('11 of 12 places left')).toBeVisible();
  await memberPhone.page.goto('/profile/events');
  await expect(
    memberPhone.page.getByRole('button', { name: `Going: ${eventTitle}` }),
  ).toBeVisible();

  await page.getByRole('button', { name: /Who’s coming/ }).click();
  await expect(page.getByText('Noor Haddad')).toBeVisible();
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
