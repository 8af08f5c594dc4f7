import { createStorageStandIn, READ_LIMIT_BYTES } from './storage';

test('a value over the read limit is written and cannot be read', async () => {
  const storage = createStorageStandIn();

  await storage.setItem('diary', 'é'.repeat(READ_LIMIT_BYTES / 2 + 1));

  await expect(storage.getItem('diary')).rejects.toThrow('CursorWindow');
});

test('a write past the capacity keeps the previous value', async () => {
  const storage = createStorageStandIn();
  storage.capacityBytes = 5;
  await storage.setItem('diary', 'short');

  await expect(storage.setItem('diary', 'longer')).rejects.toThrow('SQLITE_FULL');

  expect(await storage.getItem('diary')).toBe('short');
});
