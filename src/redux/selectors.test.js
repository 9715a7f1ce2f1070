import { buildAppointment, buildLead, buildSyncPage, buildTask } from '../../test/factories';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createFakeNetwork } from '../../test/fakes/network';
import { createTestStore } from '../../test/testStore';
import { syncPageReceived } from './recordsSlice';
import {
  selectAppointments,
  selectKnocks,
  selectLeadById,
  selectLeads,
  selectLeadsInStage,
  selectTasks,
} from './selectors';
import {
  createAppointment,
  createKnock,
  createTask,
  deleteKnock,
  deleteLead,
  updateLead,
  updateLeadStage,
} from './writes';

const START = '2030-05-01T17:00:00.000Z';

function createStoreWith(records) {
  const services = { keyValueStorage: createFakeKeyValueStorage(), network: createFakeNetwork() };
  return createTestStore(services, records);
}

const receivePage = (overrides) => syncPageReceived(buildSyncPage(overrides));

it.each([
  ['not_home', 0],
  ['not_interested', 1],
  ['maybe', 1],
  ['interested', 1],
])('shows a queued %s knock with %i leads in Knocked', async (interest, leadCount) => {
  const { dispatch, getState } = createStoreWith();

  await dispatch(createKnock({ address: '12 Elm St', interest }));

  expect(selectKnocks(getState())).toMatchObject([{ interest, isPending: true }]);
  expect(selectLeadsInStage(getState(), 'knocked')).toHaveLength(leadCount);
});

it('hides a queued knock that is undone', async () => {
  const { dispatch, getState } = createStoreWith();
  const { knockId } = await dispatch(createKnock({ address: '12 Elm St', interest: 'not_home' }));

  await dispatch(deleteKnock(knockId));

  expect(selectKnocks(getState())).toEqual([]);
});

it.each([
  ['maybe', 'knocked'],
  ['not_interested', 'lost'],
])('shows a lost lead after a %s knock in %s', async (interest, expectedStage) => {
  const lead = buildLead({ stage: 'lost' });
  const { dispatch, getState } = createStoreWith({ leads: [lead] });

  await dispatch(createKnock({ address: lead.address, interest, leadId: lead.id }));

  expect(selectLeads(getState())).toMatchObject([{ stage: expectedStage }]);
});

it.each([
  ['interested', 'appointment_set'],
  ['proposal_sent', 'proposal_sent'],
])('shows a lead in %s after a booking in %s', async (stage, expectedStage) => {
  const lead = buildLead({ stage });
  const { dispatch, getState } = createStoreWith({ leads: [lead] });

  await dispatch(createAppointment({ leadId: lead.id, start: START }));

  expect(selectLeadById(getState(), lead.id).stage).toBe(expectedStage);
});

it('applies a queued edit on top of a pulled change to another field', async () => {
  const lead = buildLead();
  const { dispatch, getState } = createStoreWith({ leads: [lead] });
  await dispatch(updateLead(lead.id, { name: 'Priya Shah' }));

  dispatch(receivePage({ leads: [{ ...lead, stage: 'signed' }] }));

  expect(selectLeads(getState())).toMatchObject([{ name: 'Priya Shah', stage: 'signed' }]);
});

it('does not restore a deleted lead from a queued edit', async () => {
  const lead = buildLead();
  const { dispatch, getState } = createStoreWith({ leads: [lead] });
  await dispatch(updateLead(lead.id, { name: 'Priya Shah' }));

  dispatch(receivePage({ tombstones: [{ type: 'lead', id: lead.id }] }));

  expect(selectLeads(getState())).toEqual([]);
});

it('hides the appointments and tasks of a lead whose deletion is queued', async () => {
  const lead = buildLead();
  const { dispatch, getState } = createStoreWith({
    leads: [lead],
    appointments: [buildAppointment({ leadId: lead.id })],
    tasks: [buildTask({ leadId: lead.id })],
  });

  await dispatch(deleteLead(lead.id));

  expect(selectAppointments(getState())).toEqual([]);
  expect(selectTasks(getState())).toEqual([]);
});

it('sorts queued records among the confirmed ones', async () => {
  const buildFields = (day) => ({ title: `Day ${day}`, dueAt: `2030-05-0${day}T17:00:00Z` });
  const { dispatch, getState } = createStoreWith({ tasks: [4, 2].map(buildFields).map(buildTask) });

  for (const day of [5, 1, 3]) await dispatch(createTask(buildFields(day)));

  const titles = selectTasks(getState()).map((task) => task.title);
  expect(titles).toEqual(['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Day 5']);
});

it('keeps the reference of a column that a move does not affect', async () => {
  const [firstLead, secondLead] = [buildLead(), buildLead()];
  const { dispatch, getState } = createStoreWith({ leads: [firstLead, secondLead] });
  await dispatch(updateLeadStage(firstLead.id, { stage: 'signed' }));
  const signedLeads = selectLeadsInStage(getState(), 'signed');

  await dispatch(updateLeadStage(secondLead.id, { stage: 'interested' }));

  expect(selectLeadsInStage(getState(), 'signed')).toBe(signedLeads);
});

describe('after a queued lead merges into an existing one', () => {
  async function createMergedLead() {
    const survivor = buildLead();
    const store = createStoreWith({ leads: [survivor] });
    const knock = { address: survivor.address, interest: 'maybe' };
    const { leadId: aliasId } = await store.dispatch(createKnock(knock));
    await store.dispatch(createAppointment({ leadId: aliasId, start: START }));
    store.dispatch(receivePage({ leadAliases: [{ id: aliasId, leadId: survivor.id }] }));
    return { state: store.getState(), survivorId: survivor.id, aliasId };
  }

  it('finds the surviving lead by the alias', async () => {
    const { state, survivorId, aliasId } = await createMergedLead();

    expect(selectLeadById(state, aliasId).id).toBe(survivorId);
  });

  it('applies the queued writes to the surviving lead', async () => {
    const { state, survivorId } = await createMergedLead();

    expect(selectLeads(state)).toMatchObject([{ id: survivorId, stage: 'appointment_set' }]);
    expect(selectAppointments(state)).toMatchObject([{ leadId: survivorId }]);
  });
});

it.each([
  [['interested'], [0, 1, 0]],
  [
    ['interested', 'signed'],
    [0, 0, 1],
  ],
  [
    ['interested', 'knocked'],
    [1, 0, 0],
  ],
])(
  'lists a lead only in its last stage after queued moves to %j',
  async (stages, expectedCounts) => {
    const lead = buildLead({ stage: 'knocked' });
    const { dispatch, getState } = createStoreWith({ leads: [lead] });

    for (const stage of stages) await dispatch(updateLeadStage(lead.id, { stage }));

    const countLeads = (stage) => selectLeadsInStage(getState(), stage).length;
    expect(['knocked', 'interested', 'signed'].map(countLeads)).toEqual(expectedCounts);
  },
);
