import { expect, test } from '../support';
import { getMidMonthTime, pushEntries } from '../support/diary';

test('a full diary', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/diary' });
  await expect(page.getByTestId('entry-row').first()).toBeVisible();
  await expect(page.getByText(/^Restoring/)).toHaveCount(0);
  await captureScreen('diary-entries');

  await page.getByRole('button', { name: 'Species', exact: true }).click();
  await captureScreen('diary-species-filter');
  await page.getByRole('button', { name: /^Kelp bass, \d+ entries/ }).click();
  await page.getByRole('button', { name: 'Dates' }).click();
  await captureScreen('diary-date-filter');
  await page.getByRole('button', { name: 'Last 30 days' }).click();
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search your diary').fill('rod');
  await captureScreen('diary-search');

  await page.getByLabel('Search your diary').fill('narwhal');
  await expect(page.getByText('No entries match')).toBeVisible();
  await captureScreen('diary-no-match');

  await page.getByRole('button', { name: 'Close search' }).click();
  await page.getByRole('radio', { name: 'Species' }).click();
  await captureScreen('diary-species');
});

test('an empty diary', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/diary' });
  await expect(page.getByText('No entries yet')).toBeVisible();
  await captureScreen('diary-empty');
});

test('a diary whose first pull has not ended', async ({ page, signIn, captureScreen }) => {
  await page.route(/\/sync\/entries/, () => {});
  await signIn('fresh', { url: '/diary' });
  await expect(page.getByText(/^Checking for earlier entries/)).toBeVisible();
  await captureScreen('diary-loading');
});

test('a diary whose first pull failed', async ({ page, signIn, captureScreen }) => {
  await page.route(/\/sync\/entries/, (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await signIn('fresh', { url: '/diary' });
  await expect(page.getByText('Earlier entries may be missing')).toBeVisible();
  await captureScreen('diary-error');
});

test('a diary that is being restored', async ({ page, signIn, captureScreen }) => {
  await page.route(/\/sync\/entries/, (route) => {
    const url = route.request().url();
    return url.includes('cursor=')
      ? undefined
      : route.continue({ url: url.replace(/limit=\d+/, 'limit=100') });
  });
  await signIn('fisher', { url: '/diary' });
  await expect(page.getByRole('progressbar', { name: 'Restoring your diary' })).toBeVisible();
  await captureScreen('diary-restoring');
});

test('photos that are being restored', async ({ page, signIn, captureScreen }) => {
  let photoCount = 0;
  await page.route(/\/media\//, (route) => (photoCount++ < 2 ? route.continue() : undefined));
  await signIn('fisher', { url: '/diary' });
  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
  await captureScreen('diary-restoring-photos');
});

test('a new phone without signal', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/diary', isOffline: true });
  await expect(page.getByText(/^You can log with no signal/)).toBeVisible();
  await captureScreen('diary-offline');
});

test('free text and a refused entry', async ({ page, getAccount, signIn, captureScreen }) => {
  const account = await getAccount();
  const freeText = { speciesId: null, speciesText: 'Calico' };
  await pushEntries(account, [freeText, { ...freeText, observedAt: getMidMonthTime(1) }]);
  await signIn(account, { url: '/diary' });
  const matchButton = page.getByRole('button', { name: 'Match Calico to a species' }).first();
  await expect(matchButton).toBeVisible();
  await captureScreen('diary-free-text');

  await matchButton.click();
  await page.getByRole('button', { name: 'Kelp bass' }).click();
  await captureScreen('diary-match');

  await page.route(/\/sync\/entries$/, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: {
        results: route
          .request()
          .postDataJSON()
          .entries.map(({ id }: { id: string }) => ({
            id,
            status: 'rejected',
            error: { code: 'observed_in_future', message: 'observedAt is in the future' },
          })),
      },
    }),
  );
  await page.getByRole('button', { name: 'Match 2 entries' }).click();
  await expect(page.getByText('2 entries need a change to sync')).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen('diary-rejected');
});
