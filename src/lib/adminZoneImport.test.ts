import { createImportedZone, createInspection } from '../../dev/inMemoryServer/adminZones';
import { createZone } from '../../dev/inMemoryServer/zones';
import {
  countUnmappedFeatures,
  createImportParameters,
  getOutlineBounds,
  suggestImportChoices,
} from './adminZoneImport';

test('features without a designation count as unmapped', () => {
  const inspection = createInspection({ featureCount: 5 });
  expect(countUnmappedFeatures(inspection, suggestImportChoices(inspection, null))).toBe(3);
});

test('without a type property every feature is unmapped', () => {
  const inspection = createInspection({ suggestedTypeProperty: null });
  expect(countUnmappedFeatures(inspection, suggestImportChoices(inspection, null))).toBe(2);
});

test('the type mapping is sent as a JSON string', () => {
  const { typeMapping } = createImportParameters(suggestImportChoices(createInspection(), null));
  expect(typeMapping).toBe('{"SMR":"no_take","SMCA":"restricted"}');
});

test('the bounds of zones on both sides of 180° cross it', () => {
  const zones = [
    createZone({ bbox: [174, -37, 175, -36] }),
    createZone({ bbox: [-179, -31, -178, -30] }),
  ];
  const importedZones = zones.map(({ geometry }) => createImportedZone({ outline: geometry }));
  expect(getOutlineBounds(importedZones)).toEqual([174, -37, -178, -30]);
});
