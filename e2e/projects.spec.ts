import { expect, test } from './support';
import { arrangeProject, getButton } from './support/projects';

const DEPTH_FIELD = { key: 'depth', label: 'Depth', type: 'number', required: true } as const;

test('acceptance check 10: a user in no project is told to ask their organisation', async ({
  page,
  signIn,
}) => {
  await signIn('fresh', { url: '/projects' });

  await expect(page.getByText('Ask your organisation to add you')).toBeVisible();
});

test('acceptance check 11: an empty required number blocks saving, is marked and is scrolled to', async ({
  page,
  signIn,
  getAccount,
}) => {
  const [admin, member] = [await getAccount('admin'), await getAccount()];
  const noteFields = Array.from({ length: 12 }, (_, index) => ({
    key: `note${index}`,
    label: `Note ${index + 1}`,
    type: 'text' as const,
  }));
  const project = await arrangeProject(admin, member, [...noteFields, DEPTH_FIELD]);
  await signIn(member, { url: `/projects/${project.id}/new` });

  await getButton(page, 'Save record').click();

  await expect(page.getByRole('alert').filter({ hasText: 'Enter a number' })).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Depth' })).toBeInViewport();
  await page.goto(`/projects/${project.id}`);
  await expect(page.getByText('No records yet')).toBeVisible();
  await admin.api.post(`/admin/projects/${project.id}/close`);
});

test('a record queued before a required field was added is accepted', async ({
  page,
  phone,
  signIn,
  getAccount,
}) => {
  const [admin, member] = [await getAccount('admin'), await getAccount()];
  const { id, name } = await arrangeProject(admin, member, [DEPTH_FIELD]);
  await signIn(member, { url: `/projects/${id}` });
  await getButton(page, 'New record').click();
  await phone.setOffline(true);
  await page.getByRole('textbox', { name: 'Depth' }).fill('0');
  await getButton(page, 'Save record').click();
  await expect(page.getByText('local', { exact: true })).toBeVisible();

  await admin.api.put(`/admin/projects/${id}`, {
    data: { name, fields: [DEPTH_FIELD, { ...DEPTH_FIELD, key: 'swell', label: 'Swell' }] },
    failOnStatusCode: true,
  });
  await phone.setOffline(false);

  await expect(page.getByText('synced', { exact: true })).toBeVisible();
  await admin.api.post(`/admin/projects/${id}/close`);
});
