import { setDate, subMonths } from 'date-fns';
import { screen } from 'expo-router/testing-library';

import { GOOD_PRACTICE } from '@/lib/goodPractice';
import type { StoredEntry } from '@/services/api/generated';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createStoredEntry } from '../../dev/inMemoryServer/entries';
import { SPECIES } from '../../dev/inMemoryServer/species';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const IN_ZONE = { lat: POSITIONS.noTake.lat, lng: POSITIONS.noTake.lng };

function createMonthlyEntries(counts: number[], fields: Partial<StoredEntry> = {}) {
  return counts.map((count, index) => ({
    count,
    observedAt: setDate(subMonths(new Date(), counts.length - index), 15).toISOString(),
    ...fields,
  }));
}

async function renderInsight(
  entries: Partial<StoredEntry>[],
  { speciesKey = String(SPECIES.kelpBass.id), isInZone = false } = {},
) {
  const server = createInMemoryServer();
  entries.forEach((fields) => server.entries.putEntry(createStoredEntry(fields)));
  server.zones.putZone(
    createZone({
      name: 'Kelp Point',
      type: 'general',
      speciesLimits: [{ speciesId: SPECIES.kelpBass.id, minLengthCm: 35.6, bagLimit: 5 }],
    }),
  );
  await renderApp(`/species/${speciesKey}`, {
    server,
    arrange: ({ location }) => location.setPosition(isInZone ? IN_ZONE : POSITIONS.outsideZones),
  });
  await advanceTime(0);
}

test('a trend of catches is worded for catches', async () => {
  await renderInsight(createMonthlyEntries([8, 6, 4, 2]));

  expect(screen.getByText('You’re catching fewer of them')).toBeOnTheScreen();
  expect(screen.getByText('falling')).toBeOnTheScreen();
});

test('a trend of sightings is worded for sightings, without the catch cards', async () => {
  await renderInsight(createMonthlyEntries([2, 4, 6, 8], { kind: 'sighting' }));

  expect(screen.getByText('You’re seeing more of them')).toBeOnTheScreen();
  expect(screen.queryByText(/Catch per trip|Average length/)).toBeNull();
});

test('the card says when the species was last logged', async () => {
  await renderInsight([{ observedAt: '2025-03-01T20:00:00.000Z', utcOffsetMinutes: -480 }]);

  expect(screen.getByText('Last logged on Saturday 1 March 2025')).toBeOnTheScreen();
});

test('the monthly chart has a text summary', async () => {
  await renderInsight([{ count: 7 }]);

  expect(screen.getByRole('img', { name: /^Monthly count: .* 7 so far\.$/ })).toBeOnTheScreen();
});

test('under-size catches get the advice with the current zone’s minimum', async () => {
  await renderInsight([{ lengthCm: 30 }, { lengthCm: 40 }], { isInZone: true });

  expect(
    screen.getByText('Many catches are under size; consider releasing fish under 35.6 cm.'),
  ).toBeOnTheScreen();
});

test('an old position no longer counts as the current zone', async () => {
  await renderInsight([{ lengthCm: 40, ...IN_ZONE }], { isInZone: true });
  expect(screen.getByText('Legal minimum here 35.6 cm')).toBeOnTheScreen();

  await advanceTime(10 * 60_000);

  expect(screen.getByText('Legal minimum 35.6 cm')).toBeOnTheScreen();
});

test('ashore, the minimum is that of the latest catch, whose zone is named', async () => {
  await renderInsight([{ lengthCm: 40, ...IN_ZONE }]);

  expect(screen.getByText('Legal minimum 35.6 cm')).toBeOnTheScreen();
  expect(screen.getByText(/Kelp Point, where you last caught it/)).toBeOnTheScreen();
});

test('good practice follows the species group', async () => {
  const speciesId = SPECIES.humpbackWhale.id;
  await renderInsight([{ speciesId, kind: 'sighting' }], { speciesKey: String(speciesId) });

  expect(screen.getByText(GOOD_PRACTICE.whale.watching)).toBeOnTheScreen();
});

test('"See in diary" lists only this species', async () => {
  await renderInsight([{}, { speciesId: SPECIES.lingcod.id }]);

  await pressControl(/See in diary/);

  expect(screen.getByTestId('entry-row')).toHaveTextContent(/Kelp bass/);
});

test('matching free text moves on to the matched species', async () => {
  await renderInsight([{ speciesId: null, speciesText: 'Calico' }], { speciesKey: 'text-calico' });

  await pressControl('Match');
  await pressControl('Kelp bass');
  await pressControl('Match 1 entry');

  expect(screen.getByText('Paralabrax clathratus')).toBeOnTheScreen();
});

test('a species without entries says so', async () => {
  await renderInsight([]);

  expect(screen.getByText('Nothing logged for this species')).toBeOnTheScreen();
});
