import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';

import type { AdminZoneListResponse } from '@/services/api/generated';

import type { Bounds } from '@/lib/coordinates';

import { expect, test as base, type Phone } from '.';

/** Off New Zealand, where no other test's phone goes. */
export const REMOTE_BOUNDS: Bounds = [175.1, -36.9, 175.2, -36.8];

interface ZoneFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const test = base.extend<{ zoneName: string }>({
  /** Unique to the test. Zones whose name starts with it are deleted afterwards. */
  async zoneName({ getAccount }, use) {
    const zoneName = `Te Matuku Bay ${randomInt(100_000, 1_000_000)}`;
    await use(zoneName);
    const { api } = await getAccount('admin');
    const { zones }: AdminZoneListResponse = await (await api.get('/admin/zones')).json();
    for (const { id } of zones.filter(({ name }) => name.startsWith(zoneName))) {
      await api.delete(`/admin/zones/${id}`);
    }
  },
});

export function createFeature(
  name: string,
  designation: string,
  [west, south, east, north]: Bounds = REMOTE_BOUNDS,
): object {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: { SITE_NAME: name, DESIGNATION: designation },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export function createPointFeature(name: string): object {
  return {
    type: 'Feature',
    properties: { SITE_NAME: name, DESIGNATION: 'Marine Reserve' },
    geometry: { type: 'Point', coordinates: [175.3, -36.7] },
  };
}

export function createZoneFile(features: object[]): ZoneFile {
  return {
    name: 'marine-areas.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
  };
}

export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pickZoneFile(phone: Phone, file: ZoneFile): Promise<void> {
  return phone.pickFiles(phone.page.getByRole('button', { name: 'Choose file' }), file);
}

/** From the zone list to the preview, with every suggestion accepted. */
export async function previewZoneFile(phone: Phone, file: ZoneFile): Promise<void> {
  await tapButton(phone.page, 'Import zones');
  await pickZoneFile(phone, file);
  await tapButton(phone.page, 'Next');
  await tapButton(phone.page, 'Preview');
}

/** From the zone list, and back to it. */
export async function importNewZone(phone: Phone, name: string): Promise<void> {
  await previewZoneFile(phone, createZoneFile([createFeature(name, 'Marine Reserve')]));
  await tapButton(phone.page, 'Import 1 zone');
  await expect(phone.page.getByText('Import complete')).toBeVisible();
  await tapButton(phone.page, 'See the zones');
}

/** From the zone list. */
export async function openZoneEditor(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search zones').fill(name);
  await page.getByRole('button', { name }).click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(name);
}
