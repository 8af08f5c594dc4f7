import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { AdminReportPage, ReportRequest } from '@/services/api/generated';

import { expect, POSITIONS, type Account } from '.';

export const FORMATTED_CODE_PATTERN = /^[A-Z0-9]{4}-[A-Z0-9]{4}$/;

const DAY_OF_REPORTS: Partial<ReportRequest>[] = [
  { category: 'illegal_gear', description: 'Gillnet set across the mouth of the cove.' },
  { category: 'pollution', description: 'Oily foam along the kelp line.' },
  { category: 'protected_species', description: 'Abalone taken from the rocks at low tide.' },
  { category: 'no_take_fishing', description: 'Two kayaks with rods out inside the buoys.' },
  { category: 'other', description: 'Drone flying low over the pelican colony.' },
];

/** Resolves to the reference code. */
export async function postReport(
  { api }: Account,
  overrides: Partial<ReportRequest> = {},
): Promise<string> {
  const data: ReportRequest = {
    id: randomUUID(),
    category: 'illegal_gear',
    observedAt: new Date().toISOString(),
    lat: POSITIONS.restricted.lat,
    lng: POSITIONS.restricted.lng,
    description: 'String of traps with no buoy markings.',
    ...overrides,
  };
  const response = await api.post('/reports', { data });
  await expect(response).toBeOK();
  return (await response.json()).refCode;
}

export async function reachReportLimit(account: Account): Promise<void> {
  for (const report of DAY_OF_REPORTS) {
    await postReport(account, report);
  }
}

export async function fillReport(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Fishing in a no-take zone' }).click();
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Small white boat with two lines out, close to the rocks.');
}

/** Reads the queue to its end, because other tests add reports at the same time. */
export async function findReportId(admin: Account, refCode: string): Promise<string> {
  let cursor: string | null = null;
  do {
    const params: Record<string, string> = cursor === null ? {} : { cursor };
    const page: AdminReportPage = await (await admin.api.get('/admin/reports', { params })).json();
    const report = page.reports.find((item) => item.refCode === refCode);
    if (report) return report.id;
    cursor = page.nextCursor;
  } while (cursor !== null);
  throw new Error(`The queue has no report with refCode ${refCode}`);
}
