import { subDays } from 'date-fns';

import { SPECIES } from '../dev/inMemoryServer/species';
import { expect, test } from './support';
import { pushEntries } from './support/diary';
import { chooseSpecies, getButton } from './support/entryForm';

function createDailyEntries(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    observedAt: subDays(new Date(), index + 1).toISOString(),
  }));
}

test('acceptance check 1: a fresh diary shows "No entries yet" and a Log button', async ({
  page,
  signIn,
}) => {
  await signIn('fresh');

  await page.getByRole('tab', { name: 'Diary' }).click();

  await expect(page.getByText('No entries yet')).toBeVisible();
  await getButton(page, 'Log').click();
  await expect(page).toHaveURL(/\/entries\/new/);
});

test('a second phone restores the diary with its photos', async ({
  page,
  phone,
  signIn,
  createPhone,
}) => {
  test.slow();
  const account = await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Lingcod');
  await getButton(page, 'Add photo').click();
  await phone.pickPhoto(getButton(page, 'Choose from library'));
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await getButton(page, /^Save /).click();
  await expect(page.getByTestId('entry-row')).toContainText('synced');
  await pushEntries(account, createDailyEntries(30));

  const secondPhone = await createPhone();
  await signIn(account, { phone: secondPhone, url: '/diary' });
  const firstRow = secondPhone.page.getByTestId('entry-row').first();
  await expect(firstRow.getByRole('img', { name: 'Photo' })).toBeVisible();
  await secondPhone.setOffline(true);
  await secondPhone.page.reload();

  await expect(secondPhone.page.getByLabel('31 entries')).toBeVisible();
  await expect(firstRow).toContainText('Lingcod');
  await expect(firstRow.getByRole('img', { name: 'Photo' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('a long diary mounts fewer than 40 rows while it scrolls', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createDailyEntries(500));
  await signIn(account, { url: '/diary' });
  const rows = page.getByTestId('entry-row');

  await rows.first().hover();
  await page.mouse.wheel(0, 20_000);

  await expect(page.getByText('Yesterday')).not.toBeInViewport();
  await expect.poll(() => rows.count()).toBeGreaterThan(4);
  expect(await rows.count()).toBeLessThan(40);
});

test('a new entry is in view although the diary was left filtered and scrolled', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createDailyEntries(60));
  await signIn(account, { url: '/diary' });
  await getButton(page, 'Species').click();
  await getButton(page, 'Kelp bass, 60 entries').click();
  await page.getByTestId('entry-row').first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(getButton(page, 'All')).not.toBeInViewport();

  await getButton(page, 'Log').click();
  await chooseSpecies(page, 'Lingcod');
  await getButton(page, /^Save /).click();

  await expect(page.getByTestId('entry-row').filter({ hasText: 'Lingcod' })).toBeInViewport();
});

test('a backdated entry is scrolled into view', async ({ page, phone, getAccount, signIn }) => {
  const account = await getAccount();
  await pushEntries(account, createDailyEntries(60));
  await signIn(account);

  await getButton(page, 'Log').click();
  await chooseSpecies(page, 'Lingcod');
  await page.getByRole('button', { name: /Today, / }).click();
  await phone.pickDate(`${subDays(new Date(), 40).toISOString().slice(0, 10)}T12:00`);
  await getButton(page, 'Yes, it is').click();
  await getButton(page, /^Save /).click();

  await expect(page.getByTestId('entry-row').filter({ hasText: 'Lingcod' })).toBeInViewport();
});

test('a new oldest entry is scrolled clear of the Log button', async ({
  page,
  phone,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createDailyEntries(5));
  await signIn(account);

  await getButton(page, 'Log').click();
  await chooseSpecies(page, 'Lingcod');
  await page.getByRole('button', { name: /Today, / }).click();
  await phone.pickDate(`${subDays(new Date(), 40).toISOString().slice(0, 10)}T12:00`);
  await getButton(page, 'Yes, it is').click();
  await getButton(page, /^Save /).click();

  const row = page.getByTestId('entry-row').filter({ hasText: 'Lingcod' });
  await expect(async () => {
    const rowBox = (await row.boundingBox())!;
    const buttonBox = (await getButton(page, 'Log').boundingBox())!;
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(buttonBox.y);
  }).toPass({ timeout: 10_000 });
});

test('matching free text reaches the server for every entry with that text', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, [
    { speciesId: null, speciesText: 'Calico bass' },
    { speciesId: null, speciesText: 'calico-bass' },
  ]);
  await signIn(account, { url: '/diary' });

  await getButton(page, 'Match Calico bass to a species').click();
  await getButton(page, 'Kelp bass').click();
  await getButton(page, 'Match 2 entries').click();

  await expect
    .poll(async () => (await (await account.api.get('/sync/entries')).json()).entries)
    .toMatchObject([{ speciesId: SPECIES.kelpBass.id }, { speciesId: SPECIES.kelpBass.id }]);
});
