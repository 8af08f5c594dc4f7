import { create as createAxios } from 'axios';

import { createInMemoryServer } from '.';
import { SAMPLE_PHOTO } from '../standIns/pickers';
import { FIXED_TOKEN } from './auth';
import { createStoredEntry } from './entries';

function createClient() {
  const server = createInMemoryServer();
  const client = createAxios({
    adapter: server.httpAdapter,
    baseURL: 'https://api.shoalbook.test',
    headers: { Authorization: `Bearer ${FIXED_TOKEN}` },
  });
  return { server, client };
}

test('a dropped reply fails a request that was applied', async () => {
  const { server, client } = createClient();
  const entry = createStoredEntry();
  server.setFault({ kind: 'droppedReply' });

  await expect(client.post('/sync/entries', { entries: [entry] })).rejects.toThrow('Network Error');

  expect(server.entries.listEntries()).toEqual([entry]);
});

test('a fault fails only its route, for its number of requests', async () => {
  const { server, client } = createClient();
  server.setFault({ kind: 'serverError', route: 'GET /zones', requestCount: 1 });

  const statuses = [];
  for (const url of ['/me', '/zones', '/zones']) {
    statuses.push((await client.get(url, { validateStatus: () => true })).status);
  }

  expect(statuses).toEqual([200, 503, 200]);
});

test('an older version cannot resurrect a deleted entry', async () => {
  const { server, client } = createClient();
  const entry = createStoredEntry({ updatedAt: '2020-01-01T00:00:00.000Z' });
  const tombstone = { id: entry.id, updatedAt: '2020-01-02T00:00:00.000Z', deleted: true } as const;
  server.entries.putEntry(tombstone);

  const { data } = await client.post('/sync/entries', { entries: [entry] });

  expect(data.results).toEqual([{ id: entry.id, status: 'stale', entry: tombstone }]);
});

test('an uploaded photo downloads unchanged', async () => {
  const { client } = createClient();
  const form = new FormData();
  form.append('purpose', 'entry');
  form.append('file', new File([SAMPLE_PHOTO], 'photo.jpg'));

  const upload = await client.post('/media', form);
  const download = await client.get(`/media/${upload.data.key}`, { responseType: 'arraybuffer' });

  expect(new Uint8Array(download.data)).toEqual(SAMPLE_PHOTO);
});
