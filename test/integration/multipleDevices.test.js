import dayjs from 'dayjs';
import { createAccount } from '../../e2e/support/api';
import { inviteRep } from '../../e2e/support/team';
import { selectIsRealtimeConnected } from '../../src/redux/connectionSlice';
import { selectUnsavedMutations } from '../../src/redux/outboxSlice';
import {
  selectAppointments,
  selectKnocks,
  selectLeadById,
  selectLeads,
} from '../../src/redux/selectors';
import { signOut } from '../../src/redux/sessionThunks';
import {
  createAppointment,
  createKnock,
  deleteLead,
  updateLead,
  updateLeadStage,
} from '../../src/redux/writes';
import { listItems } from './support/accounts';
import { startDevice, stopDevices, waitUntilSynchronized } from './support/devices';
import { createServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const KNOCK = { address: '12 Elm St', interest: 'interested' };
const HOUR_MS = 3_600_000;
// Well under the polling interval, so that only the socket can have caused the pull.
const LIVE_UPDATE_TIMEOUT_MS = 20_000;

const server = createServer();
let managerDevice;
let repDevice;

beforeAll(server.start);
afterAll(server.stop);
beforeEach(async () => {
  managerDevice = await startDevice(await createAccount());
  repDevice = await startDevice(await inviteRep(managerDevice.account));
});
afterEach(stopDevices);

async function sendWrite(device, write) {
  const result = await device.dispatch(write);
  await waitUntilSynchronized(device);
  return result;
}

async function reconnectDevice(device) {
  device.network.setConnected(true);
  await waitUntilSynchronized(device);
}

it("delivers a manager's move to the rep through the socket", async () => {
  const { leadId } = await sendWrite(repDevice, createKnock(KNOCK));
  await waitUntil(() => repDevice.select(selectIsRealtimeConnected));
  const getStage = () => repDevice.select(selectLeadById, leadId).stage;

  await sendWrite(managerDevice, updateLeadStage(leadId, { stage: 'signed' }));
  await waitUntil(() => getStage() !== 'knocked', LIVE_UPDATE_TIMEOUT_MS);

  expect(getStage()).toBe('signed');
});

it('keeps both an offline phone edit and a later move', async () => {
  const { leadId } = await sendWrite(repDevice, createKnock(KNOCK));
  repDevice.network.setConnected(false);
  await repDevice.dispatch(updateLead(leadId, { phone: '+14805550142' }));
  await sendWrite(managerDevice, updateLeadStage(leadId, { stage: 'signed' }));

  await reconnectDevice(repDevice);

  expect(repDevice.select(selectLeads)).toMatchObject([{ phone: '+14805550142', stage: 'signed' }]);
});

it.each([-HOUR_MS, 0, HOUR_MS])(
  'keeps the last of several queued moves with a clock offset of %i ms',
  async (clockOffsetMs) => {
    repDevice.network.clockOffsetMs = clockOffsetMs;
    repDevice.network.setConnected(false);
    const { leadId } = await repDevice.dispatch(createKnock(KNOCK));
    for (const stage of ['signed', 'permitting', 'installed', 'interested']) {
      await repDevice.dispatch(updateLeadStage(leadId, { stage }));
    }

    await reconnectDevice(repDevice);

    expect(repDevice.select(selectLeadById, leadId).stage).toBe('interested');
  },
);

it('rejects a queued edit of a lead that was deleted meanwhile', async () => {
  const { leadId } = await sendWrite(repDevice, createKnock(KNOCK));
  repDevice.network.setConnected(false);
  await repDevice.dispatch(updateLead(leadId, { name: 'Priya Nair' }));
  await sendWrite(managerDevice, deleteLead(leadId));

  await reconnectDevice(repDevice);

  expect(repDevice.select(selectLeads)).toEqual([]);
  expect(repDevice.select(selectUnsavedMutations)).toMatchObject([{ status: 'rejected' }]);
});

it('keeps a lead when its duplicate is deleted before they merge', async () => {
  const { leadId: survivorId } = await sendWrite(repDevice, createKnock(KNOCK));
  repDevice.network.setConnected(false);
  const { leadId: duplicateId } = await repDevice.dispatch(createKnock(KNOCK));
  await repDevice.dispatch(deleteLead(duplicateId));

  await reconnectDevice(repDevice);

  expect(repDevice.select(selectLeads)).toMatchObject([{ id: survivorId }]);
});

it("gives the owner an appointment queued for a knock that merges into the owner's lead", async () => {
  const { leadId: survivorId } = await sendWrite(managerDevice, createKnock(KNOCK));
  repDevice.network.setConnected(false);
  const { leadId } = await repDevice.dispatch(createKnock(KNOCK));
  await repDevice.dispatch(
    createAppointment({ leadId, start: dayjs().add(1, 'day').toISOString() }),
  );

  await reconnectDevice(repDevice);

  expect(await listItems(managerDevice.account, '/appointments')).toMatchObject([
    { leadId: survivorId },
  ]);
  expect(repDevice.select(selectAppointments)).toEqual([]);
  expect(repDevice.select(selectKnocks)).toHaveLength(1);
});

it('clears the push token when the network returns after an offline sign-out', async () => {
  const { api } = repDevice.account;
  const getPushToken = async () => (await api.get('/me')).member.pushToken;
  await api.patch('/me', { pushToken: 'device-token' });
  repDevice.network.setConnected(false);
  await repDevice.dispatch(signOut());
  await repDevice.restartApp();

  repDevice.network.setConnected(true);
  await waitUntil(async () => (await getPushToken()) !== 'device-token');

  expect(await getPushToken()).toBeNull();
});
