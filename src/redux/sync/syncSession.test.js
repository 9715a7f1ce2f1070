import { buildCapabilities, buildPage, buildSyncPage } from '../../../test/factories';
import { buildErrorResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  advanceTime,
  createDeferred,
  dispatchAndSettle,
  installFakeTimers,
  KNOCK_RESPONSE,
  RETRY_WINDOW_MS,
  saveKnock,
  signInDevice,
} from '../../../test/syncHarness';
import { baseApi, definePagedQuery, getPageItems } from '../../api/baseApi';
import { selectIsOnline } from '../connectionSlice';
import { selectAcknowledgedMutations, selectPendingMutationCount } from '../outboxSlice';
import { selectSessionStatus } from '../sessionSlice';
import { signOut } from '../sessionThunks';

installFakeTimers();

const { listItems, createItem } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listItems: build.infiniteQuery(definePagedQuery(() => ({ url: '/items' }))),
    createItem: build.mutation({ query: () => ({ method: 'POST', url: '/items' }) }),
  }),
}).endpoints;

const countPulls = (api) => api.getRequests('GET /sync').length;

async function signInWithSocket() {
  const capabilities = buildCapabilities({ realtimeUrl: 'wss://live.example.com' });
  const { api, device } = await signInDevice({
    'GET /sync': buildSyncPage({ capabilities }),
    'GET /items': buildPage([]),
  });
  const [socket] = device.network.sockets;
  socket.onopen();
  socket.onmessage();
  await advanceTime(1000);
  return { api, device, socket, initialPullCount: countPulls(api) };
}

it.each([
  ['the network returns', (device) => device.network.setConnected(true)],
  ['the app enters the foreground', (device) => device.appState.setForeground(true)],
])('sends queued writes without waiting for the backoff when %s', async (_name, emitEvent) => {
  const { api, device } = await signInDevice({ 'POST /knocks': NETWORK_FAILURE });
  await saveKnock(device);
  api.setRoute('POST /knocks', KNOCK_RESPONSE);

  emitEvent(device);
  await advanceTime();

  expect(device.select(selectPendingMutationCount)).toBe(0);
});

it('reports offline after a request fails without a response', async () => {
  const { device } = await signInDevice({ 'GET /sync': NETWORK_FAILURE });

  expect(device.select(selectIsOnline)).toBe(false);
});

it('pulls every minute while the socket is down', async () => {
  const { api } = await signInDevice();

  await advanceTime(120_000);

  expect(countPulls(api)).toBe(3);
});

it('pulls after an online mutation', async () => {
  const { api, device } = await signInDevice({ 'POST /items': {} });

  await dispatchAndSettle(device, createItem.initiate());

  expect(countPulls(api)).toBe(2);
});

it('appends the next page of a paged query', async () => {
  const { device } = await signInDevice({
    'GET /items': ({ params }) =>
      params.cursor === 'page-2' ? buildPage([{ id: 2 }]) : buildPage([{ id: 1 }], 'page-2'),
  });
  await dispatchAndSettle(device, listItems.initiate());

  const { data } = await dispatchAndSettle(
    device,
    listItems.initiate(undefined, { direction: 'forward' }),
  );

  expect(getPageItems(data)).toEqual([{ id: 1 }, { id: 2 }]);
});

it('does not refetch live queries while pulls fail', async () => {
  const { api, device } = await signInDevice({
    'GET /sync': NETWORK_FAILURE,
    'GET /items': buildPage([]),
  });
  await dispatchAndSettle(device, listItems.initiate());

  await advanceTime(RETRY_WINDOW_MS);

  expect(api.getRequests('GET /items')).toHaveLength(1);
});

it('keeps an acknowledged write applied until a query that was running has been refetched', async () => {
  const responses = [createDeferred(), createDeferred()];
  const listHandler = jest.fn(() => responses[listHandler.mock.calls.length - 1].promise);
  const { device } = await signInDevice({ 'GET /items': listHandler });
  device.dispatch(listItems.initiate());
  await saveKnock(device);

  const acknowledgedCounts = [];
  for (const response of responses) {
    response.resolve(buildPage([]));
    await advanceTime();
    acknowledgedCounts.push(device.select(selectAcknowledgedMutations).length);
  }

  expect(acknowledgedCounts).toEqual([1, 0]);
});

describe('with a realtime socket', () => {
  it('authenticates with the session token', async () => {
    const { socket } = await signInWithSocket();

    expect(socket.send).toHaveBeenCalledWith('{"token":"session-token"}');
  });

  it('does not poll', async () => {
    const { api, initialPullCount } = await signInWithSocket();

    await advanceTime(120_000);

    expect(countPulls(api)).toBe(initialPullCount);
  });

  it('refetches a subscribed live query at once on a message', async () => {
    const { api, device, socket } = await signInWithSocket();
    await dispatchAndSettle(device, listItems.initiate());

    socket.onmessage();
    await advanceTime();

    expect(api.getRequests('GET /items')).toHaveLength(2);
  });

  it('answers a burst of messages with two pulls within a second', async () => {
    const { api, socket, initialPullCount } = await signInWithSocket();

    for (let index = 0; index < 25; index += 1) {
      socket.onmessage();
      await advanceTime(20);
    }
    await advanceTime(500);

    expect(countPulls(api)).toBe(initialPullCount + 2);
  });

  it('reconnects after the socket closes', async () => {
    const { device, socket } = await signInWithSocket();

    socket.onclose({ code: 1006 });
    await advanceTime(RETRY_WINDOW_MS);

    expect(device.network.sockets).toHaveLength(2);
  });

  it('signs out when the session is revoked', async () => {
    const { api, device, socket } = await signInWithSocket();
    api.setRoute('GET /sync', buildErrorResponse(401));

    socket.onclose({ code: 4401 });
    await advanceTime();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });

  it.each([
    ['in the background', (device) => device.appState.setForeground(false)],
    ['after sign-out', (device) => device.dispatch(signOut())],
  ])('closes the socket and stops pulling %s', async (_name, emitEvent) => {
    const { api, device, socket, initialPullCount } = await signInWithSocket();

    emitEvent(device);
    await advanceTime(120_000);

    expect(socket.close).toHaveBeenCalled();
    expect(countPulls(api)).toBe(initialPullCount);
  });
});
