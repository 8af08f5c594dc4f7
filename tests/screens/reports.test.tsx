import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { createZone } from '../../dev/inMemoryServer/zones';
import { POSITIONS } from '../../dev/positions';
import { createTestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { getFormattedCode, reachReportLimit } from '../support/reports';

async function chooseCategory() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Pollution' }));
  await advanceTime(0);
}

async function sendReport() {
  await chooseCategory();
  await pressButton('Send report');
}

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

function renderZoneReport({ lat, lng }: { lat: number; lng: number }) {
  const server = createInMemoryServer();
  const zone = createZone();
  server.zones.putZone(zone);
  return renderApp(`/reports/new?zoneId=${zone.id}`, {
    server,
    arrange: ({ location }) => location.setPosition({ lat, lng }),
  });
}

describe('the form', () => {
  test('a report without a category is not sent', async () => {
    const { server } = await renderApp('/reports/new');

    await pressButton('Send report');

    expect(screen.getByText('Choose what you saw')).toBeOnTheScreen();
    expect(server.reports.listReports()).toEqual([]);
  });

  test('the code of a sent report can be copied', async () => {
    const phone = await renderApp('/reports/new');
    await sendReport();

    await pressButton('Copy code');

    expect(phone.standIns.system.clipboardText).toBe(getFormattedCode(phone));
  });

  test('a double tap sends one report', async () => {
    const { server } = await renderApp('/reports/new');
    await chooseCategory();

    const button = screen.getByRole('button', { name: 'Send report' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(server.reports.listReports()).toHaveLength(1);
  });

  test('a queued report shows its code once it is sent', async () => {
    const phone = await renderApp('/reports/new');
    act(() => phone.standIns.network.setConnected(false));
    await sendReport();
    expect(screen.getByText(/Your code comes once it is sent/)).toBeOnTheScreen();

    act(() => phone.standIns.network.setConnected(true));
    await advanceTime(0);

    expect(screen.getByText(getFormattedCode(phone))).toBeOnTheScreen();
  });

  test('acceptance check 9: the sixth report shows the limit', async () => {
    const phone = await createTestPhone();
    await reachReportLimit(phone);
    await renderApp('/reports/new', { phone });

    await sendReport();

    expect(screen.getByText('Report limit reached, try tomorrow')).toBeOnTheScreen();
  });

  test('a failed save keeps the form and says why', async () => {
    const { standIns } = await renderApp('/reports/new');
    standIns.storage.failingWrites = true;

    await sendReport();

    expect(screen.getByText(/Couldn’t save on your phone/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Pollution' })).toBeChecked();
  });

  test('the input survives a kill', async () => {
    const phone = await renderApp('/reports/new');
    fireEvent.changeText(screen.getByLabelText('Description'), 'Oil on the beach');
    await advanceTime(0);

    screen.unmount();
    await phone.restart();
    await renderApp('/reports/new', { phone });

    expect(screen.getByDisplayValue('Oil on the beach')).toBeOnTheScreen();
  });

  test('a reopened draft without a position does not take the phone’s', async () => {
    const phone = await renderApp('/reports/new', {
      arrange: ({ location }) => location.setPosition(null),
    });
    await chooseCategory();
    screen.unmount();
    phone.standIns.location.setPosition(POSITIONS.outsideZones);
    await phone.restart();
    await renderApp('/reports/new', { phone });

    await pressButton('Send report');

    expect(screen.getByText('Place a pin where it happened')).toBeOnTheScreen();
  });

  test('a report is not sent while a photo is being resized', async () => {
    const { server, standIns } = await renderApp('/reports/new');
    jest.spyOn(standIns.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await addPhoto();

    await sendReport();

    expect(server.reports.listReports()).toEqual([]);
  });

  test('a removed photo leaves no file', async () => {
    const { account } = await renderApp('/reports/new');
    await addPhoto();

    await pressButton('Remove photo 1');

    expect(await account.photoDirectory.listFileNames()).toEqual([]);
  });

  test('discarding the form deletes its draft and photo files', async () => {
    const { account } = await renderApp('/reports/new');
    await addPhoto();

    await pressButton('Close');
    await pressButton('Discard');

    expect(account.drafts.listPhotos()).toEqual([]);
    expect(await account.photoDirectory.listFileNames()).toEqual([]);
  });
});

describe('a report from a zone', () => {
  test('uses a position inside the zone', async () => {
    const { server } = await renderZoneReport(POSITIONS.noTake);

    await sendReport();

    expect(server.reports.listReports()).toMatchObject([{ lat: POSITIONS.noTake.lat }]);
  });

  test('asks for a pin when the phone is elsewhere', async () => {
    const { server } = await renderZoneReport(POSITIONS.outsideZones);

    await sendReport();

    expect(screen.getByText('Place a pin where it happened')).toBeOnTheScreen();
    expect(server.reports.listReports()).toEqual([]);
  });

  test('asks for a pin when the zone is not on the phone', async () => {
    await renderApp(`/reports/new?zoneId=${crypto.randomUUID()}`);

    await sendReport();

    expect(screen.getByText('Place a pin where it happened')).toBeOnTheScreen();
  });

  test('opens the pin picker on the zone', async () => {
    const { standIns } = await renderZoneReport(POSITIONS.outsideZones);

    await pressButton(/^Position: Place a pin in/);

    const [west, south, east, north] = standIns.map.getProps().initialBounds;
    expect((west + east) / 2).toBeCloseTo(POSITIONS.noTake.lng, 1);
    expect((south + north) / 2).toBeCloseTo(POSITIONS.noTake.lat, 1);
  });

  test('uses the pin placed in the picker', async () => {
    const { server, standIns } = await renderZoneReport(POSITIONS.outsideZones);
    const pin = { lat: 34.06, lng: -119.56 };
    await pressButton(/^Position/);
    act(() => standIns.map.getProps().onPinChange?.(pin));
    await pressButton('Use this position');

    await sendReport();

    expect(server.reports.listReports()).toMatchObject([pin]);
  });
});
