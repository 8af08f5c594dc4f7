import { randomUUID } from 'node:crypto';

import { expect, test } from '../support';
import { tapButton } from '../support/signInSteps';

test('profile and its pages', async ({ page, signIn, captureScreen }) => {
  await signIn('fisher', {
    url: '/profile',
    locationPermission: 'foreground',
    locationAnswer: 'foreground',
  });
  await expect(page.getByText('Alerts show only while the app is open.')).toBeVisible();
  await captureScreen('profile-home');
  await tapButton(page, 'Get alerts all the time');
  await captureScreen('profile-location-settings');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Edit profile');
  await captureScreen('profile-edit');
  await tapButton(page, 'Close');
  await tapButton(page, 'Privacy and sharing');
  await captureScreen('profile-privacy');
  await page
    .getByText('Who runs Shoalbook')
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await captureScreen('profile-privacy-contact');
  await tapButton(page, 'Back');
  await page.getByText('Export my data').click();
  await captureScreen('profile-export');
  await tapButton(page, 'Back');
  await page.getByText('Waiting to sync').click();
  await captureScreen('profile-sync-empty');
});

test('unsent work', async ({ page, phone, getAccount, signIn, captureScreen }) => {
  const account = await getAccount();
  const now = new Date().toISOString();
  const entry = { kind: 'catch', speciesText: 'Kelp bass', count: 2, lat: 34.085, lng: -119.5 };
  const id = randomUUID();
  await account.api.post('/sync/entries', {
    data: { entries: [{ ...entry, id, observedAt: now, updatedAt: now }] },
  });
  await account.api.patch('/me', {
    data: { displayName: 'Maximiliana Wetherby-Kahananui', community: 'Channel Islands Harbor' },
  });
  await signIn(account, { url: '/diary', locationPermission: 'denied' });
  await page.getByText('Kelp bass').first().click();
  await phone.setFault({ kind: 'serverError' });
  await page.getByLabel(/^Note|Add a note/).fill('Near the kelp line');
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('switch', { name: 'Zone alerts' }).click();
  await phone.setOffline(true);
  await page.reload();
  await expect(page.getByText('2 items')).toBeVisible();
  await captureScreen('profile-unsent');
  await tapButton(page, 'Sign out');
  await captureScreen('profile-sign-out-warning');
  await tapButton(page, 'Cancel');
  await page.getByText('Waiting to sync').click();
  await captureScreen('profile-sync');
  await tapButton(page, 'Back');
  await page.getByText('Export my data').click();
  await page.getByRole('button', { name: 'Download ZIP' }).scrollIntoViewIfNeeded();
  await captureScreen('profile-export-offline');
});

test('refused name', async ({ page, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/profile' });
  await page.route('**/me', (route) =>
    route.request().postData()?.includes('displayName')
      ? route.continue({ postData: { displayName: '' } })
      : route.continue(),
  );
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Save');
  await expect(page.getByText('Your name and community weren’t saved')).toBeVisible();
  await captureScreen('profile-name-refused');
});

test('expired session', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn('fresh', { url: '/profile' });
  await expect(page.getByText('Robin Ashby')).toBeVisible();
  await api.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByText('Sign in again to keep syncing')).toBeVisible();
  await captureScreen('profile-expired');
  await tapButton(page, 'Sign in');
  await captureScreen('profile-renewal');
});

test('deletion', async ({ page, phone, signIn, captureScreen }) => {
  await signIn('fresh', { url: '/profile/delete' });
  await phone.setOffline(true);
  await captureScreen('profile-delete-offline');
  await phone.setOffline(false);
  await page.getByRole('checkbox').click();
  await captureScreen('profile-delete');
  await tapButton(page, 'Delete my account and data');
  await captureScreen('profile-delete-confirmation');
  await tapButton(page, 'Delete everything');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureScreen('profile-deleted');
});
