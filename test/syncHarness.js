import { startSession } from '../src/redux/sessionThunks';
import { createKnock } from '../src/redux/writes';
import { createDevice } from './device';
import { buildSession } from './factories';
import { createFakeApi } from './fakeApi';
import { createFakeNetwork } from './fakes/network';

export const KNOCK_RESPONSE = { knock: {}, lead: null };

/** Longer than the longest backoff. */
export const RETRY_WINDOW_MS = 40_000;

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

/** The default lets the pending requests and storage operations finish, but no retry start. */
export function advanceTime(durationMs = 50) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A signed-in device that synchronizes with a fake API. Requires fake timers. */
export async function signInDevice(routes) {
  const api = createFakeApi({ 'POST /knocks': KNOCK_RESPONSE, ...routes });
  const device = createDevice(createFakeNetwork(api));
  await device.dispatch(startSession(buildSession()));
  await advanceTime();
  return { api, device };
}

export async function dispatchAndSettle(device, action) {
  const result = device.dispatch(action);
  await advanceTime();
  return result;
}

export function saveKnock(device, overrides) {
  const fields = { address: '12 Elm St', interest: 'interested', ...overrides };
  return dispatchAndSettle(device, createKnock(fields));
}

export async function restartAndSettle(device) {
  await device.restartApp();
  await advanceTime();
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
