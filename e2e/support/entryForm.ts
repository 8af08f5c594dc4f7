import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Picks the species called `name` through the form's search. */
export async function chooseSpecies(page: Page, name: string): Promise<void> {
  await getButton(page, 'Choose a species').click();
  await page.getByLabel('Search species').fill(name);
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
