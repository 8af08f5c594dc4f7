/**
 * The zone cache in storage. An update writes only new keys and then replaces the manifest, so a
 * kill at any point leaves the old cache or the new one.
 */
import { z } from 'zod';

import { zoneSchema, type Zone, type ZonePolygons } from '@/lib/zone';
import type { ZoneChangesResponse } from '@/services/api/generated';
import type { KeyValueStorage } from '@/services/device/storage';
import { readValue, writeValue } from '@/services/storage/storedFormat';

import {
  chunkReferenceSchema,
  listChunkKeys,
  readChunkedValue,
  writeChunkedValue,
  type ChunkReference,
} from './chunkedValue';

const MANIFEST_KEY = 'zoneManifest';
const DATA_PREFIX = 'zones/';

const manifestSchema = z.object({
  /** Counts the updates, and is part of every key that an update writes. */
  generation: z.number(),
  fetchedAt: z.number(),
  cursor: z.string(),
  boxList: chunkReferenceSchema,
  zoneList: chunkReferenceSchema,
});

const zoneBoxSchema = zoneSchema.pick({ id: true, bbox: true }).extend(chunkReferenceSchema.shape);

const zoneShapeSchema = z.object({
  zone: zoneSchema,
  // Validating each position would cost more than parsing it.
  polygons: z.custom<ZonePolygons>(Array.isArray),
});

/** A zone's bounding box, with the reference to its `ZoneShape`. */
export type ZoneBox = z.infer<typeof zoneBoxSchema>;
export type ZoneShape = z.infer<typeof zoneShapeSchema>;

/** All that a lookup needs before it reads its candidates. */
interface ZoneIndex {
  manifest: z.infer<typeof manifestSchema>;
  boxes: ZoneBox[];
}

export interface ZoneCache extends ZoneIndex {
  zones: Zone[];
}

/** `null` until the zones have been downloaded once. */
export async function readZoneIndex(storage: KeyValueStorage): Promise<ZoneIndex | null> {
  const manifest = await readValue(storage, MANIFEST_KEY, manifestSchema);
  if (!manifest) {
    return null;
  }
  const boxListSchema = z.compile(z.array(zoneBoxSchema));
  const boxes = await readChunkedValue(storage, manifest.boxList, boxListSchema);
  return { manifest, boxes };
}

export async function readZoneCache(storage: KeyValueStorage): Promise<ZoneCache | null> {
  const index = await readZoneIndex(storage);
  if (!index) {
    return null;
  }
  const zoneListSchema = z.compile(z.array(zoneSchema));
  const zones = await readChunkedValue(storage, index.manifest.zoneList, zoneListSchema);
  return { ...index, zones };
}

export function readZoneShape(storage: KeyValueStorage, box: ZoneBox): Promise<ZoneShape> {
  return readChunkedValue(storage, box, zoneShapeSchema);
}

/** Runs before an update, not after, so that a lookup on the replaced index can still finish. */
async function deleteUnusedKeys(storage: KeyValueStorage, cache: ZoneCache | null): Promise<void> {
  const references: ChunkReference[] = cache
    ? [cache.manifest.boxList, cache.manifest.zoneList, ...cache.boxes]
    : [];
  const usedKeys = new Set(references.flatMap(listChunkKeys));
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(DATA_PREFIX) && !usedKeys.has(key)),
  );
}

interface ZoneUpdate {
  cache: ZoneCache | null;
  changes: ZoneChangesResponse;
  /** `changes` lists every zone, so the cached zones that it omits are dropped. */
  isComplete: boolean;
}

export async function writeZoneUpdate(
  storage: KeyValueStorage,
  { cache, changes, isComplete }: ZoneUpdate,
): Promise<ZoneCache> {
  await deleteUnusedKeys(storage, cache);
  const fetchTime = { fetchedAt: Date.now(), cursor: changes.cursor };
  const changedIds = new Set([...changes.deletedIds, ...changes.zones.map(({ id }) => id)]);
  if (cache && !isComplete && changedIds.size === 0) {
    const manifest = { ...cache.manifest, ...fetchTime };
    await writeValue(storage, MANIFEST_KEY, manifest);
    return { ...cache, manifest };
  }

  const generation = (cache?.manifest.generation ?? 0) + 1;
  const prefix = `${DATA_PREFIX}${generation}/`;
  const isKept = ({ id }: { id: string }): boolean => !isComplete && !changedIds.has(id);
  const boxes = cache?.boxes.filter(isKept) ?? [];
  const zones = cache?.zones.filter(isKept) ?? [];
  for (const record of changes.zones) {
    const zone = zoneSchema.parse(record);
    const shape: ZoneShape = { zone, polygons: record.geometry.coordinates };
    const reference = await writeChunkedValue(storage, prefix + zone.id, shape);
    boxes.push({ id: zone.id, bbox: zone.bbox, ...reference });
    zones.push(zone);
  }
  const manifest = {
    ...fetchTime,
    generation,
    boxList: await writeChunkedValue(storage, `${prefix}boxList`, boxes),
    zoneList: await writeChunkedValue(storage, `${prefix}zoneList`, zones),
  };
  await writeValue(storage, MANIFEST_KEY, manifest);
  return { manifest, boxes, zones };
}
