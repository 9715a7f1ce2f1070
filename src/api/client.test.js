import {
  buildErrorResponse,
  buildRawResponse,
  createFakeApi,
  NETWORK_FAILURE,
} from '../../test/fakeApi';
import { createApiClient } from './client';

const READ = { url: '/leads' };
const WRITE = { method: 'POST', url: '/leads', body: {} };
const PORTAL_PAGE = '<html>Accept the terms to continue</html>';

function createClient(response, getToken = () => 'token-1') {
  const api = createFakeApi({ 'GET /leads': response, 'POST /leads': response });
  const onUnauthorized = jest.fn();
  const { sendRequest } = createApiClient({
    httpAdapter: api.httpAdapter,
    getToken,
    onResult: jest.fn(),
    onUnauthorized,
  });
  return { api, sendRequest, onUnauthorized };
}

it('sends the token, client time and idempotency key with a write', async () => {
  const { api, sendRequest } = createClient({});

  await sendRequest(WRITE);

  expect(api.getRequests()[0].headers).toMatchObject({
    Authorization: 'Bearer token-1',
    'X-Client-Time': expect.stringMatching(/Z$/),
    'Idempotency-Key': expect.stringMatching(/^[0-9a-f-]{36}$/),
  });
});

it('sets a 15-second timeout', async () => {
  const { api, sendRequest } = createClient({});

  await sendRequest(READ);

  expect(api.getRequests()[0].timeout).toBe(15_000);
});

it.each([
  [401, 'unauthorized'],
  [403, 'rejected'],
  [422, 'rejected'],
  [429, 'unavailable'],
  [500, 'server'],
  [503, 'unavailable'],
])('classifies status %i from the API as %s', async (status, kind) => {
  const { sendRequest } = createClient(buildErrorResponse(status, { message: 'Try again.' }));

  const { error } = await sendRequest(WRITE);

  expect(error).toMatchObject({ kind, status, message: 'Try again.' });
});

it.each([
  [200, PORTAL_PAGE],
  [200, ''],
  [200, '{"captive": true}'],
  [204, ''],
  [401, PORTAL_PAGE],
  [403, '{"message": "Forbidden"}'],
  [500, PORTAL_PAGE],
])('classifies status %i with the non-API body %j as a network error', async (status, text) => {
  const { sendRequest } = createClient(buildRawResponse(status, text));

  const { error } = await sendRequest({ ...WRITE, expectedField: 'lead' });

  expect(error.kind).toBe('network');
});

it('says that a write without a response may not have been saved', async () => {
  const { sendRequest } = createClient(NETWORK_FAILURE);

  const { error } = await sendRequest(WRITE);

  expect(error.message).toContain('may not have been saved');
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const { sendRequest, onUnauthorized } = createClient(buildErrorResponse(401), getToken);

  await sendRequest(READ);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
