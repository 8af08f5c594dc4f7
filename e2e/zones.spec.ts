import { expect, POSITIONS, test, type Phone } from './support';

const RESERVE_ALERT = 'You’ve entered Scorpion Marine Reserve';
const SPAWNING_CLOSURE = { lat: 33.8, lng: -119.65 };

async function moveTo(
  phone: Phone,
  position: { lat: number; lng: number },
  bannerText: string,
): Promise<void> {
  await phone.setPosition(position);
  await expect(phone.page.getByTestId('zone-banner')).toContainText(bannerText);
}

async function listTitles(phone: Phone): Promise<string[]> {
  return (await phone.listNotifications()).map(({ title }) => title);
}

test('acceptance check 4: entering a no-take zone alerts once in 6 hours', async ({
  page,
  phone,
  signIn,
}) => {
  await signIn('fresh', { position: POSITIONS.outsideZones });
  await moveTo(phone, POSITIONS.outsideZones, 'No known zone here');

  await moveTo(phone, POSITIONS.noTake, 'Scorpion Marine Reserve');
  await expect(page.getByText(RESERVE_ALERT)).toBeVisible();

  await moveTo(phone, POSITIONS.outsideZones, 'No known zone here');
  await page.reload();
  await moveTo(phone, POSITIONS.noTake, 'Scorpion Marine Reserve');
  // Fixes are checked in order, so this alert shows that the second entry has been checked.
  await phone.setPosition(POSITIONS.restricted);
  await expect(page.getByText('You’ve entered Anacapa Island Conservation Area')).toBeVisible();

  expect((await listTitles(phone)).filter((title) => title === RESERVE_ALERT)).toHaveLength(1);
});

test('acceptance check 5: a seasonal zone out of season gives no alert', async ({
  page,
  phone,
  signIn,
}) => {
  await signIn('fresh', { position: POSITIONS.outsideZones });
  await moveTo(phone, POSITIONS.outsideZones, 'No known zone here');

  await moveTo(phone, SPAWNING_CLOSURE, 'Santa Rosa spawning closure');
  // Fixes are checked in order, so this alert shows that the closure has been checked.
  await phone.setPosition(POSITIONS.noTake);
  await expect(page.getByText(RESERVE_ALERT)).toBeVisible();

  expect((await listTitles(phone)).join()).not.toContain('Santa Rosa');
});

test('the zones are there after a restart without signal', async ({ page, phone, signIn }) => {
  await signIn('fresh', { position: POSITIONS.outsideZones });
  await moveTo(phone, POSITIONS.outsideZones, 'No known zone here');

  await phone.setOffline(true);
  await page.reload();

  await moveTo(phone, POSITIONS.noTake, 'Scorpion Marine Reserve');
  await expect(page.getByText('offline', { exact: true })).toBeVisible();
});

test('a tap on a zone opens its rules', async ({ page, signIn }) => {
  await signIn('fresh', { position: SPAWNING_CLOSURE });
  await expect(page.getByTestId('zone-banner')).toContainText('Santa Rosa spawning closure');

  await page.getByLabel('Map of protected zones and your entries').click();

  await expect(page.getByRole('heading', { name: 'Santa Rosa spawning closure' })).toBeVisible();
});

test('a tap on the notification opens Zone Detail', async ({ page, phone, signIn }) => {
  await signIn('fresh', { position: POSITIONS.noTake });
  await expect(page.getByText(RESERVE_ALERT)).toBeVisible();

  const notifications = await phone.listNotifications();
  await phone.tapNotification(notifications.find(({ title }) => title === RESERVE_ALERT)!.zoneId);

  await expect(page.getByRole('heading', { name: 'Scorpion Marine Reserve' })).toBeVisible();
});

test('an alert leaves the close button of a form uncovered', async ({ page, signIn }) => {
  await signIn('fresh', { url: '/entries/new', position: POSITIONS.noTake });

  const alertBox = (await page.getByTestId('zone-alert-no_take').boundingBox())!;
  const buttonBox = (await page.getByRole('button', { name: 'Close' }).boundingBox())!;

  expect(alertBox.y).toBeGreaterThanOrEqual(buttonBox.y + buttonBox.height);
});

test('an alert leaves the entry form in use', async ({ page, phone, signIn }) => {
  await signIn('fresh', { url: '/entries/new', position: POSITIONS.outsideZones });
  const note = page.getByRole('textbox', { name: /Note/ });
  await note.fill('Calm');

  await phone.setPosition(POSITIONS.noTake);
  await expect(page.getByText(RESERVE_ALERT)).toBeVisible();
  await page.keyboard.type(' sea');

  await expect(note).toHaveValue('Calm sea');
});
