import type * as Api from '@/services/api/generated';

import { defineRoute, type Route } from './routes';

export interface ZonesResource {
  routes: Route[];
  putZone(zone: Api.ZoneRecord): void;
  deleteZone(id: string): void;
  listZones(): Api.ZoneRecord[];
}

/** Returns a no-take zone that fills its `bbox`. The default one covers `POSITIONS.noTake`. */
export function createZone(overrides: Partial<Api.ZoneRecord> = {}): Api.ZoneRecord {
  const bbox = overrides.bbox ?? [-119.5917, 34.045, -119.5467, 34.104];
  const [west, south, east, north] = bbox;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    id: crypto.randomUUID(),
    orgId: crypto.randomUUID(),
    name: 'Scorpion Marine Reserve',
    type: 'no_take',
    bbox,
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
    rules: ['No take.'],
    seasonStart: null,
    seasonEnd: null,
    isAnnual: false,
    speciesLimits: [],
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createZonesResource(): ZonesResource {
  const changes = new Map<string, { id: string; revision: number; zone: Api.ZoneRecord | null }>();
  let lastRevision = 0;

  function recordChange(id: string, zone: Api.ZoneRecord | null): void {
    lastRevision += 1;
    changes.set(id, { id, revision: lastRevision, zone });
  }

  return {
    putZone: (zone) => recordChange(zone.id, zone),
    deleteZone: (id) => recordChange(id, null),
    listZones: () => [...changes.values()].flatMap(({ zone }) => zone ?? []),
    routes: [
      defineRoute<Api.ListZonesData, Api.ZoneChangesResponse>('GET', '/zones', ({ query }) => {
        const since = Number(query.since ?? 0);
        const recent = [...changes.values()].filter(({ revision }) => revision > since);
        return {
          zones: recent.flatMap(({ zone }) => zone ?? []),
          deletedIds: recent.filter(({ zone }) => !zone).map(({ id }) => id),
          cursor: String(lastRevision),
        };
      }),
    ],
  };
}
