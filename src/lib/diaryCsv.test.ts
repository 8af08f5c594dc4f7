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

function createCsv(entries: Entry[]): Promise<string> {
  return createDiaryCsv(entries, new Map([[TUNA.id, TUNA]]), new Map([['zone-1', 'Scorpion']]));
}

async function exportRows(entries: Entry[]): Promise<Record<string, string>[]> {
  const options = { header: true, skipEmptyLines: true, delimiter: ',', newline: '\r\n' } as const;
  return parse<Record<string, string>>(await createCsv(entries), options).data;
}

test('the file starts with a byte order mark, for Excel', async () => {
  expect(await createCsv([])).toMatch(/^\ufeffDate,/);
});

test('a row has names, and numbers under headers with units', async () => {
  const entry = createEntry({ speciesId: TUNA.id, lengthCm: 30.5, weightKg: 0, zoneId: 'zone-1' });

  expect(await exportRows([entry])).toMatchObject([
    {
      Species: 'ʻahi',
      'Scientific name': 'Thunnus albacares',
      'Length (cm)': '30.5',
      'Weight (kg)': '0',
      Zone: 'Scorpion',
    },
  ]);
});

test('an unsynced entry with a free-text species is included', async () => {
  const entry = createEntry({ speciesId: null, speciesText: 'Mérou', delivery: NEW_DELIVERY });

  expect(await exportRows([entry])).toMatchObject([{ Species: 'Mérou', Synced: 'no' }]);
});

test.each([
  [720, '2027-03-01T06:00:00+12:00'],
  [-210, '2027-02-28T14:30:00-03:30'],
  [0, '2027-02-28T18:00:00+00:00'],
])('an offset of %i minutes gives the local time %s', async (utcOffsetMinutes, expectedTime) => {
  const entry = createEntry({ observedAt: '2027-02-28T18:00:00.000Z', utcOffsetMinutes });

  expect((await exportRows([entry]))[0]?.['Local time']).toBe(expectedTime);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the note %j stays text',
  async (note) => {
    expect((await exportRows([createEntry({ note })]))[0]?.Note).toBe(`'${note}`);
  },
);

test('a negative latitude stays a number', async () => {
  expect(await createCsv([createEntry({ lat: -17.5 })])).toContain(',-17.5,');
});

test('any note with commas, quotes and newlines reads back unchanged', async () => {
  const unit = fc.constantFrom('a', 'é', ',', '"', '\n', '\r\n', ' ', '🐟');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      const note = `a${text}`;
      expect(await exportRows([createEntry({ note })])).toMatchObject([{ Note: note }]);
    }),
    { seed: 1 },
  );
});

test('a diary of several chunks has one row for each entry, in order', async () => {
  const counts = Array.from({ length: 2001 }, (_, index) => index + 1);

  const rows = await exportRows(counts.map((count) => createEntry({ count })));

  expect(rows.map((row) => Number(row.Count))).toEqual(counts);
});

test('a long export lets other work run before it ends', async () => {
  const timerCallback = jest.fn();
  const csv = createCsv(Array.from({ length: 2001 }, () => createEntry()));
  setTimeout(timerCallback);

  await csv;

  expect(timerCallback).toHaveBeenCalled();
});
