import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FIXED_CODE } from '../../dev/inMemoryServer/auth';
import type { TestPhone } from '../support/createTestPhone';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { expireSession } from '../support/session';

async function openCodeStep(): Promise<TestPhone> {
  const phone = await renderApp('/sign-in', { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Noor@Example.org');
  await pressButton('Send code');
  return phone;
}

async function enterCode(code: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime(100);
}

test('an invalid email is marked and not sent', async () => {
  const { server } = await renderApp('/sign-in', { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), 'noor');

  await pressButton('Send code');

  expect(screen.getByText('Enter an email like name@example.org')).toBeOnTheScreen();
  expect(server.auth.mail).toEqual([]);
});

test('a double tap sends one code', async () => {
  const { server } = await renderApp('/sign-in', { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), 'noor@example.org');

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await pressButton('Send code');

  expect(server.auth.mail).toHaveLength(1);
});

test('a pasted code signs in without another tap', async () => {
  await openCodeStep();

  await enterCode(`Your code is ${FIXED_CODE}`);

  expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
});

test('a wrong code shows "Code not valid"', async () => {
  await openCodeStep();

  await enterCode('000000');

  expect(screen.getByText('Code not valid')).toBeOnTheScreen();
});

test('five wrong codes show the lock and its duration', async () => {
  await openCodeStep();

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterCode('000000');
  }

  expect(screen.getByText('Too many wrong codes. Try again in 15 minutes.')).toBeOnTheScreen();
});

test('an unreachable server offers a retry with the same code', async () => {
  const { server } = await openCodeStep();
  server.setFault({ kind: 'timeout', requestCount: 1 });
  await enterCode(FIXED_CODE);

  await pressButton('Try again');

  expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
});

test('a new code can be requested only after the countdown', async () => {
  const { server } = await openCodeStep();
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  await advanceTime(31_000);

  await pressButton('Send a new code');

  expect(server.auth.mail).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
});

test('going back from the code keeps the email for correction', async () => {
  await openCodeStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('noor@example.org');
});

test('an app killed while the code is being fetched resumes at the code', async () => {
  await restartApp(await openCodeStep());

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('a code that has expired is not resumed', async () => {
  const phone = await openCodeStep();
  jest.setSystemTime(Date.now() + 11 * 60_000);

  await restartApp(phone, '/');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('an expired session is renewed for its own email and returns to its screen', async () => {
  const phone = await renderApp('/profile');
  await act(() => expireSession(phone));
  await pressButton('Sign in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@example.org');
  await pressButton('Send code');

  await enterCode(FIXED_CODE);

  expect(screen).toHavePathname('/profile');
  expect(screen.queryByText('Sign in again to keep syncing')).toBeNull();
});

test('an expired session asks for no code without signal', async () => {
  const phone = await renderApp('/profile');
  await act(() => expireSession(phone));

  act(() => phone.standIns.network.setConnected(false));

  expect(screen.queryByText('Sign in again to keep syncing')).toBeNull();
});
