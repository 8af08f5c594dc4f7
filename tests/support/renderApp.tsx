import { act, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';

import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';

interface RenderAppOptions extends TestPhoneOptions {
  /** An existing phone, in place of one created from the other options. */
  phone?: TestPhone;
}

/** Renders the whole app at `url`. Timers are fake from here on, as `renderRouter` requires. */
export async function renderApp(url: string, options: RenderAppOptions = {}): Promise<TestPhone> {
  jest.useFakeTimers({ now: Date.now() });
  const phone = options.phone ?? (await createTestPhone(options));
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return phone;
}

/** Runs the timers and promises that are due within `durationMs`, and the renders they cause. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Kills the app, lets `downtimeMs` pass, and opens it again at `url`. */
export async function restartApp(phone: TestPhone, url: string, downtimeMs = 0): Promise<void> {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await phone.restart();
  await renderApp(url, { phone });
}
