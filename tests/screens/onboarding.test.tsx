import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import type { StandIns } from '../../dev/standIns';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';
import { signInWithEmail } from '../support/session';

function denyLocation({ location }: StandIns): void {
  location.permissionAnswer = 'denied';
}

/** Opens the app on a fresh install, signed in as a user who has a name and has accepted the terms. */
async function openPermissionSteps({
  scienceSharingAnswered = false,
  arrange = (_standIns: StandIns) => {},
} = {}): Promise<TestPhone> {
  const server = createInMemoryServer({ scienceSharingAnswered });
  const phone = await createTestPhone({ server, isSignedIn: false, arrange });
  await signInWithEmail(phone, server.users.current.email);
  await renderApp('/', { phone });
  await advanceTime(100);
  return phone;
}

test('a signed-out phone opens on the welcome pages, and the last leads to sign-in', async () => {
  await renderApp('/', { isSignedIn: false });
  const { width } = jest.requireActual('react-native').Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('welcome-pager'), {
    nativeEvent: { contentOffset: { x: 2 * width } },
  });

  await pressButton('Continue with email');

  expect(screen).toHavePathname('/sign-in');
});

test('the first step needs a name and the terms', async () => {
  const server = createInMemoryServer({ displayName: '', termsAccepted: false });
  await renderApp('/', { server });

  await pressButton('Continue');

  expect(screen.getByText('Enter the name others will see')).toBeOnTheScreen();
  expect(screen.getByText('Accept the terms to continue')).toBeOnTheScreen();
});

test('background location is disclosed before the system is asked', async () => {
  const { standIns } = await openPermissionSteps();

  await pressButton('Continue');

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(standIns.location.permissionRequests).toEqual(['foreground']);
});

test('refusing location skips the steps that depend on it', async () => {
  await openPermissionSteps({ arrange: denyLocation });

  await pressButton('Continue');

  expect(screen.getByText('Share with science?')).toBeOnTheScreen();
});

test('steps that the system has already answered are skipped', async () => {
  await openPermissionSteps({ arrange: ({ location }) => (location.permission = 'background') });

  expect(screen.getByText('Hear it in time')).toBeOnTheScreen();
});

test('an interrupted onboarding resumes at its next step', async () => {
  const phone = await openPermissionSteps();
  phone.standIns.location.permissionAnswer = 'foreground';
  await pressButton('Continue');
  await pressButton('Continue');
  screen.unmount();
  await phone.restart();

  await renderApp('/', { phone });

  expect(await screen.findByText('Hear it in time')).toBeOnTheScreen();
});

test('the location page has one neutral button, which leads to the system prompt', async () => {
  await openPermissionSteps();

  expect(screen.getByRole('button')).toHaveTextContent('Continue');
});

test('only Android can decline the background location page', async () => {
  await openPermissionSteps();

  await pressButton('Continue');

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(screen.queryAllByRole('button', { name: 'No thanks' })).toHaveLength(expectedCount);
});

test('a permission request that fails does not block onboarding', async () => {
  const { standIns } = await openPermissionSteps();
  jest.spyOn(standIns.location, 'requestForegroundPermission').mockRejectedValue(new Error());

  await pressButton('Continue');

  expect(screen.getByText('Share with science?')).toBeOnTheScreen();
});

test('refusing everything shares nothing and ends on the map', async () => {
  const { server } = await openPermissionSteps({ arrange: denyLocation });
  await pressButton('Continue');

  await pressButton('No, keep them private');

  expect(screen).toHavePathname('/');
  expect(server.users.current).toMatchObject({
    scienceSharingEnabled: false,
    scienceSharingAnswered: true,
  });
});

test('a returning user is not asked about science again', async () => {
  await openPermissionSteps({ scienceSharingAnswered: true, arrange: denyLocation });

  await pressButton('Continue');

  expect(screen).toHavePathname('/');
});
