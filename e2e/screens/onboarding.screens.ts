import { expect, test } from '../support';
import { completeProfileStep, enterCode, requestCode, tapButton } from '../support/signInSteps';

test('welcome', async ({ page, phone, captureScreen }) => {
  await phone.launch('/');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await captureScreen('onboarding-welcome-1');
  await tapButton(page, 'Get started');
  await captureScreen('onboarding-welcome-2');
  await tapButton(page, 'Next');
  await captureScreen('onboarding-welcome-3');
  await tapButton(page, 'Continue with email');
  await captureScreen('onboarding-email');
  await page.getByLabel('Email', { exact: true }).fill('noor@example.org');
  await phone.setOffline(true);
  await tapButton(page, 'Send code');
  await captureScreen('onboarding-email-offline');
  await phone.setOffline(false);
  await tapButton(page, 'Terms and privacy');
  await captureScreen('onboarding-terms');
});

test('code and steps', async ({ page, phone, readCode, captureScreen }) => {
  const email = `noor${Date.now() % 1_000_000}@example.org`;
  await phone.launch('/sign-in');
  await requestCode(page, email);
  const code = await readCode(email);
  await enterCode(page, '481');
  await captureScreen('onboarding-code');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureScreen('onboarding-code-refused');
  await enterCode(page, code);
  await expect(page.getByText('Welcome aboard')).toBeVisible();
  await captureScreen('onboarding-step-1-profile');
  await tapButton(page, 'Continue');
  await captureScreen('onboarding-step-1-profile-invalid');
  await completeProfileStep(page);
  for (const [title, name] of [
    ['Find your position', '2-location'],
    ['Alerts all the time', '3-background-location'],
    ['Hear it in time', '4-notifications'],
  ] as const) {
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(`onboarding-step-${name}`);
    await tapButton(page, 'Continue');
  }
  await expect(page.getByText('Share with science?')).toBeVisible();
  await captureScreen('onboarding-step-5-science');
});
