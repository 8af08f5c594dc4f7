import type * as Api from '@/services/api/generated';

import { defineRoute, type Route } from './routes';

export interface ScienceResource {
  routes: Route[];
  summary: Api.ScienceSummary;
  archive: Uint8Array<ArrayBuffer>;
}

export function createScienceResource(): ScienceResource {
  const resource: ScienceResource = {
    summary: {
      occurrenceCount: 1204,
      speciesCount: 23,
      contributorCount: 9,
      freeTextEntryCount: 4,
    },
    // The signature of a ZIP file.
    archive: new Uint8Array([0x50, 0x4b, 0x03, 0x04]),
    routes: [
      defineRoute<Api.GetScienceSummaryData, Api.ScienceSummary>(
        'GET',
        '/admin/science/summary',
        () => resource.summary,
      ),
      defineRoute<Api.ExportScienceArchiveData, ArrayBuffer>(
        'GET',
        '/admin/science/archive',
        () => resource.archive.buffer,
      ),
    ],
  };
  return resource;
}
