import type { FeatureSkipCode } from '@/services/api/generated';

import { MAX_FILE_MEGABYTES } from './adminZoneImport';

const FILE_TOO_LARGE = `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it or simplify its shapes, then try again.`;

/** Why a whole file is refused, by error code. */
export const FILE_ERROR_MESSAGES: Record<string, string> = {
  // Status 413 comes from the import, from the API's body limit or from a proxy.
  file_too_large: FILE_TOO_LARGE,
  too_large: FILE_TOO_LARGE,
  http_413: FILE_TOO_LARGE,
  malformed_json:
    'This file isn’t valid JSON. It may be cut short, or be a ZIP, KML or shapefile. Export it as GeoJSON in UTF-8.',
  not_geojson: 'This file is JSON, but not GeoJSON. Export it as GeoJSON.',
  no_features: 'This file is empty: it holds no shapes.',
  too_many_features: 'This file holds more than 10,000 shapes. Split it into smaller files.',
  file_too_complex:
    'This file holds too much data besides its shapes. Export it with only the name and type properties.',
  no_polygons:
    'This file holds only points or lines. A zone needs an area, so look for the polygon version.',
  no_usable_features:
    'None of this file’s shapes can be used: their boundaries are missing, damaged or too detailed, or they have no names.',
  undeclared_projection:
    'This file’s coordinates aren’t degrees, and it doesn’t say which projection they use. Export it as WGS 84 (EPSG:4326).',
  unknown_projection:
    'This file uses a projection that Shoalbook doesn’t know. Export it as WGS 84 (EPSG:4326).',
  coordinates_out_of_range:
    'This file’s coordinates are off the map. Longitude and latitude may be swapped, or the projection may be wrong.',
  unknown_property: 'The file has no such property. Go back and choose another.',
  organisation_required: 'Go back and choose the organisation that these zones belong to.',
};

/** Why one feature is skipped. */
export const SKIP_REASONS: Record<FeatureSkipCode, string> = {
  duplicate: 'Repeats an earlier shape in the file',
  missing_name: 'Has no name in the chosen property',
  missing_geometry: 'Has no boundary',
  not_a_polygon: 'Is a point or a line, not an area',
  malformed_geometry: 'Its boundary is damaged beyond repair',
  coordinates_out_of_range: 'Its coordinates are off the map',
  undeclared_projection: 'Its coordinates aren’t degrees',
  no_area: 'Its boundary encloses no area',
  too_many_positions: 'Its boundary has more than 400,000 points',
};
