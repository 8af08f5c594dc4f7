import { fireEvent, screen } from 'expo-router/testing-library';

import type { Entry, EntryContent } from '@/lib/entry';

import { SPECIES } from '../../dev/inMemoryServer/species';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { logEntry } from './diary';
import { advanceTime, renderApp } from './renderApp';

export const KELP_BASS_FORM_URL = `/entries/new?speciesKey=${SPECIES.kelpBass.id}`;

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function listEntries(phone: TestPhone): readonly Entry[] {
  return phone.account.diary.listEntries();
}

/** Kills the app, lets `downtimeMs` pass, and opens it again at `url`. */
export async function restartApp(phone: TestPhone, url: string, downtimeMs = 0): Promise<void> {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await phone.restart();
  await renderApp(url, { phone });
}

export async function openSavedEntry(
  overrides: Partial<EntryContent> = {},
  existingPhone?: TestPhone,
): Promise<TestPhone> {
  const phone = existingPhone ?? (await createTestPhone());
  const { id } = await logEntry(phone, overrides);
  return renderApp(`/entries/${id}`, { phone });
}
