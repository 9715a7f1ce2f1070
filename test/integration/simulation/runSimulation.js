import { createAccount } from '../../../e2e/support/api';
import { inviteRep } from '../../../e2e/support/team';
import { synchronizeRecords } from '../../../src/redux/sessionThunks';
import { isSignedIn, signIn, startDevice } from '../support/devices';
import { FAULTS } from '../support/faultyNetwork';
import { convergeDevices, listDifferences } from './convergence';
import { ENVIRONMENT_OPERATIONS } from './environmentOperations';
import { createRandom } from './random';
import { WRITE_OPERATIONS } from './writeOperations';

const FAULT_PROBABILITY = 0.2;
// After the other operations, the next one starts while requests are still in flight.
const SYNCHRONIZATION_PROBABILITY = 0.5;
const OPERATIONS_PER_HOUSE = 5;
// A sign-in rebuilds the cache, so one comparison at the end would hide an earlier divergence.
const OPERATIONS_PER_ROUND = 100;

const OPERATIONS = { ...WRITE_OPERATIONS, ...ENVIRONMENT_OPERATIONS };
const WEIGHTED_OPERATION_NAMES = Object.entries(OPERATIONS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);

/** Runs random operations on three devices, and compares them with the server after each round. */
export async function runSimulation({ seed, operationCount }) {
  const simulation = await createSimulation(seed, operationCount);
  while (simulation.operationIndex < operationCount) {
    const endIndex = Math.min(simulation.operationIndex + OPERATIONS_PER_ROUND, operationCount);
    await runRound(simulation, endIndex);
    await convergeDevices(simulation);
    for (const device of simulation.devices) {
      simulation.differences.push(...(await listDifferences(device)));
    }
  }
  return simulation;
}

async function runRound(simulation, endIndex) {
  const { random, devices, countEvent } = simulation;
  devices.forEach((device) => connectWithFaults(simulation, device));

  for (; simulation.operationIndex < endIndex; simulation.operationIndex += 1) {
    const device = random.drawItem(devices);
    const operationName = random.drawItem(WEIGHTED_OPERATION_NAMES);
    if (!isSignedIn(device)) await signIn(device);
    await OPERATIONS[operationName].run(simulation, device);
    countEvent(operationName);
    if (random.drawBoolean(SYNCHRONIZATION_PROBABILITY))
      await device.dispatch(synchronizeRecords());
  }
}

async function createSimulation(seed, operationCount) {
  const managerDevice = await startDevice(await createAccount());
  const startRepDevice = async () => startDevice(await inviteRep(managerDevice.account));
  const eventCounts = {};
  return {
    managerDevice,
    devices: [managerDevice, await startRepDevice(), await startRepDevice()],
    random: createRandom(seed),
    // Separate, because the number of requests depends on timing.
    faultRandom: createRandom(`${seed}/faults`),
    houseCount: Math.ceil(operationCount / OPERATIONS_PER_HOUSE),
    operationIndex: 0,
    expectedKnocks: new Map(),
    differences: [],
    eventCounts,
    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },
  };
}

function connectWithFaults({ faultRandom, countEvent }, device) {
  device.network.chooseFault = () => {
    countEvent('request');
    if (!faultRandom.drawBoolean(FAULT_PROBABILITY)) return null;
    countEvent('fault');
    return faultRandom.drawItem(Object.values(FAULTS));
  };
  device.network.setConnected(true);
}
