import dayjs from 'dayjs';
import { INTERESTS } from '../../../src/constants/interests';
import { STAGES } from '../../../src/constants/stages';
import { selectUnreadNotifications } from '../../../src/redux/notificationSelectors';
import {
  selectAppointments,
  selectDoNotKnockAddresses,
  selectKnocks,
  selectLeads,
  selectTasks,
} from '../../../src/redux/selectors';
import * as writes from '../../../src/redux/writes';

// Addresses and phones come from small sets, and the street is spelled two ways, to cause merges.
function drawAddress({ random, houseCount }) {
  return `${1 + random.drawInteger(houseCount)} ${random.drawItem(['Elm St', 'elm street'])}`;
}

function drawPhone({ random, houseCount }) {
  return `+1480${5550000 + random.drawInteger(houseCount)}`;
}

function drawFutureTime({ random }) {
  return dayjs()
    .add(1 + random.drawInteger(300), 'hour')
    .toISOString();
}

/** A manager also writes to teammates' leads, which the team board shows. */
function drawLead({ random, devices, managerDevice }, device) {
  const ownerDevice = device === managerDevice ? random.drawItem(devices) : device;
  return random.drawItem(ownerDevice.select(selectLeads));
}

function createRecordDrawer(selectRecords) {
  return ({ random }, device) => random.drawItem(device.select(selectRecords));
}

/** Defines an operation that queues `buildWrite(recordId, simulation)` for a random record. */
function defineRecordWrite(weight, drawRecord, buildWrite) {
  async function run(simulation, device) {
    const record = drawRecord(simulation, device);
    if (record) await device.dispatch(buildWrite(record.id, simulation));
  }
  return { weight, run };
}

export async function saveKnock(simulation, device, overrides) {
  const { random, operationIndex, expectedKnocks } = simulation;
  const fields = {
    address: drawAddress(simulation),
    interest: random.drawItem(INTERESTS).value,
    phone: random.drawBoolean(0.2) ? drawPhone(simulation) : null,
    note: `Operation ${operationIndex}`,
    ...overrides,
  };
  const { knockId } = await device.dispatch(writes.createKnock(fields));
  expectedKnocks.set(knockId, { id: knockId, repId: device.account.member.id, note: fields.note });
}

async function saveRepeatKnock(simulation, device) {
  const lead = simulation.random.drawItem(device.select(selectLeads));
  if (lead) await saveKnock(simulation, device, { leadId: lead.id, address: lead.address });
}

async function undoKnock({ expectedKnocks }, device) {
  const knock = device.select(selectKnocks).find(({ interest }) => interest === 'not_home');
  if (!knock) return;
  await device.dispatch(writes.deleteKnock(knock.id));
  expectedKnocks.delete(knock.id);
}

function saveLead(simulation, device) {
  return device.dispatch(writes.createLead({ address: drawAddress(simulation) }));
}

function saveDoNotKnockAddress(simulation, device) {
  return device.dispatch(writes.createDoNotKnockAddress({ address: drawAddress(simulation) }));
}

export const WRITE_OPERATIONS = {
  createKnock: { weight: 60, run: saveKnock },
  createRepeatKnock: { weight: 8, run: saveRepeatKnock },
  deleteKnock: { weight: 4, run: undoKnock },
  createLead: { weight: 6, run: saveLead },
  updateLead: defineRecordWrite(14, drawLead, (id, simulation) =>
    writes.updateLead(
      id,
      simulation.random.drawItem([
        { name: `Homeowner ${simulation.operationIndex}` },
        { dealValue: simulation.operationIndex },
        { phone: drawPhone(simulation) },
      ]),
    ),
  ),
  updateLeadStage: defineRecordWrite(24, drawLead, (id, { random }) => {
    const stage = random.drawItem(STAGES);
    return writes.updateLeadStage(id, { stage, lostReason: stage === 'lost' ? 'Renter' : null });
  }),
  deleteLead: defineRecordWrite(5, drawLead, writes.deleteLead),
  createLeadNote: defineRecordWrite(4, drawLead, (id) => writes.createLeadNote(id, 'South roof')),
  createAppointment: defineRecordWrite(8, drawLead, (leadId, simulation) =>
    writes.createAppointment({ leadId, start: drawFutureTime(simulation) }),
  ),
  updateAppointment: defineRecordWrite(
    4,
    createRecordDrawer(selectAppointments),
    (id, { random }) =>
      writes.updateAppointment(id, { status: random.drawItem(['done', 'cancelled', 'no_show']) }),
  ),
  createTask: defineRecordWrite(8, drawLead, (leadId, simulation) =>
    writes.createTask({ leadId, title: 'Call back', dueAt: drawFutureTime(simulation) }),
  ),
  updateTask: defineRecordWrite(3, createRecordDrawer(selectTasks), (id) =>
    writes.updateTask(id, { completedAt: new Date().toISOString() }),
  ),
  deleteTask: defineRecordWrite(2, createRecordDrawer(selectTasks), writes.deleteTask),
  createDoNotKnockAddress: { weight: 2, run: saveDoNotKnockAddress },
  deleteDoNotKnockAddress: defineRecordWrite(
    1,
    createRecordDrawer(selectDoNotKnockAddresses),
    writes.deleteDoNotKnockAddress,
  ),
  markNotificationsRead: defineRecordWrite(2, createRecordDrawer(selectUnreadNotifications), (id) =>
    writes.markNotificationsRead([id]),
  ),
};
