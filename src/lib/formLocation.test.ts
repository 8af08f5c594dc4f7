import { getFreshLocation, MAX_FORM_FIX_AGE_MS, parseDegrees } from './formLocation';

const FIX = { lat: 34, lng: -119, accuracyM: 8, timestamp: 0 };

test('a recent fix gives an unpinned location', () => {
  expect(getFreshLocation(FIX, 1000)).toEqual({
    lat: 34,
    lng: -119,
    accuracyM: 8,
    isPinned: false,
  });
});

test('an old fix gives no location', () => {
  expect(getFreshLocation(FIX, MAX_FORM_FIX_AGE_MS)).toBeNull();
});

test('a fix at 0,0 gives no location', () => {
  expect(getFreshLocation({ ...FIX, lat: 0, lng: 0 }, 1000)).toBeNull();
});

test.each([
  ['-119.5', -119.5],
  ['119,125', 119.125],
  ['119.5° W', -119.5],
  ['119 30.0 w', -119.5],
  ['-0 30', -0.5],
])('the longitude %p is %p', (text, expected) => {
  expect(parseDegrees(text, 'lng')).toBe(expected);
});

test.each(['', '181', '119 N', '-119 W', '119 60', '119.5 30', '12abc'])(
  'the longitude %p is refused',
  (text) => {
    expect(parseDegrees(text, 'lng')).toBeNull();
  },
);
