import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import { HttpError } from '../../dev/inMemoryServer/routes';
import { OPERATOR } from '../../dev/inMemoryServer/users';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

async function pressSwitch(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(100);
}

async function requestBackgroundLocation(): Promise<void> {
  await pressButton('Get alerts all the time');
  if (Platform.OS === 'android') await pressButton('Continue');
}

test.each([
  ['admin', 1],
  ['project_member', 0],
] as const)('the role %s sees %i links to the admin console', async (role, linkCount) => {
  await renderApp('/profile', { server: createInMemoryServer({ role }) });

  expect(screen.queryAllByText('Admin console')).toHaveLength(linkCount);
});

test('the alert switch is saved', async () => {
  const { server } = await renderApp('/profile');

  await pressSwitch('Zone alerts');

  expect(server.users.current.alertsOn).toBe(false);
});

test('without "always" location, Profile explains the limit and links to Settings', async () => {
  const { standIns } = await renderApp('/profile', {
    arrange: ({ location }) => (location.permission = 'foreground'),
  });
  expect(await screen.findByText('Alerts show only while the app is open.')).toBeOnTheScreen();
  standIns.location.permissionAnswer = 'foreground';
  await requestBackgroundLocation();

  await pressButton('Open Settings');

  expect(standIns.system.settingsOpenCount).toBe(1);
});

test('granting "always" location removes the explanation', async () => {
  await renderApp('/profile', { arrange: ({ location }) => (location.permission = 'foreground') });
  await screen.findByText('Alerts show only while the app is open.');

  await requestBackgroundLocation();

  expect(screen.queryByText(/Alerts show only|Settings/)).toBeNull();
});

test('denied location links to Settings', async () => {
  const { standIns } = await renderApp('/profile', {
    arrange: ({ location }) => (location.permission = 'denied'),
  });
  await screen.findByText('Alerts need your location.');

  await pressButton('Open Settings');

  expect(standIns.system.settingsOpenCount).toBe(1);
});

test('a permission granted in Settings removes its explanation on return', async () => {
  const { standIns } = await renderApp('/profile', {
    arrange: ({ notifier }) => (notifier.permission = 'denied'),
  });
  await screen.findByText(/Notifications are off/);

  act(() => standIns.system.setForeground(false));
  standIns.notifier.permission = 'granted';
  act(() => standIns.system.setForeground(true));
  await advanceTime(100);

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a name edited offline shows at once and waits to sync', async () => {
  await renderApp('/profile', { arrange: ({ network }) => network.setConnected(false) });
  await pressButton('Edit profile');
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Robin A. ');

  await pressButton('Save');

  expect(screen.getByText('Robin A.')).toBeOnTheScreen();
  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

describe('a name that the server refuses', () => {
  async function saveRefusedName(): Promise<void> {
    const { server } = await renderApp('/profile');
    const route = server.users.routes.find(({ method }) => method === 'PATCH')!;
    jest
      .spyOn(route, 'handle')
      .mockRejectedValueOnce(new HttpError(422, 'validation_error') as never);
    await pressButton('Edit profile');
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Robin \ud800');
    await pressButton('Save');
  }

  test('is explained on Profile', async () => {
    await saveRefusedName();

    expect(screen.getByText('Your name and community weren’t saved')).toBeOnTheScreen();
  });

  test('is no longer mentioned after the next save', async () => {
    await saveRefusedName();
    await pressButton('Edit');

    await pressButton('Save');

    expect(screen.queryByText('Your name and community weren’t saved')).toBeNull();
  });
});

test('closing an edited profile asks first', async () => {
  await renderApp('/profile');
  await pressButton('Edit profile');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Robin A.');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('sharing with science is off until the user turns it on', async () => {
  const { server } = await renderApp('/profile/privacy');
  expect(screen.getByRole('switch', { name: 'Share with science' })).not.toBeChecked();

  await pressSwitch('Share with science');

  expect(server.users.current.scienceSharingEnabled).toBe(true);
});

test('the operator’s contact is readable offline the first time that it is opened', async () => {
  const phone = await renderApp('/profile');
  await advanceTime(5000);
  screen.unmount();
  phone.standIns.network.setConnected(false);
  await phone.restart();

  await renderApp('/profile/privacy', { phone });

  expect(await screen.findByText(OPERATOR.email)).toBeOnTheScreen();
});
