/** Runs axios's XHR adapter on React Native's own XMLHttpRequest and FormData. */
import '../../../../tests/support/setUpNativeNetworking';

import { getAdapter } from 'axios';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';

import { createApiClient } from '@/services/api/client';
import { downloadPhoto, uploadPhoto } from '@/services/api/media';

const REQUEST_ID = 1;
const PHOTO_PART = { uri: 'file:///photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

function createClient() {
  const httpAdapter = getAdapter('xhr');
  return createApiClient({ apiUrl: 'https://api.example', httpAdapter, onSettled: () => {} });
}

/** Answers as the native module does. Returns the list that collects the requests. */
function answerRequests(responseData) {
  const requests = [];
  const listeners = {};
  RCTNetworking.addListener.mockImplementation((eventName, listener) => {
    listeners[eventName] = listener;
    return { remove() {} };
  });
  RCTNetworking.sendRequest.mockImplementation(
    (_method, _name, url, headers, body, responseType, _isIncremental, _timeout, onStart) => {
      requests.push({ headers, body, responseType });
      onStart(REQUEST_ID);
      listeners.didReceiveNetworkResponse([REQUEST_ID, 200, {}, url]);
      listeners.didReceiveNetworkData([REQUEST_ID, responseData]);
      listeners.didCompleteNetworkResponse([REQUEST_ID, null, false]);
    },
  );
  return requests;
}

test('an upload leaves the Content-Type and its boundary to the native module', async () => {
  const requests = answerRequests('{"key":"photo-key"}');
  await uploadPhoto(createClient(), PHOTO_PART, 'entry');
  expect(requests[0].headers).not.toHaveProperty('content-type');
});

test('an upload sends the file by its URI, with the type that Android requires', async () => {
  const requests = answerRequests('{"key":"photo-key"}');
  await uploadPhoto(createClient(), PHOTO_PART, 'entry');
  expect(requests[0].body.getParts()).toMatchObject([
    { fieldName: 'file', uri: PHOTO_PART.uri, headers: { 'content-type': 'image/jpeg' } },
    { fieldName: 'purpose', string: 'entry' },
  ]);
});

test('a download decodes the base64 of the native module into bytes', async () => {
  answerRequests('/9j/');
  expect([...(await downloadPhoto(createClient(), 'photo-key'))]).toEqual([0xff, 0xd8, 0xff]);
});
