import type { Page } from '@playwright/test';

import { expect, POSITIONS, test, type Account } from '../support';

async function findZoneUrl({ api }: Account, name: string): Promise<string> {
  const { zones } = await (await api.get('/zones')).json();
  return `/zones/${zones.find((zone: { name: string }) => zone.name === name).id}`;
}

async function waitForBanner(page: Page, text: string): Promise<void> {
  await expect(page.getByTestId('zone-banner')).toContainText(text);
}

async function hideAlert(page: Page, type: string): Promise<void> {
  await page.getByTestId(`zone-alert-${type}`).getByLabel('Hide zone alert').click();
}

test('the map at sea', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fisher');
  await waitForBanner(page, 'Channel Islands Sanctuary');
  await expect(page.getByLabel(/\d+ entries/).first()).toBeVisible();
  await captureScreen('map-home');

  await phone.setPosition(POSITIONS.noTake);
  await expect(page.getByTestId('zone-alert-no_take')).toBeVisible();
  await captureScreen('map-alert');

  await hideAlert(page, 'no_take');
  await phone.setOffline(true);
  await captureScreen('map-offline');

  await page.getByRole('button', { name: 'Map legend' }).click();
  await captureScreen('map-legend');
});

test('the map in overlapping zones', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { position: POSITIONS.seasonal });
  await hideAlert(page, 'restricted');
  // The pelican closure follows for most of the year, and then hides itself.
  await expect(page.getByTestId('zone-alert-seasonal')).toBeHidden({ timeout: 20_000 });
  await captureScreen('map-overlap');
});

test('the banner without a good position', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { locationPermission: 'denied' });
  await waitForBanner(page, 'Location is off');
  await expect(page.locator('path[data-testid^="zone-"]').first()).toBeAttached();
  await captureScreen('map-location-off');

  await phone.updateState({
    locationPermission: 'foreground',
    position: { ...POSITIONS.noTake, accuracyM: 2000 },
  });
  await page.reload();
  await waitForBanner(page, 'Position is approximate');
  await captureScreen('map-approximate');

  await phone.setPosition({ ...POSITIONS.noTake, timestamp: Date.now() - 25 * 60_000 });
  await waitForBanner(page, 'Position is old');
  await captureScreen('map-old-position');

  await phone.setPosition(POSITIONS.outsideZones);
  await waitForBanner(page, 'No known zone here');
  await captureScreen('map-no-zone');
});

test('the map before the first download', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { isOffline: true });
  await waitForBanner(page, 'Zones not downloaded yet');
  await captureScreen('map-not-downloaded');

  await page.goto('/zones/unknown');
  await expect(page.getByRole('button', { name: 'Download zones' })).toBeVisible();
  await captureScreen('zone-not-downloaded');
});

test('entries at one spot', async ({ page, getAccount, signIn, captureScreen }) => {
  const account = await getAccount();
  const { lat, lng } = POSITIONS.openWater;
  const entries = [1, 2, 3].map((count) => ({
    id: crypto.randomUUID(),
    kind: 'catch',
    speciesId: 282054,
    count,
    lat: lat - 0.05,
    lng,
    observedAt: new Date(Date.now() - count * 86_400_000).toISOString(),
    updatedAt: new Date().toISOString(),
    photoKeys: [],
    deleted: false,
  }));
  await account.api.post('/sync/entries', { data: { entries } });
  await signIn(account);
  await page.getByLabel(/3 entries/).click();
  await expect(page.getByText('3 entries here')).toBeVisible();
  await captureScreen('map-entries-at-spot');
});

test('zone detail', async ({ page, signIn, captureScreen }) => {
  const account = await signIn('fresh', { position: POSITIONS.noTake });
  await page.getByText('You’ve entered Scorpion Marine Reserve').click();
  await expect(page.getByText('Also applies here')).toBeVisible();
  await captureScreen('zone-no-take');

  for (const [name, screenName] of [
    ['Channel Islands Sanctuary', 'zone-limits'],
    ['Anacapa pelican closure', 'zone-seasonal'],
  ] as const) {
    await page.goto(await findZoneUrl(account, name));
    await expect(page.getByRole('img', { name: `Map of ${name}` })).toBeVisible();
    await captureScreen(screenName);
  }

  await page.getByText('This is a guide.').scrollIntoViewIfNeeded();
  await captureScreen('zone-scrolled');
});

test('an alert over a form', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new', position: POSITIONS.noTake });
  await expect(page.getByTestId('zone-alert-no_take')).toBeVisible();
  await captureScreen('map-alert-over-form');
});
