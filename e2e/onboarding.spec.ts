import { createEmail, expect, test } from './support';
import { completeProfileStep, enterCode, requestCode, tapButton } from './support/signInSteps';

test('a new user goes from the welcome pages to the map', async ({ page, phone, readCode }) => {
  const email = createEmail();
  await phone.launch('/');
  for (const name of ['Get started', 'Next', 'Continue with email']) {
    await tapButton(page, name);
  }
  await requestCode(page, email);
  await enterCode(page, await readCode(email));
  await completeProfileStep(page);
  for (const title of ['Find your position', 'Alerts all the time', 'Hear it in time']) {
    await expect(page.getByText(title)).toBeVisible();
    await tapButton(page, 'Continue');
  }
  await tapButton(page, 'Yes, share with science');

  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Port Hueneme')).toBeVisible();
  await tapButton(page, 'Privacy and sharing');
  await expect(page.getByText('On, for past and future entries.')).toBeVisible();
});

test('sign-in resumes after the app is killed', async ({ page, phone, readCode }) => {
  const email = createEmail();
  await phone.launch('/sign-in');
  await requestCode(page, email);

  await page.goto('/');
  await enterCode(page, await readCode(email));

  await expect(page.getByText('Welcome aboard')).toBeVisible();
});

test('a returning user is asked only for permissions', async ({
  page,
  phone,
  getAccount,
  readCode,
}) => {
  const { user } = await getAccount();
  await phone.launch('/', { locationAnswer: 'denied' });
  await tapButton(page, 'I already have an account');
  await requestCode(page, user.email);
  await enterCode(page, await readCode(user.email));
  await expect(page.getByText('Find your position')).toBeVisible();

  await tapButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
