import { geoBounds } from 'd3-geo';

import type {
  ImportedZone,
  ZoneFileInspection,
  ZoneFileProperty,
  ZoneImportRequest,
  ZoneImportStatus,
} from '@/services/api/generated';

import type { Bounds } from './coordinates';
import type { ZoneType } from './zone';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** What the admin has chosen for one file. */
export interface ImportChoices {
  orgId: string | null;
  /** `null` names the zones after the file. */
  nameProperty: string | null;
  /** `null` gives every zone `defaultType`. */
  typeProperty: string | null;
  /** By value of `typeProperty`. */
  typeMapping: ReadonlyMap<string, ZoneType>;
  /** For features that `typeMapping` does not cover. It is never guessed. */
  defaultType: ZoneType | null;
}

export function findProperty(
  inspection: ZoneFileInspection,
  name: string | null,
): ZoneFileProperty | undefined {
  return inspection.properties.find((property) => property.name === name);
}

export function suggestTypeChoices(
  inspection: ZoneFileInspection,
  typeProperty: string | null,
): Pick<ImportChoices, 'typeProperty' | 'typeMapping'> {
  const typeMapping = new Map<string, ZoneType>();
  for (const { value, suggestedType } of findProperty(inspection, typeProperty)?.values ?? []) {
    if (suggestedType) {
      typeMapping.set(value, suggestedType);
    }
  }
  return { typeProperty, typeMapping };
}

export function suggestImportChoices(
  inspection: ZoneFileInspection,
  orgId: string | null,
): ImportChoices {
  return {
    orgId,
    nameProperty: inspection.suggestedNameProperty,
    defaultType: null,
    ...suggestTypeChoices(inspection, inspection.suggestedTypeProperty),
  };
}

/** The features that get `defaultType`: those with an unmapped designation, or with none. */
export function countUnmappedFeatures(
  inspection: ZoneFileInspection,
  { typeProperty, typeMapping }: ImportChoices,
): number {
  return (findProperty(inspection, typeProperty)?.values ?? [])
    .filter(({ value }) => typeMapping.has(value))
    .reduce((count, { featureCount }) => count - featureCount, inspection.featureCount);
}

export function createImportParameters({
  typeMapping,
  defaultType,
  ...choices
}: ImportChoices): Omit<ZoneImportRequest, 'file'> {
  return {
    ...choices,
    typeMapping: JSON.stringify(Object.fromEntries(typeMapping)),
    // The API requires it, also when the mapping covers every feature.
    defaultType: defaultType ?? 'general',
  };
}

export function countZonesByStatus(
  zones: readonly ImportedZone[],
): Record<ZoneImportStatus, number> {
  const counts = { new: 0, changed: 0, unchanged: 0 };
  for (const { status } of zones) {
    counts[status] += 1;
  }
  return counts;
}

/** The narrowest box around the outlines, which may cross 180°. */
export function getOutlineBounds(zones: readonly ImportedZone[]): Bounds {
  const coordinates = zones.flatMap(({ outline }) => outline?.coordinates.flat(2) ?? []);
  const [[west, south], [east, north]] = geoBounds({ type: 'MultiPoint', coordinates });
  return [west, south, east, north];
}
