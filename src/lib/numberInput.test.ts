import * as fc from 'fast-check';

import { formatNumberInput, parseNumberInput } from './numberInput';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 30 ', 30],
  [',5', 0.5],
  ['0,250', 0.25],
  ['1.250', 1.25],
  ['−3', -3],
  ['', null],
])('the decimal %p is %p', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value, error: null });
});

test.each(['12abc', '1e3', '0x10', '1,2,3', '.', '-', 'Infinity', '1 2'])(
  '%p is refused',
  (text) => {
    expect(parseNumberInput(text)).toEqual({ value: null, error: 'Enter a number' });
  },
);

test.each(['1,000', '1.000', '1 000'])('the whole number %p is 1000', (text) => {
  expect(parseNumberInput(text, { isInteger: true }).value).toBe(1000);
});

test.each([
  ['1,000', 'Do you mean 1 or 1000? Type it that way.'],
  ['1.000', 'Do you mean 1 or 1000? Type it that way.'],
  ['1,250', 'Do you mean 1.25 or 1250? Type it that way.'],
])('the ambiguous decimal %p is refused with both readings', (text, error) => {
  expect(parseNumberInput(text)).toEqual({ value: null, error });
});

test('a whole number refuses a fraction', () => {
  expect(parseNumberInput('2,5', { isInteger: true }).error).toBe('Enter a whole number');
});

test('a number out of range is answered with the range', () => {
  expect(parseNumberInput('0', { min: 0.5, max: 500, unit: 'cm' }).error).toBe(
    'Enter 0.5 to 500 cm',
  );
});

test('a formatted number reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), (grams) => {
      expect(parseNumberInput(formatNumberInput(grams / 1000)).value).toBe(grams / 1000);
    }),
    { seed: 1 },
  );
});
