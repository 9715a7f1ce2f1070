import { hasEqualJson } from '../../../src/lib/json';
import { selectAppliedMutations, selectFailedMutations } from '../../../src/redux/outboxSlice';
import * as selectors from '../../../src/redux/selectors';
import { synchronizeRecords } from '../../../src/redux/sessionThunks';
import { listItems } from '../support/accounts';
import { isSignedIn, signIn } from '../support/devices';
import { waitUntil } from '../support/waitUntil';
import { retryFailedWrite } from './environmentOperations';

const SELECTORS_BY_ROUTE = {
  '/leads': selectors.selectLeads,
  '/knocks': selectors.selectKnocks,
  '/appointments': selectors.selectAppointments,
  '/tasks': selectors.selectTasks,
  '/notifications': selectors.selectNotifications,
  '/do-not-knock': selectors.selectDoNotKnockAddresses,
};

/** Synchronizes every device without faults, then restarts it offline from what it stored. */
export async function convergeDevices(simulation) {
  for (const device of simulation.devices) await drainOutbox(simulation, device);
  for (const device of simulation.devices) {
    await device.dispatch(synchronizeRecords());
    device.network.setConnected(false);
    await device.restartApp();
    await waitUntil(() => device.select(selectors.selectAreRecordsLoaded));
  }
}

async function drainOutbox(simulation, device) {
  device.network.chooseFault = () => null;
  device.network.setConnected(true);
  await waitUntil(async () => {
    if (!isSignedIn(device)) await signIn(device);
    await retryFailedWrite(simulation, device);
    await device.dispatch(synchronizeRecords());
    const isEmpty = (selectMutations) => device.select(selectMutations).length === 0;
    return isSignedIn(device) && isEmpty(selectAppliedMutations) && isEmpty(selectFailedMutations);
  });
}

/** Compares a device with the list routes, which share no query with `GET /sync`. */
export async function listDifferences(device) {
  const differences = [];
  for (const [route, selectRecords] of Object.entries(SELECTORS_BY_ROUTE)) {
    const deviceRecords = indexById(device.select(selectRecords));
    const serverRecords = indexById(await listItems(device.account, route));
    for (const id of Object.keys({ ...deviceRecords, ...serverRecords })) {
      const [actual, expected] = [deviceRecords[id], serverRecords[id]];
      if (!hasEqualJson(actual, expected)) differences.push({ route, actual, expected });
    }
  }
  return differences;
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
