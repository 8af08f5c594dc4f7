import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { createEntryContent } from '../../tests/support/diary';
import { NEW_DELIVERY } from './delivery';
import { createDiaryCsv } from './diaryCsv';
import type { Entry } from './entry';
import type { Species } from './species';

const TUNA: Species = {
  id: 1,
  commonName: 'ʻahi',
  scientificName: 'Thunnus albacares',
  otherNames: [],
  group: 'fish',
};

function createEntry(overrides: Partial<Entry> = {}): Entry {
  return { ...createEntryContent(), deleted: false, updatedAt: '', delivery: null, ...overrides };
}

function createCsv(entries: Entry[]): string {
  return createDiaryCsv(entries, new Map([[TUNA.id, TUNA]]), new Map([['zone-1', 'Scorpion']]));
}

function exportRows(entries: Entry[]): Record<string, string>[] {
  const options = { header: true, skipEmptyLines: true, delimiter: ',', newline: '\r\n' } as const;
  return parse<Record<string, string>>(createCsv(entries), options).data;
}

test('the file starts with a byte order mark, for Excel', () => {
  expect(createCsv([])).toMatch(/^\ufeffDate,/);
});

test('a row has names, and numbers under headers with units', () => {
  const entry = createEntry({ speciesId: TUNA.id, lengthCm: 30.5, weightKg: 0, zoneId: 'zone-1' });

  expect(exportRows([entry])).toMatchObject([
    {
      Species: 'ʻahi',
      'Scientific name': 'Thunnus albacares',
      'Length (cm)': '30.5',
      'Weight (kg)': '0',
      Zone: 'Scorpion',
    },
  ]);
});

test('an unsynced entry with a free-text species is included', () => {
  const entry = createEntry({ speciesId: null, speciesText: 'Mérou', delivery: NEW_DELIVERY });

  expect(exportRows([entry])).toMatchObject([{ Species: 'Mérou', Synced: 'no' }]);
});

test.each([
  [720, '2027-03-01T06:00:00+12:00'],
  [-210, '2027-02-28T14:30:00-03:30'],
  [0, '2027-02-28T18:00:00+00:00'],
])('an offset of %i minutes gives the local time %s', (utcOffsetMinutes, expectedTime) => {
  const entry = createEntry({ observedAt: '2027-02-28T18:00:00.000Z', utcOffsetMinutes });

  expect(exportRows([entry])[0]?.['Local time']).toBe(expectedTime);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the note %j stays text',
  (note) => {
    expect(exportRows([createEntry({ note })])[0]?.Note).toBe(`'${note}`);
  },
);

test('a negative latitude stays a number', () => {
  expect(createCsv([createEntry({ lat: -17.5 })])).toContain(',-17.5,');
});

test('any note with commas, quotes and newlines reads back unchanged', () => {
  const unit = fc.constantFrom('a', 'é', ',', '"', '\n', '\r\n', ' ', '🐟');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const note = `a${text}`;
      expect(exportRows([createEntry({ note })])).toMatchObject([{ Note: note }]);
    }),
    { seed: 1 },
  );
});

test('a diary of several chunks has one row for each entry, in order', () => {
  const counts = Array.from({ length: 2001 }, (_, index) => index + 1);

  const rows = exportRows(counts.map((count) => createEntry({ count })));

  expect(rows.map((row) => Number(row.Count))).toEqual(counts);
});
