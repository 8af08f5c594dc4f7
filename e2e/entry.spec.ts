import type { StoredEntry } from '@/services/api/generated';

import { SPECIES } from '../dev/inMemoryServer/species';
import { expect, POSITIONS, test, type Account } from './support';
import { pushEntries } from './support/diary';
import { chooseSpecies, getButton } from './support/entryForm';

async function listServerEntries({ api }: Account): Promise<StoredEntry[]> {
  const { entries } = await (await api.get('/sync/entries')).json();
  return entries;
}

test('acceptance check 2: a logged catch appears at the top of the diary', async ({
  page,
  signIn,
}) => {
  const account = await signIn('fresh', { url: '/diary' });
  await expect(page.getByText('No entries yet')).toBeVisible();

  await getButton(page, 'Log').click();
  await page.getByRole('radio', { name: 'Catch' }).click();
  await chooseSpecies(page, 'Kelp bass');
  await page.getByLabel('Length').fill('30');
  await getButton(page, 'Save catch').click();

  const topRow = page.getByTestId('entry-row').first();
  await expect(topRow.getByText('Kelp bass')).toBeVisible();
  await expect(topRow.getByText('catch', { exact: true })).toBeVisible();
  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ kind: 'catch', speciesId: SPECIES.kelpBass.id, lengthCm: 30 }]);
});

test('acceptance check 3: a sighting logged offline syncs when the network returns', async ({
  page,
  phone,
  signIn,
}) => {
  const account = await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Humpback whale');
  await phone.setOffline(true);

  await getButton(page, 'Save sighting').click();
  const row = page.getByTestId('entry-row');
  await expect(row.getByText('local', { exact: true })).toBeVisible();
  expect(await listServerEntries(account)).toEqual([]);

  await phone.setOffline(false);
  await expect(row.getByText('synced', { exact: true })).toBeVisible({ timeout: 60_000 });
  expect(await listServerEntries(account)).toMatchObject([{ speciesId: SPECIES.humpbackWhale.id }]);
});

test('a photo taken offline reaches the server after a restart', async ({
  page,
  phone,
  signIn,
}) => {
  const account = await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Garibaldi');
  await phone.setOffline(true);
  await getButton(page, 'Add photo').click();
  await phone.pickPhoto(getButton(page, 'Take a photo'));
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, 'Save sighting').click();
  await expect(page.getByTestId('entry-row')).toBeVisible();

  await page.reload();
  await phone.setOffline(false);

  await expect(page.getByTestId('entry-row').getByText('synced')).toBeVisible();
  const [entry] = await listServerEntries(account);
  const response = await account.api.get(`/media/${entry?.photoKeys[0]}`);
  expect(response.headers()['content-type']).toBe('image/jpeg');
});

test('a draft with its photo survives a restart', async ({ page, phone, signIn }) => {
  await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Green turtle');
  await page.getByLabel('Note').fill('Surfaced twice');
  await getButton(page, 'Add photo').click();
  await phone.pickPhoto(getButton(page, 'Choose from library'));
  const photo = getButton(page, 'View photo 1').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);

  await page.reload();

  await expect(getButton(page, 'Species: Green turtle')).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('Surfaced twice');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a species logged before takes three taps from the map', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, [{ gear: 'Spear' }]);
  await signIn(account, { url: '/diary' });
  await expect(page.getByTestId('entry-row')).toHaveCount(1);
  await page.getByRole('tab', { name: 'Map' }).click();

  await getButton(page, 'Log').click();
  await getButton(page, 'Kelp bass').click();
  await getButton(page, 'Save catch').click();

  await expect(page).toHaveURL(/\/diary$/);
  await expect.poll(() => listServerEntries(account)).toMatchObject([{}, { gear: 'Spear' }]);
});

test('a catch in a no-take zone is saved after a warning', async ({ page, signIn }) => {
  const account = await signIn('fresh', { url: '/entries/new', position: POSITIONS.noTake });
  await page.getByRole('radio', { name: 'Catch' }).click();
  await chooseSpecies(page, 'Lingcod');
  await expect(page.getByText('Inside Scorpion Marine Reserve')).toBeVisible();

  await getButton(page, 'Save catch').click();
  await getButton(page, 'Save anyway').click();

  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ zoneId: expect.any(String) }]);
});

test('without location, a tap on the map places the entry', async ({ page, signIn }) => {
  const account = await signIn('fresh', { url: '/entries/new', locationPermission: 'denied' });
  await chooseSpecies(page, 'Brown pelican');
  await getButton(page, /^Position/).click();
  await page.getByLabel('Map with the pin').click({ position: { x: 60, y: 200 } });
  await expect(page.getByLabel('Latitude')).not.toHaveValue('');
  const lat = Number(await page.getByLabel('Latitude').inputValue());
  await getButton(page, 'Use this position').click();
  await getButton(page, 'Save sighting').click();

  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ lat: expect.closeTo(lat, 4), locationAccuracyM: null }]);
});

test('a deletion can be undone', async ({ page, getAccount, signIn }) => {
  const account = await getAccount();
  await pushEntries(account, [{ count: 4 }]);
  await signIn(account, { url: '/diary' });
  await page.getByTestId('entry-row').click();

  await getButton(page, 'Delete entry').click();
  await expect.poll(() => listServerEntries(account)).toMatchObject([{ deleted: true }]);
  await getButton(page, 'Undo').click();

  await expect.poll(() => listServerEntries(account)).toMatchObject([{ deleted: false, count: 4 }]);
});

test.describe('on a phone at UTC−8', () => {
  test.use({ timezoneId: 'Etc/GMT+8' });

  test('an entry made at UTC+12 is edited in its own time', async ({
    page,
    phone,
    getAccount,
    signIn,
  }) => {
    const account = await getAccount();
    const day = `${new Date().getFullYear() - 1}-03-01`;
    await pushEntries(account, [{ observedAt: `${day}T06:00:00+12:00`, utcOffsetMinutes: 720 }]);
    await signIn(account, { url: '/diary' });
    await page.getByTestId('entry-row').click();

    await getButton(page, /1 March \d+, 6:00$/).click();
    await phone.pickDate(`${day}T07:30`);
    await getButton(page, 'Save changes').click();

    const observedAt = new Date(`${day}T07:30:00+12:00`).toISOString();
    await expect
      .poll(() => listServerEntries(account))
      .toMatchObject([{ observedAt, utcOffsetMinutes: 720 }]);
  });
});
