import type { ProjectRecordContent } from '@/lib/project';

import { createInMemoryServer } from '../../../dev/inMemoryServer';
import {
  createProjectField,
  createStoredProject,
  createStoredRecord,
} from '../../../dev/inMemoryServer/projects';
import { createTestPhone } from '../../../tests/support/createTestPhone';

const project = createStoredProject({
  fields: [createProjectField(), createProjectField({ key: 'reef', type: 'photo' })],
});

function createContent(overrides: Partial<ProjectRecordContent> = {}): ProjectRecordContent {
  return {
    id: crypto.randomUUID(),
    projectId: project.id,
    projectName: project.name,
    fieldsVersion: 1,
    fields: project.fields,
    values: { depth: 12 },
    photos: [],
    photoFieldKeys: [],
    lat: 34,
    lng: -119,
    recordedAt: new Date().toISOString(),
    ...overrides,
  };
}

function createServer() {
  const server = createInMemoryServer();
  server.projects.putProject(project);
  return server;
}

async function createPhoneWithQueuedRecord() {
  const phone = await createTestPhone({ server: createServer() });
  const content = createContent();
  phone.standIns.network.setConnected(false);
  await phone.account.projects.saveRecord(content);
  async function reconnectPhone() {
    phone.standIns.network.setConnected(true);
    await phone.account.syncEverything();
  }
  const getRecord = () => phone.account.projects.collection.getRecord(content.id);
  return { phone, id: content.id, reconnectPhone, getRecord };
}

test('projects and a queued record survive a restart without signal', async () => {
  const { phone, getRecord } = await createPhoneWithQueuedRecord();

  await phone.restart();

  expect(phone.account.projects.store.getState().projects).toMatchObject([{ id: project.id }]);
  expect(getRecord()?.delivery?.state).toBe('local');
});

test('a queued record is sent with the form version that it was filled in with', async () => {
  const { phone, id, reconnectPhone, getRecord } = await createPhoneWithQueuedRecord();
  phone.server.projects.putProject({ ...project, fieldsVersion: 2 });

  await reconnectPhone();

  expect(phone.server.projects.records.get(id)?.fieldsVersion).toBe(1);
  expect(getRecord()?.delivery).toBeNull();
});

test.each([
  ['not_project_member', { isMember: false }],
  ['project_closed', { active: false }],
])('a record refused with %s stays on the phone with that reason', async (code, changes) => {
  const { phone, reconnectPhone, getRecord } = await createPhoneWithQueuedRecord();
  phone.server.projects.putProject({ ...project, ...changes });

  await reconnectPhone();
  await phone.restart();

  expect(getRecord()).toMatchObject({
    values: { depth: 12 },
    delivery: { state: 'rejected', refusal: { code } },
  });
});

test('a photo is uploaded, and its key becomes the answer of its field', async () => {
  const { account, server } = await createTestPhone({ server: createServer() });
  await account.photoDirectory.writeFile('reef.jpg', new Uint8Array([1]));
  const content = createContent({
    photos: [{ fileName: 'reef.jpg', key: null }],
    photoFieldKeys: ['reef'],
  });

  await account.projects.saveRecord(content);
  await account.syncEverything();

  const [mediaKey] = server.media.files.keys();
  expect(server.projects.records.get(content.id)?.values).toEqual({ depth: 12, reef: mediaKey });
});

test('a synced record cannot be discarded', async () => {
  const { phone, id, reconnectPhone, getRecord } = await createPhoneWithQueuedRecord();
  await reconnectPhone();

  await phone.account.projects.discardRecord(id);

  expect(getRecord()).toBeDefined();
});

describe('with 250 records on the server', () => {
  const RECORDS_ROUTE = `GET /projects/${project.id}/records`;

  function createFilledServer() {
    const server = createServer();
    for (const record of Array.from({ length: 250 }, () => createStoredRecord(project))) {
      server.projects.records.set(record.id, record);
    }
    return server;
  }

  test('a new phone restores all of them', async () => {
    const { account } = await createTestPhone({ server: createFilledServer() });

    expect(account.projects.collection.store.getState()).toHaveLength(250);
  });

  test('a later refresh fetches one page', async () => {
    const { account, server } = await createTestPhone({ server: createFilledServer() });
    const requestCount = server.listRequests(RECORDS_ROUTE).length;

    await account.projects.refreshTask.requestRun();

    expect(server.listRequests(RECORDS_ROUTE)).toHaveLength(requestCount + 1);
  });
});
