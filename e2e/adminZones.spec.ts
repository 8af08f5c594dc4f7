import { readFile } from 'node:fs/promises';

import type { AdminZoneListResponse, ZoneSummary } from '@/services/api/generated';

import { expect, type Account } from './support';
import {
  createFeature,
  createPointFeature,
  createZoneFile,
  importNewZone,
  openZoneEditor,
  pickZoneFile,
  previewZoneFile,
  REMOTE_BOUNDS,
  tapButton,
  test,
} from './support/adminZones';

async function findZones({ api }: Account, name: string): Promise<ZoneSummary[]> {
  const { zones }: AdminZoneListResponse = await (await api.get('/admin/zones')).json();
  return zones.filter((zone) => zone.name === name);
}

test('a zone keeps its typed rule through a changed boundary, until it is deleted', async ({
  page,
  phone,
  signIn,
  zoneName,
}) => {
  test.slow();
  const admin = await signIn('admin', { url: '/admin/zones', position: null });
  await importNewZone(phone, zoneName);

  await openZoneEditor(page, zoneName);
  await page.getByLabel('Main rule').fill('No anchoring on the reef.');
  await tapButton(page, 'Save zone');
  await expect(page.getByText('1 rule', { exact: true })).toBeVisible();

  const changedBounds = [175.1, -36.9, 175.3, -36.8] as const;
  const changedFeature = createFeature(zoneName, 'Marine Reserve', changedBounds);
  await previewZoneFile(phone, createZoneFile([changedFeature]));
  await tapButton(page, 'Import 1 zone');
  await expect(page.getByText('Replace 1 boundary?')).toBeVisible();
  expect(await findZones(admin, zoneName)).toMatchObject([{ bbox: REMOTE_BOUNDS }]);
  await tapButton(page, 'Replace');
  await tapButton(page, 'See the zones');
  expect(await findZones(admin, zoneName)).toMatchObject([
    { bbox: changedBounds, rules: ['No anchoring on the reef.'] },
  ]);

  await openZoneEditor(page, zoneName);
  await tapButton(page, 'Delete zone');
  await tapButton(page, 'Delete');
  await expect(page.getByText('No zone matches')).toBeVisible();
  expect(await findZones(admin, zoneName)).toEqual([]);
});

test('a file of points is refused with that cause', async ({ page, phone, signIn }) => {
  await signIn('admin', { url: '/admin/zones/import', position: null });

  await pickZoneFile(phone, createZoneFile([createPointFeature('Mooring buoy')]));

  await expect(page.getByText('This file holds only points or lines.')).toBeVisible();
});

test('the science archive downloads as a ZIP file of three files', async ({ page, signIn }) => {
  await signIn('admin', { url: '/admin/science', position: null });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export archive'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^shoalbook-darwin-core-.*\.zip$/);
  // A ZIP file holds its file names uncompressed.
  const content = await readFile(await download.path(), 'latin1');
  expect(content).toMatch(/^PK.*meta\.xml.*eml\.xml.*occurrence\.txt/s);
});
