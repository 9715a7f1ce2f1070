import { buildErrorResponse, buildRawResponse, NETWORK_FAILURE } from '../../../test/fakeApi';
import {
  advanceTime,
  createDeferred,
  dispatchAndSettle,
  installFakeTimers,
  KNOCK_RESPONSE,
  restartAndSettle,
  RETRY_WINDOW_MS,
  saveKnock,
  signInDevice,
} from '../../../test/syncHarness';
import { selectPendingMutationCount, selectUnsavedMutations } from '../outboxSlice';
import { retryMutation } from '../outboxThunks';
import { selectKnocks, selectLeads } from '../selectors';
import { createKnock, createLeadNote } from '../writes';

installFakeTimers();

const listSentAddresses = (api) => api.getRequests('POST /knocks').map(({ body }) => body.address);

it('rejects a write that cannot be stored, and neither shows nor sends it', async () => {
  const { api, device } = await signInDevice();
  device.keyValueStorage.failWrites();

  const save = device.dispatch(createKnock({ address: '12 Elm St', interest: 'maybe' }));

  await expect(save).rejects.toThrow('Couldn’t save on this phone');
  expect(device.select(selectKnocks)).toEqual([]);
  expect(listSentAddresses(api)).toEqual([]);
});

it('does not send, after a restart, a write that was reported as not saved', async () => {
  const { api, device } = await signInDevice();
  device.keyValueStorage.setItem = async (key, value) => {
    device.keyValueStorage.entries.set(key, value);
    throw new Error('Failed to write manifest file.');
  };
  const save = device.dispatch(createKnock({ address: '12 Elm St', interest: 'maybe' }));
  await expect(save).rejects.toThrow();

  await restartAndSettle(device);

  expect(listSentAddresses(api)).toEqual([]);
});

it('sends the next write only after the previous response', async () => {
  const response = createDeferred();
  const { api, device } = await signInDevice({ 'POST /knocks': () => response.promise });
  await saveKnock(device, { address: '1 Elm St' });
  await saveKnock(device, { address: '3 Elm St' });
  expect(listSentAddresses(api)).toEqual(['1 Elm St']);

  response.resolve(KNOCK_RESPONSE);
  await advanceTime();

  expect(listSentAddresses(api)).toEqual(['1 Elm St', '3 Elm St']);
});

it('keeps the order of writes across restarts', async () => {
  const addresses = Array.from({ length: 12 }, (_, index) => `${index + 1} Elm St`);
  const { api, device } = await signInDevice({ 'POST /knocks': NETWORK_FAILURE });
  for (const address of addresses) {
    await saveKnock(device, { address });
    await restartAndSettle(device);
  }

  api.setRoute('POST /knocks', KNOCK_RESPONSE);
  await advanceTime(RETRY_WINDOW_MS);

  expect(listSentAddresses(api).slice(-addresses.length)).toEqual(addresses);
});

it.each([
  ['a network error', NETWORK_FAILURE],
  ['a captive portal page', buildRawResponse(200, '<html></html>')],
  ['a 429', buildErrorResponse(429)],
  ['a 502', buildRawResponse(502, 'Bad Gateway')],
  ['a 503', buildErrorResponse(503)],
])('retries after %s without limit, under one idempotency key', async (_name, response) => {
  const { api, device } = await signInDevice({ 'POST /knocks': response });
  await saveKnock(device);

  await advanceTime(10 * RETRY_WINDOW_MS);

  const keys = api.getRequests('POST /knocks').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys.length).toBeGreaterThan(10);
  expect(new Set(keys).size).toBe(1);
  expect(device.select(selectPendingMutationCount)).toBe(1);
});

it('waits for Retry-After, even when another write is queued', async () => {
  const response = buildErrorResponse(429, {}, { 'retry-after': '20' });
  const { api, device } = await signInDevice({ 'POST /knocks': response });
  await saveKnock(device);

  await saveKnock(device);
  await advanceTime(19_000);

  expect(api.getRequests('POST /knocks')).toHaveLength(1);
});

describe.each([403, 404, 422])('after a %i response', (status) => {
  const routes = { 'POST /knocks': buildErrorResponse(status, { message: 'Check the address.' }) };

  it('rolls the write back', async () => {
    const { device } = await signInDevice(routes);

    await saveKnock(device);

    expect(device.select(selectLeads)).toEqual([]);
  });

  it('keeps the message and the typed values across a restart', async () => {
    const { device } = await signInDevice(routes);
    await saveKnock(device, { note: 'South roof' });

    await restartAndSettle(device);

    expect(device.select(selectUnsavedMutations)).toMatchObject([
      { errorMessage: 'Check the address.', request: { body: { note: 'South roof' } } },
    ]);
  });
});

describe('after five 500 responses', () => {
  async function createFailedKnockWithNote() {
    const { api, device } = await signInDevice({
      'POST /knocks': ({ body }) =>
        body.address === '1 Elm St' ? buildErrorResponse(500) : KNOCK_RESPONSE,
      'POST /leads/:id/notes': ({ body }) => body,
    });
    const { leadId } = await saveKnock(device, { address: '1 Elm St' });
    await dispatchAndSettle(device, createLeadNote(leadId, 'Call after 5'));
    await saveKnock(device, { address: '3 Elm St' });
    await advanceTime(RETRY_WINDOW_MS);
    return { api, device, leadId };
  }

  it('sends later unrelated writes', async () => {
    const { api } = await createFailedKnockWithNote();

    expect(listSentAddresses(api)).toEqual([...Array(5).fill('1 Elm St'), '3 Elm St']);
  });

  it('marks the write and its dependents as failed', async () => {
    const { device } = await createFailedKnockWithNote();

    expect(device.select(selectUnsavedMutations)).toMatchObject([
      { type: 'createKnock', status: 'failed' },
      { type: 'createLeadNote', status: 'failed' },
    ]);
  });

  it('does not send a dependent write that is queued later', async () => {
    const { api, device, leadId } = await createFailedKnockWithNote();

    await dispatchAndSettle(device, createLeadNote(leadId, 'Has a pool'));

    expect(api.getRequests('POST /leads/:id/notes')).toEqual([]);
  });

  it.each([
    ['the write', 0],
    ['its dependent', 1],
  ])('sends both again when %s is retried', async (_name, index) => {
    const { api, device } = await createFailedKnockWithNote();
    api.setRoute('POST /knocks', KNOCK_RESPONSE);

    await dispatchAndSettle(device, retryMutation(device.select(selectUnsavedMutations)[index]));

    expect(api.getRequests('POST /leads/:id/notes')).toHaveLength(1);
    expect(device.store.getState().outbox).toEqual([]);
  });
});
