import { formatAge } from './feedLabels';

test.each([
  ['2027-01-08T12:05', 'Just now'],
  ['2027-01-08T11:48', '12 min'],
  ['2027-01-08T09:30', '2 h'],
  ['2027-01-07T08:00', 'Yesterday'],
  ['2027-01-02T08:00', '2 Jan'],
  ['2026-12-18T08:00', '18 Dec 2026'],
])('formatAge at noon on 8 January 2027 gives %s as "%s"', (date, expected) => {
  expect(formatAge(new Date(date), new Date('2027-01-08T12:00'))).toBe(expected);
});
