import { fireEvent, screen } from 'expo-router/testing-library';

import { createInMemoryServer } from '../../dev/inMemoryServer';
import {
  createProjectField,
  createStoredProject,
  createStoredRecord,
} from '../../dev/inMemoryServer/projects';
import { findAndPressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

const depthField = createProjectField({ unit: 'm' });
const noteField = createProjectField({ key: 'note', label: 'Note', type: 'text' });
const project = createStoredProject({ fields: [depthField, noteField], isMember: false });
const record = createStoredRecord(project);

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

function openProject(subpath = '') {
  const server = createInMemoryServer({ role: 'admin' });
  server.projects.putProject(project);
  server.projects.records.set(record.id, record);
  server.projects.members.push({ id: 'member', email: 'kai@example.org', projectId: project.id });
  return renderApp(`/admin/projects/${project.id}${subpath}`, { server });
}

test('a project needs a name and a field', async () => {
  await renderApp('/admin/projects/new', { server: createInMemoryServer({ role: 'admin' }) });

  await findAndPressButton('Create project');

  expect(await screen.findByText('Give the project a name')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one field')).toBeOnTheScreen();
});

test('renaming and reordering a field keeps its key', async () => {
  const { server } = await openProject('/edit');

  await findAndPressButton('Edit Note');
  await typeText('Label', 'Remarks');
  await findAndPressButton('Move Remarks up');
  await findAndPressButton('Save changes');

  expect(await screen.findByText('Project saved')).toBeOnTheScreen();
  expect(server.projects.listProjects()).toMatchObject([
    { fields: [{ ...noteField, label: 'Remarks' }, depthField] },
  ]);
});

test('the editor starts from another admin’s latest fields', async () => {
  const { server } = await openProject();
  await screen.findByText('Edit project and form');
  const fields = [createProjectField({ key: 'swell', label: 'Swell' })];
  server.projects.putProject({ ...project, fields, fieldsVersion: 2 });

  await findAndPressButton(/^Edit project/);

  expect(await screen.findByRole('button', { name: 'Edit Swell' })).toBeOnTheScreen();
});

test('an admin of two organisations creates a project for the chosen one', async () => {
  const organisations = [
    { id: 'first', name: 'Channel Trust' },
    { id: 'second', name: 'Reef Watch' },
  ];
  const server = createInMemoryServer({ role: 'admin', organisations });
  await renderApp('/admin/projects/new', { server });
  await typeText('Project name', 'Seal Count');
  await findAndPressButton('Add field');
  await findAndPressButton(/A count or a measurement/);
  await typeText('Label', 'Adults');

  fireEvent.press(screen.getByRole('radio', { name: 'Reef Watch' }));
  await findAndPressButton('Create project');

  expect(server.listRequests('POST /admin/projects')).toMatchObject([
    { body: { orgId: 'second' } },
  ]);
});

test('saving opens a closed field that has an error', async () => {
  await openProject('/edit');
  await findAndPressButton('Add field');
  await findAndPressButton(/^Choice/);
  await findAndPressButton('Edit Depth');

  await findAndPressButton('Save changes');

  expect(await screen.findByText('Add at least one choice')).toBeOnTheScreen();
});

test('removing a field can be undone', async () => {
  await openProject('/edit');
  await findAndPressButton('Edit Depth');
  await findAndPressButton('Remove field');
  expect(screen.queryByText('Depth')).toBeNull();

  await findAndPressButton('Undo');

  expect(screen.getByRole('button', { name: 'Move Depth up' })).toBeDisabled();
});

test('the preview applies the form’s rules to an unsaved field', async () => {
  await openProject('/edit');
  await findAndPressButton('Add field');
  await findAndPressButton(/A count or a measurement/);
  await typeText('Label', 'Swell');

  await findAndPressButton('Preview');
  await typeText('Swell', 'high');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
});

test('closing the editor with changes asks first', async () => {
  await openProject('/edit');
  await findAndPressButton('Move Note up');

  await findAndPressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a closed project can be reopened', async () => {
  const { server } = await openProject();
  await findAndPressButton('Close project');
  await findAndPressButton('Close it');

  await findAndPressButton('Reopen project');
  await findAndPressButton('Reopen it');

  expect(await screen.findByText('Project reopened')).toBeOnTheScreen();
  expect(server.projects.listProjects()).toMatchObject([{ active: true }]);
});

test('an invalid email is marked and not sent', async () => {
  const { server } = await openProject('/members');

  await typeText('Email', 'lena');
  await findAndPressButton('Add member');

  expect(await screen.findByText('Enter an email like name@example.org')).toBeOnTheScreen();
  expect(server.projects.members).toHaveLength(1);
});

test('a removed member leaves the list', async () => {
  await openProject('/members');

  await findAndPressButton('Remove kai@example.org');
  await findAndPressButton('Remove');

  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});

test('a record’s detail names its author and its answers', async () => {
  await openProject('/records');

  await findAndPressButton(/Depth 12 m/);

  expect(await screen.findByText('marisol@example.org')).toBeOnTheScreen();
  expect(screen.getByText('12 m')).toBeOnTheScreen();
});

test('the export is shared as a CSV file named after the project', async () => {
  const { standIns } = await openProject();

  await findAndPressButton('Export as CSV');

  expect(standIns.files.sharedFiles).toMatchObject([
    { fileName: 'kelp-forest-watch-records.csv', mimeType: 'text/csv' },
  ]);
});

test('an export without signal says why it failed', async () => {
  const { server } = await openProject();
  await screen.findByText('Export as CSV');
  server.setFault({ kind: 'unreachable' });

  await findAndPressButton('Export as CSV');

  expect(await screen.findByText(/Check your signal/)).toBeOnTheScreen();
});
