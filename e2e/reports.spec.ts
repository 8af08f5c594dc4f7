import { expect, POSITIONS, test } from './support';
import {
  fillReport,
  findReportId,
  FORMATTED_CODE_PATTERN,
  postReport,
  reachReportLimit,
} from './support/reports';

const STORED_FIELD_LABELS = [
  'Reference code',
  'Category',
  'Status',
  'Seen',
  'Day of arrival',
  'Latitude',
  'Longitude',
  'Zone',
  'Description',
  'Photo keys',
  'Report ID',
];

test('acceptance check 8: a report shows a code, and an admin sees that it has no user', async ({
  page,
  phone,
  signIn,
  createPhone,
}) => {
  const { user } = await signIn('fresh', { url: '/reports/new', position: POSITIONS.noTake });
  await expect(page.getByText('Your identity is not attached.')).toBeVisible();
  await fillReport(page);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await phone.pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Send report' }).click();
  const formattedCode = await page.getByText(FORMATTED_CODE_PATTERN).innerText();

  const adminPhone = await createPhone();
  const admin = await signIn('admin', { url: '/admin', phone: adminPhone });
  const reportId = await findReportId(admin, formattedCode.replace('-', ''));
  await adminPhone.page.goto(`/admin/reports/${reportId}`);

  const storedFields = adminPhone.page.getByRole('list', { name: 'Stored fields' });
  await expect(storedFields.getByRole('listitem')).toContainText(STORED_FIELD_LABELS);
  await expect(storedFields).toContainText('Scorpion');
  await expect(adminPhone.page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
  const storedReport = await (await admin.api.get(`/admin/reports/${reportId}`)).text();
  for (const identifier of [user.id, user.email, user.displayName]) {
    expect(storedReport).not.toContain(identifier);
  }
});

test('the lookup shows the status that an admin set', async ({
  page,
  signIn,
  getAccount,
  createPhone,
}) => {
  const refCode = await postReport(await signIn('fresh', { url: '/reports' }));
  const admin = await getAccount('admin');
  const adminPhone = await createPhone();
  const url = `/admin/reports/${await findReportId(admin, refCode)}`;
  await signIn(admin, { url, phone: adminPhone });

  await adminPhone.page.getByRole('button', { name: 'Change status' }).click();
  await adminPhone.page.getByRole('button', { name: /^Forwarded/ }).click();
  await expect(adminPhone.page.getByText('Marked as forwarded')).toBeVisible();
  const typedCode = `${refCode.slice(0, 4)} - ${refCode.slice(4)}`.toLowerCase();
  await page.getByRole('textbox', { name: 'Reference code' }).fill(typedCode);
  await page.getByRole('button', { name: 'Check status' }).click();

  await expect(page.getByRole('listitem', { name: /^Forwarded, current/ })).toBeVisible();
});

test('the lookup sends no token', async ({ page, signIn, getAccount, apiUrl }) => {
  const refCode = await postReport(await getAccount());
  const lookup = page.waitForRequest(`${apiUrl}/reports/${refCode}`);

  await signIn('fresh', { url: `/reports/${refCode}` });

  expect(await (await lookup).allHeaders()).not.toHaveProperty('authorization');
});

test('acceptance check 9: the sixth report of a day is refused, and kept', async ({
  page,
  signIn,
}) => {
  await reachReportLimit(await signIn('fresh', { url: '/reports/new' }));

  await fillReport(page);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report limit reached, try tomorrow')).toBeVisible();
  await page.goto('/reports');
  await expect(page.getByText('Small white boat')).toBeVisible();
  await expect(page.getByText('Report limit reached, try tomorrow')).toBeVisible();
});

test('a report queued offline shows its code when the signal returns', async ({
  page,
  phone,
  signIn,
}) => {
  await signIn('fresh', { url: '/reports/new' });
  await fillReport(page);
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();

  await phone.setOffline(false);

  await expect(page.getByText(FORMATTED_CODE_PATTERN)).toBeVisible();
});
