import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { EntryBatchResult, EntryInput } from '@/services/api/generated';

import { SPECIES } from '../../dev/inMemoryServer/species';
import { POSITIONS } from '../../dev/positions';
import type { Account } from '.';

/** Noon UTC on the 15th, which is the same month in every time zone. */
export function getMidMonthTime(monthsAgo: number): string {
  const now = new Date();
  return new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - monthsAgo, 15, 12),
  ).toISOString();
}

/** Stores entries on the server. The default is one kelp bass, caught now in open water. */
export async function pushEntries(
  { api }: Account,
  overrides: Partial<EntryInput>[],
): Promise<void> {
  const now = new Date().toISOString();
  const { lat, lng } = POSITIONS.openWater;
  const entries = overrides.map((fields) => ({
    id: randomUUID(),
    updatedAt: now,
    observedAt: now,
    utcOffsetMinutes: -480,
    kind: 'catch',
    speciesId: SPECIES.kelpBass.id,
    count: 1,
    lat,
    lng,
    ...fields,
  }));
  const response = await api.post('/sync/entries', { data: { entries } });
  const { results }: EntryBatchResult = await response.json();
  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
}
