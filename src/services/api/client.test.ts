import { settleResponse } from '../../../dev/standIns/faults';
import { createApiClient } from './client';
import { getHealth } from './generated';

function requestHealth(response) {
  const httpAdapter = async (config) => settleResponse(config, response);
  return getHealth({
    client: createApiClient({ apiUrl: 'https://api.test', httpAdapter, onSettled: () => {} }),
  });
}

test.each([
  [401, { code: 'invalid_token' }, 'unauthorized'],
  [401, 'Proxy login required', 'unavailable'],
  [404, 'Not found', 'unavailable'],
  [422, { code: 'validation_error' }, 'refused'],
  [429, { code: 'rate_limited' }, 'rateLimited'],
  [503, { code: 'unavailable' }, 'unavailable'],
])('status %i with body %j is %s', async (status, data, kind) => {
  await expect(requestHealth({ status, data })).rejects.toMatchObject({ kind });
});

test("a captive portal's page is not a success", async () => {
  const response = { status: 200, data: '<html>', headers: { 'content-type': 'text/html' } };

  await expect(requestHealth(response)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('Retry-After is converted to milliseconds', async () => {
  const response = { status: 429, data: {}, headers: { 'retry-after': '90' } };

  await expect(requestHealth(response)).rejects.toMatchObject({ retryAfterMs: 90_000 });
});

test('a cancelled request is not reported as a lost connection', async () => {
  const onSettled = jest.fn();
  const client = createApiClient({ apiUrl: 'https://api.test', httpAdapter: jest.fn(), onSettled });

  await expect(getHealth({ client, signal: AbortSignal.abort() })).rejects.toThrow('canceled');

  expect(onSettled).not.toHaveBeenCalled();
});
