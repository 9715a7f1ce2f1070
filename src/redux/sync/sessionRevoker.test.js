import { buildSession } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  advanceTime,
  dispatchAndSettle,
  installFakeTimers,
  restartAndSettle,
  RETRY_WINDOW_MS,
  signInDevice,
} from '../../../test/syncHarness';
import { selectSessionStatus } from '../sessionSlice';
import { signOut, startSession } from '../sessionThunks';

const LOGOUT_ROUTE = 'POST /auth/logout';
const AUTHORIZATION = 'Bearer session-token';

installFakeTimers();

async function signOutDevice(logoutResponse) {
  const { api, device } = await signInDevice({ [LOGOUT_ROUTE]: () => logoutResponse });
  await dispatchAndSettle(device, signOut());
  return { api, device };
}

function signInAgain(device) {
  return dispatchAndSettle(device, startSession(buildSession({ token: 'renewed' })));
}

function listAuthorizations(api) {
  return api.getRequests(LOGOUT_ROUTE).map(({ headers }) => headers.Authorization);
}

it.each([
  ['succeeds', undefined],
  ['returns 401', buildErrorResponse(401)],
])('erases the token when the revocation %s', async (_name, logoutResponse) => {
  const { api, device } = await signOutDevice(logoutResponse);

  await advanceTime(RETRY_WINDOW_MS);

  expect(listAuthorizations(api)).toEqual([AUTHORIZATION]);
  expect([...device.tokenStorage.entries.values()].join()).not.toContain('session-token');
});

it.each([
  ['the network returns', (device) => device.network.setConnected(true)],
  ['the backoff ends', () => advanceTime(RETRY_WINDOW_MS)],
  ['the app restarts', restartAndSettle],
  ['a member signs in', signInAgain],
])('completes an offline sign-out when %s', async (_name, triggerRetry) => {
  const { api, device } = await signOutDevice(NETWORK_FAILURE);
  api.setRoute(LOGOUT_ROUTE, () => undefined);

  await triggerRetry(device);
  await advanceTime();

  expect(listAuthorizations(api)).toEqual([AUTHORIZATION, AUTHORIZATION]);
});

it('keeps the new session when the previous token is already invalid', async () => {
  const { api, device } = await signOutDevice(NETWORK_FAILURE);
  api.setRoute(LOGOUT_ROUTE, buildErrorResponse(401));

  await signInAgain(device);

  expect(device.select(selectSessionStatus)).toBe('signedIn');
});
