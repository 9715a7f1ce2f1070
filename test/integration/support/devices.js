import { API_URL } from '../../../e2e/support/environment';
import { selectAppliedMutations } from '../../../src/redux/outboxSlice';
import { selectSessionStatus } from '../../../src/redux/sessionSlice';
import { startSession } from '../../../src/redux/sessionThunks';
import { selectLastSyncedAt } from '../../../src/redux/syncStatusSelectors';
import { createDevice } from '../../device';
import { createSession } from './accounts';
import { createFaultyNetwork } from './faultyNetwork';
import { waitUntil } from './waitUntil';

const runningDevices = [];

export const isSignedIn = (device) => device.select(selectSessionStatus) === 'signedIn';

export async function signIn(device) {
  await device.dispatch(startSession(await createSession(device.account)));
}

export async function startDevice(account) {
  const device = Object.assign(createDevice(createFaultyNetwork(), API_URL), { account });
  runningDevices.push(device);
  await signIn(device);
  await waitUntil(() => device.select(selectLastSyncedAt));
  return device;
}

export function stopDevices() {
  runningDevices.splice(0).forEach((device) => device.stopApp());
}

/** Waits until the server has answered every queued write and a pull has followed. */
export function waitUntilSynchronized(device) {
  return waitUntil(() => device.select(selectAppliedMutations).length === 0);
}
