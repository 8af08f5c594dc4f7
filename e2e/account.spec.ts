import type { Download, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test, type Account } from './support';
import { enterCode, requestCode, tapButton } from './support/signInSteps';

async function createEntry({ api }: Account): Promise<void> {
  const now = new Date().toISOString();
  const entry = { kind: 'catch', speciesText: 'Mérou', count: 1, lat: -17.5, lng: -149.5 };
  const response = await api.post('/sync/entries', {
    data: {
      entries: [{ ...entry, id: randomUUID(), note: '=1+1', observedAt: now, updatedAt: now }],
    },
  });
  expect((await response.json()).results).toMatchObject([{ status: 'applied' }]);
}

async function createPost({ api }: Account): Promise<string> {
  const response = await api.post('/posts', { data: { id: randomUUID(), body: 'Calm seas' } });
  return (await response.json()).id;
}

async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return download;
}

test('the diary exports as CSV with no signal', async ({ page, phone, getAccount, signIn }) => {
  const account = await getAccount();
  await createEntry(account);
  await signIn(account, { url: '/profile/export' });
  await expect(page.getByText('CSV · 1 entry')).toBeVisible();
  await phone.setOffline(true);

  const download = await downloadFile(page, 'Export diary');

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffDate,.*\r\n.*,Mérou,.*,-17\.5,.*,"'=1\+1",/,
  );
});

test('everything downloads as a ZIP', async ({ page, signIn }) => {
  await signIn('fresh', { url: '/profile/export' });

  const download = await downloadFile(page, 'Download ZIP');

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK[^]*profile\.csv/);
});

test('sign-out revokes the token', async ({ page, signIn }) => {
  const { api } = await signIn('fresh', { url: '/profile' });
  await tapButton(page, 'Sign out');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect.poll(async () => (await api.get('/me')).status()).toBe(401);
});

test('a sign-out without signal revokes the token when signal returns', async ({
  page,
  phone,
  signIn,
}) => {
  const { api } = await signIn('fresh', { url: '/profile' });
  await phone.setOffline(true);
  await tapButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect((await api.get('/me')).status()).toBe(200);

  await phone.setOffline(false);

  await expect.poll(async () => (await api.get('/me')).status()).toBe(401);
});

test('acceptance check 12: deletion signs out, and the worker erases the account', async ({
  page,
  getAccount,
  signIn,
  readCode,
}) => {
  const [account, neighbour] = [await getAccount(), await getAccount()];
  await createEntry(account);
  const [ownPostId, likedPostId] = [await createPost(account), await createPost(neighbour)];
  const getLikeCount = async (): Promise<number> =>
    (await (await neighbour.api.get(`/posts/${likedPostId}`)).json()).likeCount;
  await account.api.put(`/posts/${likedPostId}/like`);
  expect(await getLikeCount()).toBe(1);
  await signIn(account, { url: '/profile' });

  await tapButton(page, 'Delete my account and data');
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Delete my account and data');
  await tapButton(page, 'Delete everything');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect(await (await account.api.get('/me')).json()).toMatchObject({ code: 'account_deleted' });
  expect((await neighbour.api.get(`/posts/${ownPostId}`)).status()).toBe(404);
  // Only the worker's erasure recounts likes, in the transaction that deletes the user.
  await expect.poll(getLikeCount, { timeout: 30_000 }).toBe(0);
  await neighbour.api.delete(`/posts/${likedPostId}`);

  await tapButton(page, 'Done');
  await tapButton(page, 'I already have an account');
  await requestCode(page, account.user.email);
  await enterCode(page, await readCode(account.user.email));
  await expect(page.getByLabel('Display name')).toHaveValue('');
});

test('a second phone of a deleted account signs out', async ({ page, phone, signIn }) => {
  const { api } = await signIn('fresh', { url: '/profile' });
  await expect(page.getByText('Robin Ashby')).toBeVisible();
  await phone.setOffline(true);
  await api.post('/me/deletion');

  await phone.setOffline(false);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
});
