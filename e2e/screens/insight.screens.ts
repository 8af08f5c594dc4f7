import { SPECIES } from '../../dev/inMemoryServer/species';
import { expect, POSITIONS, test } from '../support';
import { getMidMonthTime, pushEntries } from '../support/diary';

test('a caught species', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', { url: `/species/${SPECIES.kelpBass.id}` });
  await expect(page.getByText(/^Legal minimum here/)).toBeVisible();
  await captureScreen('insight-catch');

  await page.getByText(/^You average/).scrollIntoViewIfNeeded();
  await captureScreen('insight-catch-charts');
  await page.getByText(/^This is general advice/).scrollIntoViewIfNeeded();
  await captureScreen('insight-good-practice');
});

test('a sighted species', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', {
    url: `/species/${SPECIES.seaLion.id}`,
    position: POSITIONS.outsideZones,
  });
  await expect(page.getByText('Zalophus californianus')).toBeVisible();
  await captureScreen('insight-sighting');
});

test('free text with too few months', async ({ page, getAccount, signIn, captureScreen }) => {
  const account = await getAccount();
  const speciesText = 'Small silver fish with a yellow tail';
  await pushEntries(account, [
    { speciesId: null, speciesText, count: 1200, lengthCm: 9, observedAt: getMidMonthTime(2) },
  ]);
  await signIn(account, { url: '/species/text-smallsilverfishwithayellowtail' });
  await expect(page.getByText('Not enough data yet')).toBeVisible();
  await captureScreen('insight-not-enough-data');
  await page.getByText(/^From your one trip/).scrollIntoViewIfNeeded();
  await captureScreen('insight-one-trip');
});

test('a species without entries', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: `/species/${SPECIES.kelpBass.id}` });
  await expect(page.getByText('Nothing logged for this species')).toBeVisible();
  await captureScreen('insight-empty');
});
