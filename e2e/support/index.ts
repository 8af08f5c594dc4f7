import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import type { APIRequestContext, BrowserContext, Page } from '@playwright/test';
import path from 'node:path';

import type { SessionResponse } from '@/services/api/generated';

import { ROOT_DIRECTORY } from '../../dev/environment';
import type { PreviewState } from '../../dev/preview/state';
import { readLatestCode } from '../../dev/testLogins';
import { createAuthHeaders, getSession, type Login } from './accounts';
import { hideGeneralZoneAlert, Phone } from './Phone';

export { POSITIONS } from '../../dev/positions';
export { TEST_LOGINS } from '../../dev/testLogins';
export { createEmail } from './accounts';
export { SAMPLE_PHOTO_PATH } from './Phone';
export { expect, type Phone };

export interface Account extends SessionResponse {
  /** Calls the API as this user, with paths such as `/sync/entries`. */
  api: APIRequestContext;
}

interface SignInOptions extends Partial<PreviewState> {
  url?: string;
  /** The default is the test's own phone. */
  phone?: Phone;
}

interface Fixtures {
  apiUrl: string;
  /** Every page's uncaught errors. The test fails unless it is empty at the end. */
  pageErrors: Error[];
  phone: Phone;
  createPhone: () => Promise<Phone>;
  /** Signs in to the API only, to arrange data before the app starts or to act as someone else. */
  getAccount: (login?: Login) => Promise<Account>;
  /** Launches the app signed in, with every permission granted. */
  signIn: (login?: Login | Account, options?: SignInOptions) => Promise<Account>;
  readCode: (email: string) => Promise<string>;
  /** Writes screenshots/<size>/<name>.png, and fails the test on a serious axe finding. */
  captureScreen: (name: string, page?: Page) => Promise<void>;
}

/** Reanimated and Animated run from JavaScript, where Playwright cannot finish them early. */
const ANIMATION_DURATION_MS = 500;

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image that is out of view would never complete.
    images.forEach((image) => (image.loading = 'eager'));
    return images.every((image) => image.complete);
  });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls by touch, so its scroll views need no keyboard focus.
  const axe = new AxeBuilder({ page }).disableRules('scrollable-region-focusable');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(process.env.PREVIEW_URL),

  apiUrl: ({}, use) => use(String(process.env.API_URL)),

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await use(errors);
      expect(errors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: ({ page, apiUrl }, use) => use(new Phone(page, apiUrl)),

  async createPhone({ browser, apiUrl, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      return new Phone(await context.newPage(), apiUrl);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async getAccount({ playwright, apiUrl }, use) {
    const apis: APIRequestContext[] = [];
    await use(async (login = 'fresh') => {
      const session = await getSession(apiUrl, login);
      const api = await playwright.request.newContext({
        baseURL: apiUrl,
        extraHTTPHeaders: createAuthHeaders(session.token),
      });
      apis.push(api);
      return { ...session, api };
    });
    await Promise.all(apis.map((api) => api.dispose()));
  },

  signIn: ({ phone: ownPhone, getAccount }, use) =>
    use(async (login = 'fresh', { url, phone = ownPhone, ...state } = {}) => {
      const account = typeof login === 'string' ? await getAccount(login) : login;
      const user = await (await account.api.get('/me')).json();
      await phone.launch(url, {
        pendingSession: { token: account.token, user },
        locationPermission: 'background',
        notificationPermission: 'granted',
        ...state,
      });
      return account;
    }),

  readCode: ({ apiUrl }, use) => use((email) => readLatestCode(apiUrl, email)),

  captureScreen: ({ page: ownPage }, use, { project }) =>
    use(async (name, page = ownPage) => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await waitForImages(page);
      await hideGeneralZoneAlert(page);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
      expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    }),
});
