import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAX_CURRENT_RECORD_AGE_MS } from '@/lib/projectForm';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import {
  createProjectField,
  createStoredProject,
  createStoredRecord,
  type StoredProject,
} from '../../dev/inMemoryServer/projects';
import { POSITIONS } from '../../dev/positions';
import type { TestPhone } from '../support/createTestPhone';
import { findAndPressButton } from '../support/interactions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';

const project = createStoredProject();

async function typeDepth(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Depth'), text);
  await advanceTime(0);
}

async function openForm(changes: Partial<StoredProject> = {}) {
  const server = createInMemoryServer();
  server.projects.putProject({ ...project, ...changes });
  const phone = await renderApp(`/projects/${project.id}`, {
    server,
    arrange: ({ location }) => location.setPosition(POSITIONS.noTake),
  });
  await findAndPressButton('New record');
  return phone;
}

/** Saves a record that the server refuses because of `changes`. */
async function saveRefusedRecord(changes: Partial<StoredProject>) {
  const phone = await openForm();
  await typeDepth('12');
  phone.server.projects.putProject({ ...project, ...changes });
  await findAndPressButton('Save record');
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

  await findAndPressButton('Save record');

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

  await findAndPressButton('Save record');

  expect(await screen.findByText(/Couldn’t save on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Depth')).toHaveDisplayValue('12');
});

test('Save waits for a photo that is being resized', async () => {
  const { standIns } = await openForm({ fields: [createProjectField({ type: 'photo' })] });
  standIns.photoPicker.pickPhotos = () => new Promise(() => {});

  await findAndPressButton('Add photo');
  await findAndPressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Save record' })).toBeDisabled();
});

describe('a record’s position', () => {
  const NEXT_POSITION = { ...POSITIONS.noTake, lat: POSITIONS.noTake.lat + 0.1 };

  async function saveAtNextPosition({ server, standIns }: TestPhone) {
    act(() => standIns.location.setPosition(NEXT_POSITION));
    await typeDepth('12');
    await findAndPressButton('Save record');
    return [...server.projects.records.values()];
  }

  /** Dates the record as early as a form that has been open for too long. */
  async function backdateRecord({ standIns }: TestPhone) {
    await findAndPressButton(/^Date and time/);
    const date = new Date(Date.now() - MAX_CURRENT_RECORD_AGE_MS - 60_000);
    act(() => standIns.datePicker.getProps().onConfirm(date));
  }

  test('follows the GPS while the record’s time is current', async () => {
    const phone = await openForm();

    expect(await saveAtNextPosition(phone)).toMatchObject([{ lat: NEXT_POSITION.lat }]);
  });

  test('stays when the record’s time is no longer current', async () => {
    const phone = await openForm();
    await backdateRecord(phone);

    expect(await saveAtNextPosition(phone)).toMatchObject([{ lat: POSITIONS.noTake.lat }]);
  });

  test('carries a warning in an old draft', async () => {
    const phone = await openForm();
    await typeDepth('7');
    await backdateRecord(phone);

    await restartApp(phone, `/projects/${project.id}/new`);

    expect(await screen.findByText(/^This record is from .* ago$/)).toBeOnTheScreen();
  });

  test('is required when there is no fix', async () => {
    const server = createInMemoryServer();
    server.projects.putProject(project);
    await renderApp(`/projects/${project.id}/new`, {
      server,
      arrange: ({ location }) => location.setPosition(null),
    });
    await typeDepth('12');

    await findAndPressButton('Save record');

    expect(await screen.findByRole('alert')).toHaveTextContent('Place a pin');
  });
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

  await findAndPressButton('Close');
  await findAndPressButton('Discard');
  await findAndPressButton('New record');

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

  await findAndPressButton(/Depth 12 m/);
  await findAndPressButton('Try again');

  expect(await screen.findByText('synced')).toBeOnTheScreen();
});

test('a refused record can be corrected', async () => {
  const { server } = await saveRefusedRecord({ active: false });
  server.projects.putProject(project);

  await findAndPressButton(/Depth 12 m/);
  await findAndPressButton('Correct record');
  await typeDepth('13');
  await findAndPressButton('Save record');

  expect(await screen.findByText('synced')).toBeOnTheScreen();
  expect([...server.projects.records.values()]).toMatchObject([{ values: { depth: 13 } }]);
});

test('a record whose photo is missing offers a correction instead of a retry', async () => {
  const { account } = await saveRefusedRecord({ active: false });
  const { collection } = account.projects;
  const [record] = collection.store.getState();
  const delivery = { ...record.delivery, refusal: { code: 'photo_missing', field: null } };
  await act(() => collection.update([record.id], () => ({ ...record, delivery })));

  await findAndPressButton(/Depth 12 m/);

  expect(screen.getByRole('button', { name: 'Correct record' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a pending record says how to fix a mistake', async () => {
  const { standIns } = await openForm();
  act(() => standIns.network.setConnected(false));
  await typeDepth('12');
  await findAndPressButton('Save record');

  await findAndPressButton(/Depth 12 m/);

  expect(screen.getByText(/discard it and add a new one/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Correct record' })).toBeNull();
});

test('a refused record can be discarded', async () => {
  await saveRefusedRecord({ active: false });

  await findAndPressButton(/Depth 12 m/);
  await findAndPressButton('Discard record');
  await findAndPressButton('Discard');

  expect(await screen.findByText('No records yet')).toBeOnTheScreen();
});
