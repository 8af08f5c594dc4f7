import { createZone } from '../../dev/inMemoryServer/zones';
import { createZoneListItems, hasSeasonEnded, searchZones } from './adminZoneList';

const TODAY = new Date(2027, 2, 10, 23, 30);

describe('hasSeasonEnded', () => {
  const season = { type: 'seasonal', seasonStart: '2027-01-01', seasonEnd: '2027-03-09' } as const;

  test.each([
    ['a season whose last day was yesterday', {}, true],
    ['a season on its last day', { seasonEnd: '2027-03-10' }, false],
    ['a season that repeats yearly', { isAnnual: true }, false],
    ['a seasonal zone without dates', { seasonStart: null, seasonEnd: null }, false],
    ['a zone of another type', { type: 'restricted' }, false],
  ] as const)('%s', (_, overrides, expected) => {
    expect(hasSeasonEnded(createZone({ ...season, ...overrides }), TODAY)).toBe(expected);
  });
});

describe('searchZones', () => {
  const items = createZoneListItems(
    [
      createZone({ name: 'Año Nuevo Reserve' }),
      createZone({ name: 'Painted Cave', type: 'restricted', rules: [] }),
    ],
    TODAY,
  );

  test.each([
    ['ignores case and accents', 'ANO', 'all', ['Año Nuevo Reserve']],
    ['takes words in any order', 'cave painted', 'all', ['Painted Cave']],
    ['filters by type', '', 'no_take', ['Año Nuevo Reserve']],
    ['finds zones without rules', '', 'withoutRules', ['Painted Cave']],
    ['applies the query and the filter together', 'cave', 'no_take', []],
  ] as const)('%s', (_, query, filter, expected) => {
    expect(searchZones(items, query, filter).map(({ name }) => name)).toEqual(expected);
  });
});
