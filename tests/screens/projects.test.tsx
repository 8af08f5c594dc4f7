import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import {
  createProjectField,
  createStoredProject,
  createStoredRecord,
  type StoredProject,
} from '../../dev/inMemoryServer/projects';
import { POSITIONS } from '../../dev/positions';
import type { TestPhone } from '../support/createTestPhone';
import { advanceTime, renderApp } from '../support/renderApp';

const project = createStoredProject();

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function typeDepth(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Depth'), text);
  await advanceTime(0);
}

async function openForm() {
  const server = createInMemoryServer();
  server.projects.putProject(project);
  const phone = await renderApp(`/projects/${project.id}`, {
    server,
    arrange: ({ location }) => location.setPosition(POSITIONS.noTake),
  });
  await pressButton('New record');
  return phone;
}

async function restartApp(phone: TestPhone, url: string) {
  screen.unmount();
  await phone.restart();
  await renderApp(url, { phone });
}

/** Saves a record that the server refuses because of `changes`. */
async function saveRefusedRecord(changes: Partial<StoredProject>) {
  const phone = await openForm();
  await typeDepth('12');
  phone.server.projects.putProject({ ...project, ...changes });
  await pressButton('Save record');
  await screen.findByText('failed');
  return phone;
}

test('a user in no project is told to ask their organisation', async () => {
  await renderApp('/projects');

  expect(await screen.findByText('Ask your organisation to add you')).toBeOnTheScreen();
});

test('a list that never loaded shows as offline, not as empty', async () => {
  await renderApp('/projects', { arrange: ({ network }) => network.setConnected(false) });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Ask your organisation to add you')).toBeNull();
});

test('a new phone shows a synced record with the labels of its own form version', async () => {
  const server = createInMemoryServer();
  const record = createStoredRecord(project);
  server.projects.putProject(project);
  server.projects.records.set(record.id, record);
  const fields = [createProjectField({ key: 'swell', label: 'Swell' })];
  server.projects.putProject({ ...project, fields, fieldsVersion: 2 });

  await renderApp(`/projects/${project.id}`, { server });

  expect(await screen.findByText('Depth 12 m')).toBeOnTheScreen();
});

test('an empty required field blocks saving and is marked', async () => {
  const { account } = await openForm();

  await pressButton('Save record');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number');
  expect(account.projects.collection.store.getState()).toEqual([]);
});

test('a double tap on Save makes one record', async () => {
  const { server } = await openForm();
  await typeDepth('-1,5');

  const saveButton = screen.getByRole('button', { name: 'Save record' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(await screen.findByText('synced')).toBeOnTheScreen();
  expect([...server.projects.records.values()]).toMatchObject([{ values: { depth: -1.5 } }]);
});

test('a failed save is shown, and the input stays', async () => {
  const { standIns } = await openForm();
  await typeDepth('12');
  standIns.storage.failingWrites = true;

  await pressButton('Save record');

  expect(await screen.findByText(/Couldn’t save on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('12');
});

test('a draft survives a kill, even if its field was removed meanwhile', async () => {
  const phone = await openForm();
  await typeDepth('7');
  const fields = [createProjectField({ key: 'swell', label: 'Swell' })];
  phone.server.projects.putProject({ ...project, fields, fieldsVersion: 2 });

  await restartApp(phone, `/projects/${project.id}/new`);

  expect(await screen.findByLabelText('Depth')).toHaveDisplayValue('7');
});

test('discarding the form deletes its draft', async () => {
  await openForm();
  await typeDepth('7');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('New record');

  expect(await screen.findByLabelText('Depth')).toHaveDisplayValue('');
});

test('a removed member’s record stays under Projects with the reason', async () => {
  const phone = await saveRefusedRecord({ isMember: false });

  await restartApp(phone, '/projects');

  expect(await screen.findByText('Kept on your phone')).toBeOnTheScreen();
  expect(screen.getByText(project.name)).toBeOnTheScreen();
  expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
});

test('a refused record syncs on retry once its project has reopened', async () => {
  const { server } = await saveRefusedRecord({ active: false });
  server.projects.putProject(project);

  await pressButton(/Depth 12 m/);
  await pressButton('Try again');

  expect(await screen.findByText('synced')).toBeOnTheScreen();
});

test('a refused record can be corrected', async () => {
  const { server } = await saveRefusedRecord({ active: false });
  server.projects.putProject(project);

  await pressButton(/Depth 12 m/);
  await pressButton('Correct record');
  await typeDepth('13');
  await pressButton('Save record');

  expect(await screen.findByText('synced')).toBeOnTheScreen();
  expect([...server.projects.records.values()]).toMatchObject([{ values: { depth: 13 } }]);
});

test('a refused record can be discarded', async () => {
  await saveRefusedRecord({ active: false });

  await pressButton(/Depth 12 m/);
  await pressButton('Discard record');
  await pressButton('Discard');

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});
