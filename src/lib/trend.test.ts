import { createDiaryIndex } from '../../tests/support/diaryIndex';
import { calculateTrend, MONTH_COUNT, sumByMonth } from './trend';

const TODAY = new Date(2027, 0, 10);

/** The last of `counts` lies `monthsAgo` before the current month. */
function getTrend(counts: number[], monthsAgo = 1) {
  const firstIndex = MONTH_COUNT - monthsAgo - counts.length;
  return calculateTrend(
    Array.from({ length: MONTH_COUNT }, (_, index) => ({
      month: new Date(2026, 1 + index),
      count: counts[index - firstIndex] ?? 0,
    })),
  );
}

test.each([0, 1, 4, 8])('2, 4, 6, 8 is rising when it ended %d months ago', (monthsAgo) => {
  expect(getTrend([2, 4, 6, 8], monthsAgo)?.direction).toBe('rising');
});

test.each([0, 1, 8])('8, 6, 4, 2 is falling when it ended %d months ago', (monthsAgo) => {
  expect(getTrend([8, 6, 4, 2], monthsAgo)?.direction).toBe('falling');
});

test('5, 5, 5 is steady', () => {
  expect(getTrend([5, 5, 5])?.direction).toBe('steady');
});

test('two months give no trend', () => {
  expect(getTrend([2, 0, 8])).toBeNull();
});

test('a month without entries is not a zero', () => {
  expect(getTrend([5, 5, 0, 0, 0, 0, 5])?.direction).toBe('steady');
});

test('months keep their true positions', () => {
  expect(getTrend([4, 5, 6])?.direction).toBe('rising');
  expect(getTrend([4, 0, 0, 0, 5, 0, 0, 0, 6])?.direction).toBe('steady');
});

test.each([[[9, 10, 11]], [[11, 10, 9]]])('%j, exactly at the threshold, is steady', (counts) => {
  expect(getTrend(counts)?.direction).toBe('steady');
});

test('a low current month is left out when three others remain', () => {
  expect(getTrend([10, 10, 10, 1], 0)).toMatchObject({
    direction: 'steady',
    isCurrentMonthExcluded: true,
  });
});

test('a low current month stays when only two others remain', () => {
  expect(getTrend([10, 10, 1], 0)?.direction).toBe('falling');
});

test('a current month at the mean of the others stays', () => {
  expect(getTrend([4, 5, 6, 5], 0)?.isCurrentMonthExcluded).toBe(false);
});

test('monthly counts cover twelve months, by each entry’s local day', () => {
  const { entries } = createDiaryIndex([
    { observedAt: '2026-02-01T07:59:00Z', count: 100 },
    { observedAt: '2026-02-01T08:00:00Z', count: 2 },
    { observedAt: '2026-12-31T18:00:00Z', utcOffsetMinutes: 720, count: 3 },
    { observedAt: '2027-01-09T18:00:00Z', count: 4 },
  ]);

  expect(sumByMonth(entries, TODAY).map(({ count }) => count)).toEqual([
    2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 7,
  ]);
});
