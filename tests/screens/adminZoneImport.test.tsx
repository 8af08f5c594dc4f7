import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { MAX_FILE_BYTES } from '@/lib/adminZoneImport';

import { createInMemoryServer, type InMemoryServer } from '../../dev/inMemoryServer';
import { createImportedZone, createInspection } from '../../dev/inMemoryServer/adminZones';
import { HttpError } from '../../dev/inMemoryServer/routes';
import { pressButton } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

let server: InMemoryServer;

beforeEach(() => {
  server = createInMemoryServer({ role: 'admin' });
});

async function pickFile() {
  const phone = await renderApp('/admin/zones/import', { server });
  phone.standIns.documentPicker.selection = { name: 'zones.geojson', text: '{}' };
  await pressButton('Choose file');
  return phone;
}

async function previewFile() {
  const phone = await pickFile();
  await pressButton('Next');
  await pressButton('Preview');
  return phone;
}

function listImportBodies() {
  return server.requests
    .filter(({ route }) => route === 'POST /admin/zones/import')
    .map(({ body }) => body);
}

/** Call before rendering. The result collects the request of each upload. */
function recordUploads() {
  const uploads: InternalAxiosRequestConfig[] = [];
  const { httpAdapter } = server;
  server.httpAdapter = (config) => {
    uploads.push(...(config.onUploadProgress ? [config] : []));
    return httpAdapter(config);
  };
  return uploads;
}

function reportProgress(upload: InternalAxiosRequestConfig | undefined, progress: number) {
  act(() => upload?.onUploadProgress?.({ progress } as AxiosProgressEvent));
}

test('a file over 50 MB is refused before any upload', async () => {
  const { standIns } = await renderApp('/admin/zones/import', { server });
  standIns.documentPicker.pickDocument = async () => ({
    name: 'zones.geojson',
    sizeBytes: MAX_FILE_BYTES + 1,
    uploadPart: new Blob(),
  });

  await pressButton('Choose file');

  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(server.listRequests('POST /admin/zones')).toEqual([]);
});

test.each([
  [413, 'too_large', /larger than 50 MB/],
  [422, 'undeclared_projection', /coordinates aren’t degrees/],
])('status %i with code %s names the cause', async (status, code, expected) => {
  server.adminZones.fileError = new HttpError(status, code);

  await pickFile();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('progress shows the upload percentage, and then processing', async () => {
  const uploads = recordUploads();
  server.holdReplies('POST /admin/zones/import');
  await pickFile();

  reportProgress(uploads[0], 0.42);
  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();

  reportProgress(uploads[0], 1);
  expect(screen.getByText('Reading the file…')).toBeOnTheScreen();
});

test('a cancelled upload returns to its step without an error', async () => {
  await pickFile();
  await pressButton('Next');
  const releaseReplies = server.holdReplies('POST /admin/zones/import');
  await pressButton('Preview');

  await pressButton('Cancel');
  releaseReplies();
  await advanceTime(0);

  expect(screen.getByText('Match the types')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an import cannot be cancelled once the server has the whole file', async () => {
  const uploads = recordUploads();
  await previewFile();
  server.holdReplies('POST /admin/zones/import');
  await pressButton('Import 1 zone');

  reportProgress(uploads.at(-1), 1);

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('leaving the screen aborts the upload for an inspection', async () => {
  const uploads = recordUploads();
  server.holdReplies('POST /admin/zones/import');
  await pickFile();

  await pressButton('Close');

  expect(uploads[0]?.signal?.aborted).toBe(true);
});

test('the hardware back button goes back one step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await previewFile();
  const newestListener = addListener.mock.lastCall?.[1];

  act(() => void newestListener?.());

  expect(screen.getByText('Match the types')).toBeOnTheScreen();
});

test('an admin of two organisations previews the import for the chosen one', async () => {
  const organisations = [
    { id: 'first', name: 'Channel Trust' },
    { id: 'second', name: 'Reef Watch' },
  ];
  server = createInMemoryServer({ role: 'admin', organisations });
  await pickFile();

  fireEvent.press(screen.getByRole('radio', { name: 'Reef Watch' }));
  await pressButton('Next');
  await pressButton('Preview');

  expect(listImportBodies()).toMatchObject([{ orgId: 'second' }]);
  expect(screen.getByText('Zones of Reef Watch')).toBeOnTheScreen();
});

test('the suggested name property is shown with its values', async () => {
  await pickFile();

  expect(screen.getByRole('button', { name: 'Name property: NAME' })).toBeOnTheScreen();
  expect(screen.getByText('Gull Island')).toBeOnTheScreen();
});

test('the preview is a dry run with the admin’s mapping', async () => {
  await pickFile();
  await pressButton('Next');

  await pressButton('SMCA: Restricted');
  await pressButton(/General rules apply/);
  await pressButton('Preview');

  expect(listImportBodies()).toMatchObject([
    { dryRun: 'true', typeProperty: 'TYPE', typeMapping: '{"SMR":"no_take","SMCA":"general"}' },
  ]);
});

test('shapes without a type block the preview', async () => {
  server.adminZones.inspection = createInspection({ suggestedTypeProperty: null });
  await pickFile();

  await pressButton('Next');

  expect(screen.getByText('Choose a type for 2 shapes to go on.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('the preview names what will be skipped and why', async () => {
  server.adminZones.importResponse.skipped = [
    { featureIndex: 1, name: 'Buoy', code: 'not_a_polygon', reason: 'The geometry is a Point' },
  ];

  await previewFile();

  expect(screen.getByText('Buoy (shape 2)')).toBeOnTheScreen();
  expect(screen.getByText('Is a point or a line, not an area')).toBeOnTheScreen();
});

test.each([
  ['Replace', 'true'],
  ['Keep both', 'false'],
])('a changed boundary waits for the answer %s', async (answer, replaceChanged) => {
  server.adminZones.importResponse.zones = [createImportedZone({ status: 'changed' })];
  await previewFile();

  await pressButton('Import 1 zone');
  expect(listImportBodies()).toHaveLength(1);
  await pressButton(answer);

  expect(listImportBodies()[1]).toMatchObject({ replaceChanged });
});

test('a file with nothing new offers no import', async () => {
  server.adminZones.importResponse.zones = [createImportedZone({ status: 'unchanged' })];

  await previewFile();

  expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('imported zones reach the phone’s own cache', async () => {
  const { services } = await previewFile();

  await pressButton('Import 1 zone');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
  expect(services.zones.store.getState().zones).toHaveLength(1);
});

test('a failed import stays on the preview, ready for another try', async () => {
  await previewFile();
  server.setFault({ kind: 'timeout' });

  await pressButton('Import 1 zone');

  expect(screen.getByText(/Can’t reach Shoalbook/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 zone' })).toBeEnabled();
});
