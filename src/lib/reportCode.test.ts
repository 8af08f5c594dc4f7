import * as fc from 'fast-check';

import { formatRefCode, refCodeSchema } from './reportCode';

test.each(['k7qm3xwd', 'K7QM-3XWD', ' k7qm 3xwd\n', 'K7QM\u20133XWD'])(
  'the typed code %j ignores case, spaces and hyphens',
  (text) => {
    expect(refCodeSchema.parse(text)).toBe('K7QM3XWD');
  },
);

test.each(['', 'K7QM3XW', 'K7QM3XWDA', '../admin'])('%j is not a code', (text) => {
  expect(refCodeSchema.safeParse(text).success).toBe(false);
});

test('a formatted code parses to the same code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{8}$/), (refCode) => {
      expect(refCodeSchema.parse(formatRefCode(refCode))).toBe(refCode);
    }),
    { seed: 1 },
  );
});
