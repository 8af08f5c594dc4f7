/** The steps of a project's life, each through the screens. */
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { AdminProject, ProjectFieldRequest } from '@/services/api/generated';

import type { Account, Phone } from '.';

const RECORD_ANSWERS = { temperature: '-1,5', visibility: 'Murky', note: '=1+1' };

/** Unique, because tests share one database. */
export function createProjectName(subject = 'Harbour Seal Count'): string {
  return `${subject} ${randomUUID().slice(0, 4)}`;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Arranges a project through the API, with `member` in it. */
export async function arrangeProject(
  admin: Account,
  member: Account,
  fields: ProjectFieldRequest[],
): Promise<AdminProject> {
  const response = await admin.api.post('/admin/projects', {
    data: { name: createProjectName(), fields },
    failOnStatusCode: true,
  });
  const project: AdminProject = await response.json();
  await admin.api.post(`/admin/projects/${project.id}/members`, {
    data: { email: member.user.email },
    failOnStatusCode: true,
  });
  return project;
}

export async function addField(page: Page, typeLabel: string, label: string): Promise<void> {
  await getButton(page, 'Add field').click();
  await page.getByRole('dialog').getByText(typeLabel, { exact: true }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
}

async function openAdminProject(page: Page, projectName: string): Promise<void> {
  await page.goto('/admin/projects');
  await page.getByText(projectName).click();
}

export async function defineProject(adminPage: Page, projectName: string): Promise<void> {
  await adminPage.goto('/admin/projects');
  await getButton(adminPage, 'New project').click();
  await adminPage.getByRole('textbox', { name: 'Project name' }).fill(projectName);
  await addField(adminPage, 'Number', 'Water temperature');
  await adminPage.getByRole('textbox', { name: 'Unit' }).fill('°C');
  await adminPage.getByRole('switch', { name: 'Required' }).click();
  await addField(adminPage, 'Choice', 'Visibility');
  await adminPage.getByRole('textbox', { name: 'Choices' }).fill('Clear\nMurky');
  await addField(adminPage, 'Photo', 'Haul-out');
  await addField(adminPage, 'Text', 'Note');
  await getButton(adminPage, 'Create project').click();
  await expect(adminPage.getByText('Project created')).toBeVisible();
}

export async function addMember(
  adminPage: Page,
  projectName: string,
  email: string,
): Promise<void> {
  await openAdminProject(adminPage, projectName);
  await getButton(adminPage, /^Members/).click();
  await adminPage.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(adminPage, 'Add member').click();
  await expect(getButton(adminPage, `Remove ${email}`)).toBeVisible();
}

/** Fills in the form of `defineProject` with `RECORD_ANSWERS`, and leaves `phone` offline. */
export async function recordOffline(phone: Phone, projectName: string): Promise<void> {
  const { page } = phone;
  await page.goto('/projects');
  await expect(page.getByText(projectName)).toBeVisible();
  await phone.setOffline(true);
  await page.reload();
  await page.getByText(projectName).click();
  await getButton(page, 'New record').click();
  await page.getByRole('textbox', { name: 'Water temperature' }).fill(RECORD_ANSWERS.temperature);
  await getButton(page, 'Visibility: Choose').click();
  await getButton(page, RECORD_ANSWERS.visibility).click();
  await getButton(page, 'Add photo').click();
  await phone.pickPhoto(getButton(page, 'Choose from library'));
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill(RECORD_ANSWERS.note);
  await getButton(page, 'Save record').click();
  await expect(page.getByText('local', { exact: true })).toBeVisible();
}

/** Follows `recordOffline`. */
export async function syncRecord(phone: Phone): Promise<void> {
  await phone.setOffline(false);
  await expect(phone.page.getByText('synced', { exact: true })).toBeVisible();
}

/** Resolves to the text of the shared CSV file. */
export async function exportRecords(adminPage: Page, projectName: string): Promise<string> {
  await openAdminProject(adminPage, projectName);
  const [download] = await Promise.all([
    adminPage.waitForEvent('download'),
    getButton(adminPage, 'Export as CSV').click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

export async function closeProject(adminPage: Page, projectName: string): Promise<void> {
  await openAdminProject(adminPage, projectName);
  await getButton(adminPage, 'Close project').click();
  await getButton(adminPage, 'Close it').click();
  await expect(getButton(adminPage, 'Reopen project')).toBeVisible();
}
