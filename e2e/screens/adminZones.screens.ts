import type { Page } from '@playwright/test';

import type { ZoneImportResponse, ZoneUpdateRequest } from '@/services/api/generated';

import { expect } from '../support';
import {
  createFeature,
  createPointFeature,
  createZoneFile,
  openZoneEditor,
  pickZoneFile,
  previewZoneFile,
  tapButton,
  test,
} from '../support/adminZones';

/** Only ever previewed: one name is a demo zone's, so that its boundary counts as changed. */
const PREVIEW_FILE = createZoneFile([
  createFeature('Scorpion Marine Reserve', 'Marine Reserve', [-119.6, 34.04, -119.53, 34.12]),
  createFeature('Gull Island', 'Marine Reserve', [-119.88, 33.9, -119.79, 33.96]),
  createFeature('Painted Cave', 'Conservation Area', [-119.89, 34.06, -119.82, 34.11]),
  createFeature('Yellow Banks', 'Spawning closure', [-119.6, 33.92, -119.5, 33.98]),
  createFeature('Blue Banks', 'Zone B', [-119.73, 33.9, -119.65, 33.95]),
  createPointFeature('Prisoners Harbor buoy'),
]);

function answerWith(page: Page, apiUrl: string, path: string, json: object): Promise<unknown> {
  return page.route(`${apiUrl}${path}`, (route) => route.fulfill({ json }));
}

test('zone list and editor', async ({ page, signIn, getAccount, captureScreen, zoneName }) => {
  test.slow();
  const admin = await getAccount('admin');
  const file = createZoneFile([createFeature(zoneName, 'Spawning closure')]);
  const response = await admin.api.post('/admin/zones/import', {
    multipart: { file, nameProperty: 'SITE_NAME', defaultType: 'seasonal' },
  });
  const { zones }: ZoneImportResponse = await response.json();
  const data: ZoneUpdateRequest = {
    name: zoneName,
    type: 'seasonal',
    rules: ['No fishing while snapper spawn.', 'Stow your gear when crossing.'],
    seasonStart: '2025-10-01',
    seasonEnd: '2026-01-31',
    isAnnual: false,
    speciesLimits: [],
  };
  await admin.api.put(`/admin/zones/${zones[0]?.id}`, { data });

  await signIn(admin, { url: '/admin/zones', position: null });
  await expect(page.getByRole('button', { name: /^Season ended/ })).toBeVisible();
  await captureScreen('admin-zones-list');
  await page.getByRole('button', { name: /^Season ended/ }).click();
  await captureScreen('admin-zones-ended');
  await page.getByLabel('Search zones').fill('Atlantis');
  await captureScreen('admin-zones-no-match');

  await openZoneEditor(page, zoneName);
  await captureScreen('admin-zones-editor');
  await tapButton(page, 'Add a species');
  await page.getByLabel('Search species').fill('kelp bass');
  await tapButton(page, 'Kelp bass');
  await tapButton(page, 'Save zone');
  await expect(page.getByText('Enter a length, a bag limit or both')).toBeInViewport();
  await captureScreen('admin-zones-editor-invalid');
  await tapButton(page, 'Delete zone');
  await captureScreen('admin-zones-delete');
});

test('zone list without zones', async ({ page, phone, signIn, captureScreen, apiUrl }) => {
  await answerWith(page, apiUrl, '/admin/zones', { zones: [] });
  await signIn('admin', { url: '/admin/zones', position: null });
  await expect(page.getByText('No zones yet')).toBeVisible();
  await captureScreen('admin-zones-empty');
  await phone.setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('admin-zones-offline');
});

test('import steps', async ({ page, phone, signIn, captureScreen, apiUrl }) => {
  test.slow();
  await signIn('admin', { url: '/admin/zones/import', position: null });
  await expect(page.getByText('Choose a zone file')).toBeVisible();
  await captureScreen('admin-import-file');
  await pickZoneFile(phone, createZoneFile([createPointFeature('Mooring buoy')]));
  await expect(page.getByText('only points or lines')).toBeVisible();
  await captureScreen('admin-import-refused');

  await pickZoneFile(phone, PREVIEW_FILE);
  await expect(page.getByText('Check the names')).toBeVisible();
  await captureScreen('admin-import-names');
  await tapButton(page, 'Name property: SITE_NAME');
  await captureScreen('admin-import-properties');
  await tapButton(page, 'SITE_NAME, selected');
  await tapButton(page, 'Next');
  await captureScreen('admin-import-types');
  await tapButton(page, 'Zone B: not chosen');
  await page.getByRole('button', { name: 'General rules apply' }).click();

  await tapButton(page, 'Preview');
  await expect(page.getByText('Check the preview')).toBeVisible();
  await captureScreen('admin-import-preview');
  await page.getByText('Is a point or a line').scrollIntoViewIfNeeded();
  await captureScreen('admin-import-skipped');
  await tapButton(page, 'Import 5 zones');
  await captureScreen('admin-import-replace');

  // The request is held in the browser, so that it never reaches the server.
  await page.route(`${apiUrl}/admin/zones/import`, () => {});
  await tapButton(page, 'Keep both');
  await expect(page.getByText('Keep the app open.')).toBeVisible();
  await captureScreen('admin-import-progress');
});

test('import result', async ({ page, phone, signIn, captureScreen, zoneName }) => {
  await signIn('admin', { url: '/admin/zones', position: null });
  const features = [createFeature(zoneName, 'Marine Reserve'), createPointFeature('Mooring buoy')];
  await previewZoneFile(phone, createZoneFile(features));
  await tapButton(page, 'Import 1 zone');
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen('admin-import-result');
});

test('science', async ({ page, signIn, captureScreen, apiUrl }) => {
  await signIn('admin', { url: '/admin/science', position: null });
  await expect(page.getByText('Darwin Core Archive')).toBeVisible();
  await captureScreen('admin-science');
  await page.getByText('left out until matched').scrollIntoViewIfNeeded();
  await captureScreen('admin-science-left-out');

  await answerWith(page, apiUrl, '/admin/science/summary', {
    occurrenceCount: 0,
    speciesCount: 0,
    contributorCount: 0,
    freeTextEntryCount: 0,
  });
  await page.reload();
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScreen('admin-science-empty');
});
