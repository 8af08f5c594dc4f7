import * as fc from 'fast-check';
import { z } from 'zod';

import { StorageWriteError } from '@/lib/errors';

import { createStorageStandIn } from '../../../dev/standIns/storage';
import { openCollection } from './collection';

const schema = z.object({ id: z.string(), rank: z.string() });

function openRecords(storage) {
  return openCollection({ storage, name: 'items', schema, getSortKey: (record) => record.rank });
}

function putRecord(collection, record) {
  return collection.update([record.id], () => record);
}

test('a failed write rejects and leaves memory unchanged', async () => {
  const storage = createStorageStandIn();
  const collection = await openRecords(storage);
  storage.failingWrites = true;

  await expect(putRecord(collection, { id: 'aa1', rank: '1' })).rejects.toThrow(StorageWriteError);

  expect(collection.store.getState()).toEqual([]);
});

test('an update that fails halfway publishes the buckets that were written', async () => {
  const storage = createStorageStandIn();
  const collection = await openRecords(storage);
  storage.failingWrites = /bb$/;

  await expect(collection.update(['aa1', 'bb1'], (_, id) => ({ id, rank: '1' }))).rejects.toThrow();

  expect(collection.store.getState()).toEqual((await openRecords(storage)).store.getState());
});

test('a failed read rejects instead of opening an empty collection', async () => {
  const storage = createStorageStandIn();
  await putRecord(await openRecords(storage), { id: 'aa1', rank: '1' });
  storage.failingReads = /aa$/;

  await expect(openRecords(storage)).rejects.toThrow('Cannot read');
});

test.each([
  ['truncated JSON', '{"version":1,"data":[{"id"'],
  ['a later format version', '{"version":2,"data":[]}'],
  ['a record of another shape', '{"version":1,"data":[{"id":1}]}'],
])('%s is refused and left as it is', async (_, text) => {
  const storage = createStorageStandIn();
  await storage.setItem('items/aa', text);

  await expect(openRecords(storage)).rejects.toThrow();

  expect(storage.values.get('items/aa')).toBe(text);
});

test('concurrent updates leave memory and storage equal to a sorted model', async () => {
  const operation = fc.record({
    id: fc.constantFrom('aa1', 'aa2', 'aa3', 'bb1', 'cc1'),
    rank: fc.option(fc.constantFrom('1', '2', '3')),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operation), async (operations) => {
      const storage = createStorageStandIn();
      const collection = await openRecords(storage);

      await Promise.all(
        operations.map(({ id, rank }) =>
          collection.update([id], () => (rank ? { id, rank } : undefined)),
        ),
      );

      const expected = [...new Map(operations.map((record) => [record.id, record])).values()]
        .filter(({ rank }) => rank)
        .sort((left, right) => (right.rank + right.id).localeCompare(left.rank + left.id));
      expect(collection.store.getState()).toEqual(expected);
      expect((await openRecords(storage)).store.getState()).toEqual(expected);
    }),
    { seed: 1 },
  );
});
