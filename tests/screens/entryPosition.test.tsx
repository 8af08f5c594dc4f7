import { subDays } from 'date-fns';
import { act, screen } from 'expo-router/testing-library';

import { MAX_FORM_FIX_AGE_MS } from '@/lib/formLocation';

import type { TestPhone } from '../support/createTestPhone';
import { KELP_BASS_FORM_URL, listEntries } from '../support/entryScreen';
import { pressControl, typeText } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const PIN = { lat: 33.9, lng: -119.7 };
const LATE_FIX = { lat: 34.3, lng: -119.3, accuracyM: 12 };

function openFormWithoutFix() {
  return renderApp(KELP_BASS_FORM_URL, { arrange: ({ location }) => location.setPosition(null) });
}

async function deliverLateFix({ standIns }: TestPhone) {
  act(() => standIns.location.setPosition(LATE_FIX));
  await advanceTime(0);
}

async function dragPin({ standIns }: TestPhone) {
  act(() => standIns.map.getProps().onPinChange?.(PIN));
  await pressControl('Use this position');
}

async function backdateEntry({ standIns }: TestPhone) {
  await pressControl(/^Date and time/);
  act(() => standIns.datePicker.getProps().onConfirm(subDays(new Date(), 1)));
  await advanceTime(0);
}

test('a fix is shown and stored with its accuracy', async () => {
  const phone = await openFormWithoutFix();
  await deliverLateFix(phone);
  expect(screen.getByText('± 12 m')).toBeOnTheScreen();

  await pressControl('Save sighting');

  expect(listEntries(phone)).toMatchObject([{ lat: 34.3, lng: -119.3, locationAccuracyM: 12 }]);
});

test('without a fix, saving asks for a pin', async () => {
  const phone = await openFormWithoutFix();
  await pressControl('Save sighting');

  expect(screen.getByText('No position yet. Tap to place a pin.')).toBeOnTheScreen();
  expect(listEntries(phone)).toEqual([]);
});

test('a fix that grows old leaves the form', async () => {
  await renderApp(KELP_BASS_FORM_URL);
  await advanceTime(MAX_FORM_FIX_AGE_MS);
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
});

test('a late fix never moves a placed pin', async () => {
  const phone = await openFormWithoutFix();
  await pressControl(/^Position/);
  await dragPin(phone);

  await deliverLateFix(phone);
  await pressControl('Save sighting');

  expect(listEntries(phone)).toMatchObject([{ ...PIN, locationAccuracyM: null }]);
});

test('leaving the map with a moved pin asks first, and can keep the pin', async () => {
  const phone = await openFormWithoutFix();
  await pressControl(/^Position/);
  act(() => phone.standIns.map.getProps().onPinChange?.(PIN));
  await advanceTime(0);

  await pressControl('Back');
  await pressControl('Back to the map');
  await pressControl('Use this position');
  await pressControl('Save sighting');

  expect(listEntries(phone)).toMatchObject([PIN]);
});

test('leaving an untouched map asks nothing', async () => {
  await openFormWithoutFix();
  await pressControl(/^Position/);

  await pressControl('Back');

  expect(screen.queryByText('Use this position')).not.toBeOnTheScreen();
});

test('with permission denied, coordinates can be typed', async () => {
  const phone = await renderApp(KELP_BASS_FORM_URL, {
    arrange: ({ location }) => (location.permission = 'denied'),
  });
  await pressControl(/^Position: Location is off/);
  await typeText('Latitude', '-36,85');
  await typeText('Longitude', '174.76');
  await pressControl('Use this position');

  await pressControl('Save sighting');

  expect(listEntries(phone)).toMatchObject([{ lat: -36.85, lng: 174.76 }]);
});

test('typing 0,0 is refused', async () => {
  await openFormWithoutFix();
  await pressControl(/^Position/);
  await typeText('Latitude', '0');
  await typeText('Longitude', '0');

  await pressControl('Use this position');

  expect(screen.getByText('0, 0 isn’t a real position')).toBeOnTheScreen();
});

test('"Use my position" waits for a fix', async () => {
  const phone = await openFormWithoutFix();
  await pressControl(/^Position/);
  await pressControl('Use my position');

  await deliverLateFix(phone);

  expect(phone.standIns.map.getProps().pin).toMatchObject(LATE_FIX);
});

test('a backdated entry is saved only after its position is confirmed', async () => {
  const phone = await renderApp(KELP_BASS_FORM_URL);
  await backdateEntry(phone);

  await pressControl('Save sighting');
  expect(listEntries(phone)).toEqual([]);

  await pressControl('Yes, save it here');
  expect(listEntries(phone)).toHaveLength(1);
});

test('a backdated entry’s pin can be moved from the question', async () => {
  const phone = await renderApp(KELP_BASS_FORM_URL);
  await backdateEntry(phone);
  await pressControl('Save sighting');

  await pressControl('Move the pin');
  await dragPin(phone);
  await pressControl('Save sighting');

  expect(listEntries(phone)).toMatchObject([PIN]);
});
