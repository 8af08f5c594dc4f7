import { expect, type Page } from '@playwright/test';

export function tapButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** From the sign-in screen to its code step. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function completeProfileStep(page: Page): Promise<void> {
  await page.getByLabel('Display name').fill('Noor Haddad');
  await page.getByLabel('Home community').fill('Port Hueneme');
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await tapButton(page, 'Continue');
}
