import { format, subDays } from 'date-fns';

import { expect, test } from '../support';
import { addField, arrangeProject, createProjectName, getButton } from '../support/projects';

const KELP_PROJECT_NAME = 'Kelp Forest Watch';

test('a member’s projects and form', async ({ page, phone, signIn, captureScreen }) => {
  test.slow();
  await signIn('fisher', { url: '/projects' });
  await expect(page.getByText('3 records')).toBeVisible();
  await captureScreen('projects-list');
  await page.getByText(KELP_PROJECT_NAME).click();
  await captureScreen('projects-project');
  await page.getByText(/Depth 11.5 m/).click();
  await captureScreen('projects-record');
  await page.getByRole('img', { name: /record’s position/ }).scrollIntoViewIfNeeded();
  await captureScreen('projects-record-end');
  await getButton(page, 'Back').click();

  await phone.setOffline(true);
  await getButton(page, 'New record').click();
  await captureScreen('projects-form');
  await getButton(page, 'Save record').click();
  await captureScreen('projects-form-invalid');
  await page.getByRole('textbox', { name: 'Depth' }).fill('8,5');
  await getButton(page, 'Kelp canopy: Choose').click();
  await captureScreen('projects-form-choice');
  await getButton(page, 'Patchy').click();
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await captureScreen('projects-form-end');
  await getButton(page, 'Save record').click();
  await expect(page.getByText('local', { exact: true })).toBeVisible();
  await captureScreen('projects-project-offline');
  await page.getByText(/Depth 8.5 m/).click();
  await getButton(page, /^Discard record/).scrollIntoViewIfNeeded();
  await captureScreen('projects-record-pending');
});

test('a record with an earlier time', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fisher', { url: '/projects' });
  await page.getByText(KELP_PROJECT_NAME).click();
  await getButton(page, 'New record').click();
  await getButton(page, /^Date and time/).click();
  await phone.pickDate(format(subDays(new Date(), 2), "yyyy-MM-dd'T'09:30"));
  await expect(page.getByText(/^This record is from/)).toBeVisible();
  await captureScreen('projects-form-earlier');
});

test('an admin’s projects while loading and offline', async ({
  page,
  phone,
  signIn,
  captureScreen,
  apiUrl,
}) => {
  await page.route(`${apiUrl}/admin/projects`, () => {});
  await signIn('admin', { url: '/admin/projects' });
  await expect(getButton(page, 'New project')).toBeVisible();
  await captureScreen('projects-admin-list-loading');
  await phone.setOffline(true);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('projects-admin-list-offline');
});

test('no projects', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/projects' });
  await expect(page.getByText('Ask your organisation to add you')).toBeVisible();
  await captureScreen('projects-empty');
});

test('projects that never loaded', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/projects', isOffline: true });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen('projects-error');
});

test('a refused record', async ({ page, signIn, getAccount, captureScreen }) => {
  test.slow();
  const [admin, member] = [await getAccount('admin'), await getAccount()];
  const { id } = await arrangeProject(admin, member, [
    { key: 'adults', label: 'Adults', type: 'number', required: true },
  ]);
  await signIn(member, { url: `/projects/${id}` });
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScreen('projects-project-empty');
  await getButton(page, 'New record').click();
  await page.getByRole('textbox', { name: 'Adults' }).fill('24');
  await admin.api.post(`/admin/projects/${id}/close`);
  await getButton(page, 'Save record').click();
  await expect(page.getByText('failed', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('This project has closed', { exact: true })).toBeVisible();
  await captureScreen('projects-project-closed');

  const { members } = await (await admin.api.get(`/admin/projects/${id}/members`)).json();
  await admin.api.delete(`/admin/projects/${id}/members/${members[0].id}`);
  await page.goto('/projects');
  await expect(page.getByText('Kept on your phone')).toBeVisible();
  await captureScreen('projects-list-kept');
  await page.getByText('Adults 24').click();
  await captureScreen('projects-record-refused');
});

test('an admin’s project', async ({ page, signIn, captureScreen }) => {
  test.slow();
  await signIn('admin', { url: '/admin/projects' });
  await expect(page.getByText(KELP_PROJECT_NAME)).toBeVisible();
  await captureScreen('projects-admin-list');
  await page.getByText(KELP_PROJECT_NAME).click();
  await expect(getButton(page, /^Members/)).toBeVisible();
  await captureScreen('projects-admin-project');
  await getButton(page, 'Close project').click();
  await captureScreen('projects-admin-close');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^Members/).click();
  await expect(getButton(page, 'Remove marisol@example.org')).toBeVisible();
  await captureScreen('projects-admin-members');
  await getButton(page, 'Back').click();

  await getButton(page, /^Records/).click();
  await expect(page.getByText(/Depth 11.5 m/)).toBeVisible();
  await captureScreen('projects-admin-records');
  await page.getByText(/Depth 11.5 m/).click();
  await captureScreen('projects-admin-record');
});

test('a closed project without members or records', async ({
  page,
  signIn,
  getAccount,
  captureScreen,
}) => {
  const admin = await getAccount('admin');
  const response = await admin.api.post('/admin/projects', {
    data: { name: createProjectName(), fields: [{ key: 'note', label: 'Note', type: 'text' }] },
  });
  const { id } = await response.json();
  await admin.api.post(`/admin/projects/${id}/close`);
  await signIn(admin, { url: `/admin/projects/${id}` });
  await expect(getButton(page, 'Reopen project')).toBeVisible();
  await captureScreen('projects-admin-project-closed');
  await getButton(page, /^Records/).click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScreen('projects-admin-records-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Members/).click();
  await getButton(page, 'Add member').click();
  await expect(page.getByText('No members yet')).toBeVisible();
  await captureScreen('projects-admin-members-empty');
});

test('the field editor', async ({ page, signIn, captureScreen }) => {
  await signIn('admin', { url: '/admin/projects' });
  await page.getByText(KELP_PROJECT_NAME).click();
  await getButton(page, /^Edit project/).click();
  await captureScreen('projects-admin-editor');
  await getButton(page, 'Edit Kelp canopy').click();
  await getButton(page, 'Remove field').scrollIntoViewIfNeeded();
  await captureScreen('projects-admin-editor-field');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Kelp canopy: Choose').click();
  await getButton(page, 'Sparse').click();
  await captureScreen('projects-admin-editor-preview');
});

test('a new project', async ({ page, signIn, captureScreen }) => {
  await signIn('admin', { url: '/admin/projects/new' });
  await getButton(page, 'Create project').click();
  await captureScreen('projects-admin-new-invalid');
  await page.getByRole('textbox', { name: 'Project name' }).fill('Abalone Survey');
  await addField(page, 'Choice', 'Shell condition');
  await getButton(page, 'Create project').click();
  await captureScreen('projects-admin-new-field-invalid');
  await getButton(page, 'Add field').click();
  await captureScreen('projects-admin-new-types');
});
