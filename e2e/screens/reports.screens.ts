import type { Route } from '@playwright/test';

import type { AdminReportPage, ZoneChangesResponse } from '@/services/api/generated';

import { expect, POSITIONS, test } from '../support';
import { fillReport, FORMATTED_CODE_PATTERN, reachReportLimit } from '../support/reports';

test('sending a report', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/reports/new', position: POSITIONS.noTake });
  await page.getByLabel('Hide zone alert').click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose what you saw')).toBeVisible();
  await captureScreen('reports-form-invalid');

  await fillReport(page);
  await page
    .getByText('Your identity is not attached.')
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await captureScreen('reports-form');

  await page.getByRole('button', { name: 'Add photo' }).click();
  await phone.pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'View photo 1' }).scrollIntoViewIfNeeded();
  await captureScreen('reports-form-photo');

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();
  await captureScreen('reports-queued');

  await phone.setOffline(false);
  await expect(page.getByText(FORMATTED_CODE_PATTERN)).toBeVisible();
  await captureScreen('reports-sent');

  await page.goto('/reports');
  await expect(page.getByText('Your codes')).toBeVisible();
  await captureScreen('reports-codes');

  await page.getByText(FORMATTED_CODE_PATTERN).click();
  await page.getByRole('button', { name: 'Remove from this phone' }).click();
  await captureScreen('reports-remove-code');
});

test('a report in another zone', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn('fresh', { url: '/' });
  const { zones }: ZoneChangesResponse = await (await api.get('/zones')).json();
  const zone = zones.find(({ name }) => name.startsWith('Scorpion'));
  await page.goto(`/reports/new?zoneId=${zone?.id}`);
  const positionRow = page.getByText('Place a pin in Scorpion');
  await positionRow.scrollIntoViewIfNeeded();
  await captureScreen('reports-form-zone');

  await positionRow.click();
  await captureScreen('reports-form-zone-picker');
});

test('a report that is sending, then rejected', async ({ page, apiUrl, signIn, captureScreen }) => {
  const heldRoute = new Promise<Route>((resolve) => void page.route(`${apiUrl}/reports`, resolve));
  await signIn('fresh', { url: '/reports/new' });
  await fillReport(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Sending your report')).toBeVisible();
  await captureScreen('reports-sending');

  const route = await heldRoute;
  await route.fulfill({ status: 422, json: { code: 'invalid_request', message: 'Simulated' } });
  await expect(page.getByText('Shoalbook couldn’t accept this report')).toBeVisible();
  await captureScreen('reports-rejected');
});

test('a report that fails', async ({ page, signIn, captureScreen }) => {
  await page.clock.install();
  const fault = { kind: 'serverError', route: 'POST /reports' } as const;
  await signIn('fresh', { url: '/reports/new', fault });
  await fillReport(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/will try again shortly/)).toBeVisible();
  await captureScreen('reports-retrying');

  await expect(async () => {
    await page.clock.fastForward('01:00:00');
    await expect(page.getByText('Couldn’t send your report')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await captureScreen('reports-failed');
});

test('the report limit', async ({ page, signIn, captureScreen }) => {
  await reachReportLimit(await signIn('fresh', { url: '/reports/new' }));
  await fillReport(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report limit reached, try tomorrow')).toBeVisible();
  await captureScreen('reports-limit');

  await page.getByRole('button', { name: 'See my reports' }).click();
  await page.getByRole('button', { name: 'Discard report' }).scrollIntoViewIfNeeded();
  await captureScreen('reports-waiting');
});

test('looking up a code', async ({ page, phone, signIn, getAccount, captureScreen }) => {
  const { api } = await getAccount('admin');
  const response = await api.get('/admin/reports', { params: { status: 'forwarded' } });
  const { reports }: AdminReportPage = await response.json();
  await signIn('fresh', { url: '/reports' });
  await expect(page.getByText('No codes on this phone')).toBeVisible();
  await captureScreen('reports-empty');

  await page.getByRole('textbox', { name: 'Reference code' }).fill('0000-0000');
  await page.getByRole('button', { name: 'Check status' }).click();
  await expect(page.getByText('No report has this code')).toBeVisible();
  await captureScreen('reports-status-unknown');

  await page.goto(`/reports/${reports[0]?.refCode}`);
  await expect(page.getByText('Forwarded')).toBeVisible();
  await captureScreen('reports-status');

  await phone.setOffline(true);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('reports-status-offline');
});

test('the admin console', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn('admin', { url: '/admin' });
  await expect(page.getByText(/\d+\+? new/)).toBeVisible();
  await captureScreen('reports-admin-home');

  await page.getByRole('button', { name: /^Reports/ }).click();
  await expect(page.getByText(FORMATTED_CODE_PATTERN).first()).toBeVisible();
  await captureScreen('reports-admin-queue');

  const { reports }: AdminReportPage = await (await api.get('/admin/reports?limit=100')).json();
  const report = reports.findLast(({ photoKeys }) => photoKeys.length > 0);
  await page.goto(`/admin/reports/${report?.id}`);
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await captureScreen('reports-admin-detail');

  await page.getByRole('button', { name: 'Open the map' }).click();
  await captureScreen('reports-admin-map');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();

  await page.getByText('Report ID').scrollIntoViewIfNeeded();
  await captureScreen('reports-admin-fields');

  await page.getByRole('button', { name: 'Change status' }).click();
  await captureScreen('reports-admin-status');
});

test('an empty queue', async ({ page, apiUrl, signIn, captureScreen }) => {
  const json: AdminReportPage = { reports: [], nextCursor: null };
  await page.route(`${apiUrl}/admin/reports*`, (route) => route.fulfill({ json }));
  await signIn('admin', { url: '/admin/reports' });
  await expect(page.getByText('No reports yet')).toBeVisible();
  await captureScreen('reports-admin-queue-empty');
});

test('the admin console for a member', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/admin/reports' });
  await expect(page.getByText('This part is for admins')).toBeVisible();
  await captureScreen('reports-admin-refused');
});
