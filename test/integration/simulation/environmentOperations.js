import { createApiClient } from '../../../e2e/support/api';
import { selectFailedMutations } from '../../../src/redux/outboxSlice';
import { retryMutation } from '../../../src/redux/outboxThunks';
import { selectLeads } from '../../../src/redux/selectors';
import { selectToken } from '../../../src/redux/sessionSlice';
import { synchronizeRecords } from '../../../src/redux/sessionThunks';
import { FAULTS } from '../support/faultyNetwork';
import { saveKnock } from './writeOperations';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, 0, 30_000, -HOUR_MS, 5 * HOUR_MS, -72 * HOUR_MS];
const SERVER_ERROR_BURST_LENGTH = 6;

function changeConnectivity({ random }, device) {
  device.network.setConnected(random.drawBoolean(0.7));
}

function changeClockOffset({ random }, device) {
  device.network.clockOffsetMs = random.drawItem(CLOCK_OFFSETS_MS);
}

function revokeToken(_simulation, device) {
  // 401: the device has not yet noticed an earlier revocation.
  const validateStatus = (status) => [204, 401].includes(status);
  return createApiClient(device.select(selectToken)).post('/auth/logout', {}, { validateStatus });
}

async function damageCacheAndRestart({ random }, device) {
  device.keyValueStorage.entries.set(`cache:shard:${random.drawInteger(64)}`, '{"leads":[');
  await device.restartApp();
}

async function injectServerErrorBurst(simulation, device) {
  const { chooseFault } = device.network;
  device.network.chooseFault = () => FAULTS.serverError;
  await saveKnock(simulation, device);
  for (let index = 0; index < SERVER_ERROR_BURST_LENGTH; index += 1) {
    await device.dispatch(synchronizeRecords());
  }
  device.network.chooseFault = chooseFault;
}

export async function retryFailedWrite({ countEvent }, device) {
  const [mutation] = device.select(selectFailedMutations);
  if (!mutation) return;
  countEvent('retriedWrite');
  await device.dispatch(retryMutation(mutation));
}

function sendReassignment({ random, devices, managerDevice }, device, url) {
  const toMemberId = random.drawItem(devices.filter((other) => other !== device)).account.member.id;
  // 404: the lead is still queued on its device, or has been deleted.
  const validateStatus = (status) => [200, 404].includes(status);
  return managerDevice.account.api.post(url, { toMemberId }, { validateStatus });
}

async function reassignLead(simulation, device) {
  const lead = simulation.random.drawItem(device.select(selectLeads));
  if (lead) await sendReassignment(simulation, device, `/leads/${lead.id}/reassign`);
}

function reassignAllLeads(simulation, device) {
  return sendReassignment(simulation, device, `/members/${device.account.member.id}/reassign`);
}

export const ENVIRONMENT_OPERATIONS = {
  changeConnectivity: { weight: 14, run: changeConnectivity },
  changeClockOffset: { weight: 3, run: changeClockOffset },
  restartApp: { weight: 6, run: (_simulation, device) => device.restartApp() },
  damageCacheAndRestart: { weight: 1, run: damageCacheAndRestart },
  revokeToken: { weight: 2, run: revokeToken },
  injectServerErrorBurst: { weight: 4, run: injectServerErrorBurst },
  retryFailedWrite: { weight: 4, run: retryFailedWrite },
  reassignLead: { weight: 8, run: reassignLead },
  reassignAllLeads: { weight: 1, run: reassignAllLeads },
};
