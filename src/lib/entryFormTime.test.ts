import { applyPickedTime, getPickerRange, getWallClock } from './entryFormTime';

const SAVED_TIME = { observedAt: '2026-02-28T18:00:30.000Z', utcOffsetMinutes: 720 };

test('the wall clock is that of the entry’s own offset', () => {
  expect(getWallClock(SAVED_TIME)).toEqual(new Date(2026, 2, 1, 6, 0, 30));
});

test('a picked time keeps the saved offset', () => {
  expect(applyPickedTime(new Date(2026, 2, 1, 7, 30), SAVED_TIME)).toEqual({
    observedAt: '2026-02-28T19:30:00.000Z',
    utcOffsetMinutes: 720,
  });
});

test('picking the saved minute again changes nothing', () => {
  expect(applyPickedTime(new Date(2026, 2, 1, 6, 0), SAVED_TIME)).toEqual(SAVED_TIME);
});

test('the picker’s range includes a saved time beyond the age limit', () => {
  const { minimumDate } = getPickerRange(new Date(2030, 0, 1), SAVED_TIME);
  expect(minimumDate).toEqual(getWallClock(SAVED_TIME));
});
