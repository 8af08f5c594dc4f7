import { createEntry } from '../../tests/support/entryForm';
import { NEW_DELIVERY } from './delivery';
import { describeDeliveryProblem, describeRefusal, getEntrySummary } from './entryLabels';

test('a catch is summarised in one line', () => {
  const entry = createEntry({ count: 2, lengthCm: 38, gear: 'Rod and line', fate: 'kept' });
  expect(getEntrySummary(entry)).toBe('×2 · 38 cm · Rod and line · Kept');
});

test('a distance of zero is part of the summary', () => {
  const entry = createEntry({ kind: 'sighting', behaviour: 'Feeding', distanceM: 0 });
  expect(getEntrySummary(entry)).toBe('×1 · Feeding · 0 m away');
});

test('a validation error names its field in the user’s words', () => {
  expect(describeRefusal({ code: 'validation_error', field: 'lengthCm' })).toContain('its length.');
});

test('a record that waits for signal has no problem', () => {
  expect(describeDeliveryProblem(NEW_DELIVERY)).toBeNull();
});
