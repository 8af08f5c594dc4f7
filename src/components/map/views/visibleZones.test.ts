import { fitViewport } from '@/lib/mapViewport';
import type { MapZone } from '@/services/device/mapView';

import { createZone } from '../../../../dev/inMemoryServer/zones';
import { selectVisibleZones } from './visibleZones';

const viewport = fitViewport([0, 0, 4, 4], { width: 400, height: 400 });

function createMapZone(type: MapZone['type'], size: number): MapZone {
  const { id, name, geometry } = createZone({ bbox: [0, 0, size, size] });
  return { id, name, type, polygons: geometry.coordinates };
}

test.each([
  ['seasonal', 'restricted'],
  ['restricted', 'seasonal'],
] as const)('a small %s zone is drawn over a large %s zone', (smallType, largeType) => {
  const zones = [createMapZone(smallType, 1), createMapZone(largeType, 3)];
  expect(selectVisibleZones(zones, viewport).map(({ zone }) => zone.type)).toEqual([
    largeType,
    smallType,
  ]);
});
