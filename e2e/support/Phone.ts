import type { FileChooser, Locator, Page } from '@playwright/test';
import path from 'node:path';

import type {} from '../../dev/preview/controls';
import { SERVER_DIRECTORY } from '../../dev/environment';
import type { PreviewState } from '../../dev/preview/state';
import { PREVIEW_STATE_KEY } from '../../dev/preview/stateKey';
import type { Fault } from '../../dev/standIns/faults';
import type { SimulatedPosition } from '../../dev/standIns/location';
import type { LoggedNotification } from '../../dev/standIns/notifier';

export const SAMPLE_PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dev/demo/photos/fish.jpg');

const GENERAL_ALERT_ID = 'zone-alert-general';

/** Clicks from a script, which leaves the focus where it is. Does nothing without an alert. */
export async function hideGeneralZoneAlert(page: Page): Promise<void> {
  await page
    .getByTestId(GENERAL_ALERT_ID)
    .getByLabel('Hide zone alert')
    .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
}

/** One simulated phone: a browser context with the preview in it. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Launches the app for the first time. Later `page.goto` and `page.reload` calls restart it. */
  async launch(url = '/', state: Partial<PreviewState> = {}): Promise<void> {
    const storedState = JSON.stringify({ version: 0, state: { apiUrl: this.apiUrl, ...state } });
    await this.page.addInitScript(
      ({ key, value }) => {
        if (window.origin !== 'null') localStorage.setItem(key, localStorage.getItem(key) ?? value);
      },
      { key: PREVIEW_STATE_KEY, value: storedState },
    );
    // Against a running Metro, saving a file would otherwise reload the page in mid-test.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => {});
    // The default position is in a general zone, whose alert would cover every screen's header.
    await this.page.addLocatorHandler(this.page.getByTestId(GENERAL_ALERT_ID), () =>
      hideGeneralZoneAlert(this.page),
    );
    await this.page.goto(url);
    await this.waitForControls();
  }

  async updateState(changes: Partial<PreviewState>): Promise<void> {
    await this.waitForControls();
    await this.page.evaluate((value) => window.shoalbookPreview.updateState(value), changes);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateState({ isOffline });
  }

  setPosition(position: SimulatedPosition | null): Promise<void> {
    return this.updateState({ position });
  }

  setFault(fault: Fault | null): Promise<void> {
    return this.updateState({ fault });
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.shoalbookPreview.setForeground(value),
      isForeground,
    );
  }

  listNotifications(): Promise<LoggedNotification[]> {
    return this.page.evaluate(() => window.shoalbookPreview.getState().notifications);
  }

  tapNotification(zoneId: string): Promise<void> {
    return this.page.evaluate((id) => window.shoalbookPreview.tapNotification(id), zoneId);
  }

  /** Taps `button`, which opens a picker, and selects `files` in it. */
  async pickFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  pickPhoto(button: Locator): Promise<void> {
    return this.pickFiles(button, SAMPLE_PHOTO_PATH);
  }

  /** Answers the open date picker with "2027-03-01", or with "2027-03-01T06:00" if it has a time. */
  async pickDate(value: string): Promise<void> {
    await this.page.getByTestId('date-picker-input').fill(value);
    await this.page.getByTestId('date-picker').getByRole('button', { name: 'Done' }).click();
  }

  private async waitForControls(): Promise<void> {
    await this.page.waitForFunction(() => 'shoalbookPreview' in window);
  }
}
