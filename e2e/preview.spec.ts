import { expect, test, TEST_LOGINS } from './support';

test('a deep link opens its screen, and again after an offline restart', async ({
  page,
  phone,
  signIn,
}) => {
  await signIn('fresh', { url: '/diary' });
  await phone.setOffline(true);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Diary', selected: true })).toBeVisible();
});

test('the panel of a wide window signs the framed app in', async ({ page, phone }) => {
  await phone.launch('/');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  await page.getByRole('button', { name: TEST_LOGINS.guide }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Diary' })).toBeVisible();
});
