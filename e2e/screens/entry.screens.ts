import type { Page } from '@playwright/test';
import { format, subDays } from 'date-fns';

import { expect, POSITIONS, SAMPLE_PHOTO_PATH, test } from '../support';
import { chooseSpecies, getButton } from '../support/entryForm';
import type { Phone } from '../support/Phone';

async function openCatchForm(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Catch' }).click();
  await getButton(page, 'Kelp bass').click();
}

async function addTwoPhotos(page: Page, phone: Phone): Promise<void> {
  await getButton(page, 'Add photo').click();
  await phone.pickFiles(getButton(page, 'Choose from library'), [
    SAMPLE_PHOTO_PATH,
    SAMPLE_PHOTO_PATH,
  ]);
  await expect(getButton(page, 'View photo 2')).toBeVisible();
}

// The demo account only fills forms here, which changes nothing on the server.
test('a catch', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/diary' });
  await expect(page.getByText('synced').first()).toBeVisible();
  await getButton(page, 'Log').click();
  await openCatchForm(page);
  await getButton(page, 'One more').click();
  await page.getByLabel('Length').fill('30');
  await page.getByRole('radio', { name: 'Released' }).click();
  await captureScreen('entry-catch');

  await getButton(page, /^Gear/).click();
  await captureScreen('entry-gear');
});

test('the pin picker', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new' });
  await expect(getButton(page, /^Position: .*±/)).toBeVisible();
  await getButton(page, /^Position/).click();
  await captureScreen('entry-position');
  await page.getByLabel('Latitude').fill('34.1');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await captureScreen('entry-position-discard');
});

test('photos and the draft', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Kelp bass');
  await addTwoPhotos(page, phone);
  await page.getByLabel('Note').fill('On the edge of the kelp, just after the tide turned.');
  await captureScreen('entry-photos');

  await page.reload();
  await expect(page.getByText('Your unfinished entry is back')).toBeVisible();
  await captureScreen('entry-draft');
  await getButton(page, 'Close').click();
  await captureScreen('entry-discard');
});

test('the photo viewer', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new' });
  await addTwoPhotos(page, phone);
  await getButton(page, 'View photo 2').click();
  await captureScreen('entry-photo-viewer');

  const photo = page.getByTestId('zoomable-photo').last();
  await photo.dblclick();
  await expect(photo).toHaveCSS('transform', /^matrix\(2\.5/);
  await captureScreen('entry-photo-zoomed');
});

test('a photo that is being added', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new' });
  // With a listener the file dialog stays open, so the pick keeps running.
  page.on('filechooser', () => {});
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(page.getByText('Adding photo…')).toBeVisible();
  await captureScreen('entry-adding-photo');
});

test('species search', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/diary' });
  await expect(page.getByText('synced').first()).toBeVisible();
  await getButton(page, 'Log').click();
  await getButton(page, 'Choose a species').click();
  await captureScreen('entry-search-own');
  await page.getByLabel('Search species').fill('calico');
  await captureScreen('entry-search-results');
  await page.getByLabel('Search species').fill('Little silver one');
  await captureScreen('entry-search-no-match');
});

test('invalid input without a position', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', {
    url: '/entries/new',
    locationPermission: 'denied',
    isOffline: true,
  });
  await expect(page.getByText('Location is off', { exact: true }).last()).toBeVisible();
  await captureScreen('entry-empty');
  await page.getByRole('radio', { name: 'Catch' }).click();
  await page.getByLabel('Length').fill('900');
  await page.getByLabel('Weight').fill('1,000');
  await getButton(page, 'Save catch').click();
  await captureScreen('entry-invalid');

  await getButton(page, /^Position/).click();
  await getButton(page, 'Use my position').click();
  await captureScreen('entry-position-off');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await getButton(page, 'Choose a species').click();
  await captureScreen('entry-search-no-table');
});

test('questions before saving', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/entries/new', position: POSITIONS.noTake });
  await expect(page.getByText(/entered Scorpion/)).toBeVisible();
  await getButton(page, 'Hide zone alert').click();
  await page.getByRole('radio', { name: 'Catch' }).click();
  await chooseSpecies(page, 'California spiny lobster');
  await getButton(page, /^Date and time/).click();
  await phone.pickDate(format(subDays(new Date(), 1), "yyyy-MM-dd'T'06:30"));
  await page.getByText('Is this where it happened?').scrollIntoViewIfNeeded();
  await captureScreen('entry-backdated');
  await getButton(page, 'Save catch').click();
  await captureScreen('entry-position-question');
  await getButton(page, 'Yes, save it here').click();
  await captureScreen('entry-closure-question');
});

test('editing', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn('fisher', { url: '/entries/unknown' });
  await expect(page.getByText('This entry isn’t here')).toBeVisible();
  await captureScreen('entry-missing');

  const { entries } = await (await api.get('/sync/entries')).json();
  const sighting = entries.findLast(({ behaviour }: { behaviour: string | null }) => behaviour);
  await page.goto(`/entries/${sighting.id}`);
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await expect(page.getByLabel('Map of the entry’s position')).toBeAttached();
  await captureScreen('entry-edit');
});

test('a rejected entry', async ({ page, signIn, captureScreen }) => {
  await page.route('**/sync/entries', async (route) => {
    const error = { code: 'observed_in_future', message: '', field: 'observedAt' };
    const [{ id }] = route.request().postDataJSON().entries;
    await route.fulfill({ json: { results: [{ id, status: 'rejected', error }] } });
  });
  await signIn('fresh', { url: '/entries/new' });
  await chooseSpecies(page, 'Humpback whale');
  await getButton(page, 'Save sighting').click();
  await expect(page.getByText('failed', { exact: true })).toBeVisible();
  await page.getByText('Humpback whale').click();
  await expect(page.getByText('This entry hasn’t synced')).toBeVisible();
  await captureScreen('entry-rejected');
});
