import type * as Api from '@/services/api/generated';

import { defineRoute, HttpError, type Route } from './routes';
import { createZone, type ZonesResource } from './zones';

/** Reads no GeoJSON: a test states what the server finds in the file. */
export interface AdminZonesResource {
  routes: Route[];
  inspection: Api.ZoneFileInspection;
  /** Answers dry runs and imports. An import also stores each new zone. */
  importResponse: Api.ZoneImportResponse;
  /** Refuses every file. */
  fileError: HttpError | null;
}

export function createImportedZone(overrides: Partial<Api.ImportedZone> = {}): Api.ImportedZone {
  const { name, type, geometry } = createZone();
  return { featureIndex: 0, id: null, name, type, status: 'new', outline: geometry, ...overrides };
}

/** Two features, whose designations both have a suggested type. */
export function createInspection(
  overrides: Partial<Api.ZoneFileInspection> = {},
): Api.ZoneFileInspection {
  return {
    featureCount: 2,
    suggestedNameProperty: 'NAME',
    suggestedTypeProperty: 'TYPE',
    properties: [
      {
        name: 'NAME',
        distinctValueCount: 2,
        values: [
          { value: 'Gull Island', featureCount: 1, suggestedType: null },
          { value: 'Painted Cave', featureCount: 1, suggestedType: null },
        ],
      },
      {
        name: 'TYPE',
        distinctValueCount: 2,
        values: [
          { value: 'SMR', featureCount: 1, suggestedType: 'no_take' },
          { value: 'SMCA', featureCount: 1, suggestedType: 'restricted' },
        ],
      },
    ],
    ...overrides,
  };
}

export function createAdminZonesResource(zones: ZonesResource): AdminZonesResource {
  function getZone(zoneId: string): Api.ZoneRecord {
    const zone = zones.listZones().find(({ id }) => id === zoneId);
    if (!zone) throw new HttpError(404, 'not_found');
    return zone;
  }

  const resource: AdminZonesResource = {
    inspection: createInspection(),
    importResponse: { zones: [createImportedZone()], skipped: [] },
    fileError: null,
    routes: [
      defineRoute<Api.ListAdminZonesData, Api.AdminZoneListResponse>('GET', '/admin/zones', () => ({
        zones: zones.listZones(),
      })),
      defineRoute<Api.GetAdminZoneData, Api.ZoneSummary>(
        'GET',
        '/admin/zones/{zone_id}',
        ({ path }) => getZone(path.zone_id),
      ),
      defineRoute<Api.UpdateZoneData, Api.ZoneSummary>(
        'PUT',
        '/admin/zones/{zone_id}',
        ({ path, body }) => {
          zones.putZone({ ...getZone(path.zone_id), ...body });
          return getZone(path.zone_id);
        },
      ),
      defineRoute<Api.DeleteZoneData, void>('DELETE', '/admin/zones/{zone_id}', ({ path }) =>
        zones.deleteZone(getZone(path.zone_id).id),
      ),
      defineRoute<Api.InspectZoneFileData, Api.ZoneFileInspection>(
        'POST',
        '/admin/zones/import/inspection',
        () => {
          if (resource.fileError) throw resource.fileError;
          return resource.inspection;
        },
      ),
      defineRoute<Api.ImportZonesData, Api.ZoneImportResponse>(
        'POST',
        '/admin/zones/import',
        ({ body }) => {
          if (resource.fileError) throw resource.fileError;
          for (const { name, type, status } of resource.importResponse.zones) {
            if (!body.dryRun && status === 'new') zones.putZone(createZone({ name, type }));
          }
          return resource.importResponse;
        },
      ),
    ],
  };
  return resource;
}
