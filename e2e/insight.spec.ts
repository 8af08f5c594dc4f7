import type { Page } from '@playwright/test';

import { SPECIES } from '../dev/inMemoryServer/species';
import { expect, POSITIONS, test } from './support';
import { getMidMonthTime, pushEntries } from './support/diary';
import { getButton } from './support/entryForm';

/** One entry for each of `counts`, in consecutive months up to the previous one. */
function createMonthlyEntries(counts: number[]) {
  return counts.map((count, index) => ({
    count,
    observedAt: getMidMonthTime(counts.length - index),
  }));
}

async function openInsight(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Species' }).click();
  await getButton(page, /^Kelp bass, \d+ in total/).click();
  await expect(page.getByRole('heading', { name: 'Monthly count' })).toBeVisible();
}

test('acceptance check 6: entries in two months show "Not enough data yet"', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createMonthlyEntries([3, 5]));
  await signIn(account, { url: '/diary' });

  await openInsight(page);

  await expect(page.getByText('Not enough data yet', { exact: true })).toBeVisible();
});

test('acceptance check 7: counts of 2, 4, 6, 8 show "rising"', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createMonthlyEntries([2, 4, 6, 8]));
  await signIn(account, { url: '/diary' });

  await openInsight(page);

  await expect(page.getByText('rising', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('ashore, small catches are compared with the minimum of their zone', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, [{ lengthCm: 30 }]);

  await signIn(account, {
    url: `/species/${SPECIES.kelpBass.id}`,
    position: POSITIONS.outsideZones,
  });

  await expect(
    page.getByText('Many catches are under size; consider releasing fish under 35.6 cm.'),
  ).toBeVisible();
  await expect(page.getByText(/Channel Islands Sanctuary, where you last caught it/)).toBeVisible();
});

test('"See in diary" returns to the entries of that species', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, [{}, { speciesId: SPECIES.lingcod.id }]);
  await signIn(account, { url: '/diary' });
  await openInsight(page);

  await page.getByRole('button', { name: 'See in diary' }).click();

  await expect(page.getByTestId('entry-row').filter({ visible: true })).toHaveText([/Kelp bass/]);
});

test('"Log again" saves the same species and shows it in the diary', async ({
  page,
  getAccount,
  signIn,
}) => {
  const account = await getAccount();
  await pushEntries(account, createMonthlyEntries([3]));
  await signIn(account, { url: '/diary' });
  await openInsight(page);

  await getButton(page, 'Log again').click();
  await getButton(page, /^Save /).click();

  await expect(page.getByTestId('entry-row').filter({ visible: true })).toHaveText([
    /Kelp bass/,
    /Kelp bass/,
  ]);
});
