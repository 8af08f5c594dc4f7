import {
  formatCount,
  formatDayAndTime,
  formatDayLabel,
  formatLongDate,
  formatNumber,
  formatShortDate,
} from './formatting';

const NOW = new Date(2027, 0, 10, 0, 5);

test.each([
  [0, '0'],
  [999, '999'],
  [1_234_567, '1,234,567'],
  [37.24, '37.2'],
  [999.96, '1,000'],
  [-1204.5, '-1,204.5'],
])('%d is written as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('a fraction gets no thousands separator', () => {
  expect(formatNumber(0.12345, 5)).toBe('0.12345');
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1204, '1,204 entries'],
])('a count of %d reads %s', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), 'Friday 8 January'],
  [new Date(2026, 11, 18), 'Friday 18 December 2026'],
])('the day of %s is labelled %s', (date, expected) => {
  expect(formatDayLabel(date, NOW)).toBe(expected);
});

test('a time has no leading zero', () => {
  expect(formatDayAndTime(new Date(2027, 0, 9, 9, 5), NOW)).toBe('Yesterday, 9:05');
});

test('a long date always has its year', () => {
  expect(formatLongDate(new Date(2027, 0, 2))).toBe('2 January 2027');
});

test('a short date has a year only when it is another one', () => {
  expect(formatShortDate(new Date(2027, 0, 16), NOW)).toBe('Sat 16 Jan');
  expect(formatShortDate(new Date(2026, 11, 18), NOW)).toBe('Fri 18 Dec 2026');
});
