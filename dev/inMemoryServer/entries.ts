import type * as Api from '@/services/api/generated';

import type { MediaResource } from './media';
import { defineRoute, HttpError, type Route } from './routes';
import { SPECIES } from './species';
import type { UsersResource } from './users';

type EntryVersion = Api.StoredEntry | Api.EntryTombstone;
type Diary = Map<string, { revision: number; entry: EntryVersion }>;

const MAX_BATCH_SIZE = 500;
const MAX_PAGE_SIZE = 1000;

export interface EntriesResource {
  routes: Route[];
  /** Returns the error that rejects a pushed entry, if any. */
  findRejection: (entry: Api.EntryInput) => Api.EntryError | undefined;
  /** Stores a version for the current user, as another phone's push does. */
  putEntry(entry: EntryVersion): void;
  /** The current user's entries and tombstones, in revision order. */
  listEntries(): EntryVersion[];
}

/** Returns a kelp bass caught now. */
export function createStoredEntry(overrides: Partial<Api.StoredEntry> = {}): Api.StoredEntry {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    updatedAt: now,
    deleted: false,
    kind: 'catch',
    speciesId: SPECIES.kelpBass.id,
    speciesText: null,
    count: 1,
    observedAt: now,
    utcOffsetMinutes: null,
    lat: 34.085,
    lng: -119.5,
    locationAccuracyM: null,
    zoneId: null,
    gear: null,
    lengthCm: null,
    weightKg: null,
    fate: null,
    behaviour: null,
    distanceM: null,
    note: null,
    photoKeys: [],
    ...overrides,
  };
}

/** Drops unknown fields, and all content of a tombstone. */
function convertInput(input: Api.EntryInput): EntryVersion {
  if (input.deleted) return { id: input.id, updatedAt: input.updatedAt, deleted: true };
  const defaults = createStoredEntry({ speciesId: null });
  const fields = Object.entries(input).filter(
    ([name, value]) => name in defaults && name !== 'zoneId' && value !== null,
  );
  return { ...defaults, ...Object.fromEntries(fields) };
}

function hasSameContent(first: EntryVersion, second: EntryVersion): boolean {
  return (
    JSON.stringify({ ...first, updatedAt: '' }) === JSON.stringify({ ...second, updatedAt: '' })
  );
}

export function createEntriesResource(users: UsersResource, media: MediaResource): EntriesResource {
  const diaries = new Map<string, Diary>();
  let lastRevision = 0;

  function getDiary(): Diary {
    const diary: Diary = diaries.get(users.current.id) ?? new Map();
    diaries.set(users.current.id, diary);
    return diary;
  }

  function findPhotoError(entry: EntryVersion): Api.EntryError | undefined {
    if (entry.deleted || entry.photoKeys.every((key) => media.files.has(key))) return undefined;
    return { code: 'photo_missing', message: 'Unknown photo keys', field: 'photoKeys' };
  }

  function mergeEntry(input: Api.EntryInput): Api.EntryResult {
    const { id } = input;
    const entry = convertInput(input);
    const stored = getDiary().get(id)?.entry;
    const now = Date.now();
    const pushedTime = Date.parse(entry.updatedAt);
    const storedTime = stored ? Date.parse(stored.updatedAt) : -Infinity;

    // A future time was clamped on its first arrival, so it never equals the stored one.
    if (
      stored &&
      (pushedTime === storedTime || pushedTime > now) &&
      hasSameContent(entry, stored)
    ) {
      return { id, status: 'applied', updatedAt: stored.updatedAt };
    }
    if (pushedTime <= storedTime) return { id, status: 'stale', entry: stored };

    const error = entries.findRejection(input) ?? findPhotoError(entry);
    if (error) return { id, status: 'rejected', error };

    const updatedAt = new Date(Math.max(Math.min(pushedTime, now), storedTime + 1)).toISOString();
    entries.putEntry({ ...entry, updatedAt });
    return { id, status: 'applied', updatedAt };
  }

  const entries: EntriesResource = {
    findRejection: () => undefined,
    putEntry(entry) {
      lastRevision += 1;
      // Deleting first keeps the map in revision order.
      getDiary().delete(entry.id);
      getDiary().set(entry.id, { revision: lastRevision, entry });
    },
    listEntries: () => [...getDiary().values()].map(({ entry }) => entry),
    routes: [
      defineRoute<Api.PushEntriesData, Api.PushEntriesResponse>(
        'POST',
        '/sync/entries',
        ({ body }) => {
          if (body.entries.length > MAX_BATCH_SIZE) throw new HttpError(422, 'validation_error');
          return { results: body.entries.map(mergeEntry) };
        },
      ),
      defineRoute<Api.PullEntriesData, Api.PullEntriesResponse>(
        'GET',
        '/sync/entries',
        ({ query }) => {
          const cursor = Number(query.cursor ?? 0);
          const limit = Number(query.limit ?? MAX_PAGE_SIZE);
          if (limit > MAX_PAGE_SIZE) throw new HttpError(422, 'validation_error');
          const changes = [...getDiary().values()].filter(({ revision }) => revision > cursor);
          const page = changes.slice(0, limit);
          return {
            entries: page.map(({ entry }) => entry),
            cursor: String(page.at(-1)?.revision ?? cursor),
            hasMore: changes.length > limit,
            remainingCount: changes.length - page.length,
          };
        },
      ),
    ],
  };
  return entries;
}
