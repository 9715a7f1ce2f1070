import { selectUnsavedMutations } from '../../src/redux/outboxSlice';
import { runSimulation } from './simulation/runSimulation';
import { listItems } from './support/accounts';
import { stopDevices } from './support/devices';
import { createServer } from './support/server';

const seed = process.env.SIMULATION_SEED ?? '1';
const operationCount = Number(process.env.SIMULATION_OPERATION_COUNT ?? 400);
const TIMEOUT_PER_OPERATION_MS = 1000;

const server = createServer();
let simulation;

const sortById = (records) =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

beforeAll(async () => {
  await server.start();
  simulation = await runSimulation({ seed, operationCount });
  const { devices, eventCounts, expectedKnocks } = simulation;

  const rejectedWriteCount = devices.flatMap((device) =>
    device.select(selectUnsavedMutations),
  ).length;
  console.info({
    seed,
    operationCount,
    knockCount: expectedKnocks.size,
    rejectedWriteCount,
    eventCounts,
  });
}, operationCount * TIMEOUT_PER_OPERATION_MS);

afterAll(async () => {
  stopDevices();
  await server.stop();
});

it('stores every saved knock exactly once, for the member who saved it', async () => {
  const knocks = await listItems(simulation.managerDevice.account, '/knocks', { scope: 'team' });

  const storedKnocks = knocks.map(({ id, repId, note }) => ({ id, repId, note }));
  expect(sortById(storedKnocks)).toEqual(sortById(simulation.expectedKnocks.values()));
});

it('stores at most one lead per house', async () => {
  const leads = await listItems(simulation.managerDevice.account, '/leads', { scope: 'team' });

  const houseNumbers = leads.map(({ address }) => parseInt(address, 10));
  expect(new Set(houseNumbers).size).toBe(leads.length);
});

it('gets no 500 response from the server itself', () => {
  expect(simulation.devices.flatMap((device) => device.network.serverErrors)).toEqual([]);
});

it('leaves every device equal to the server after every round', () => {
  expect(simulation.differences).toEqual([]);
});
