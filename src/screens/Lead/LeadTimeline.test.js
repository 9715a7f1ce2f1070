import { act, screen } from '@testing-library/react-native';
import { buildKnock, buildLead, buildPage } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import {
  createAppointment,
  createKnock,
  createTask,
  updateLead,
  updateLeadStage,
} from '../../redux/writes';
import { LeadTimeline } from './LeadTimeline';

const lead = buildLead();
const leadId = lead.id;

function buildEntry(type, payload) {
  return {
    id: `${type}-id`,
    leadId,
    type,
    at: lead.createdAt,
    byId: null,
    byName: null,
    ...payload,
  };
}

function renderTimeline(response, state) {
  return renderScreen(() => <LeadTimeline lead={lead} />, {
    routes: { 'GET /leads/:id/timeline': response },
    state: { leads: [lead], ...state },
  });
}

it('loads older entries on request', async () => {
  const { user } = await renderTimeline(({ params }) =>
    params.cursor
      ? buildPage([buildEntry('created', { source: 'manual' })])
      : buildPage([buildEntry('note', { body: 'Newest' })], 'cursor-2'),
  );

  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Added by hand')).toBeOnTheScreen();
});

it('shows the knocks stored on the phone while offline', async () => {
  await renderTimeline(NETWORK_FAILURE, {
    knocks: [buildKnock({ leadId, interest: 'maybe' }), buildKnock()],
  });

  expect(await screen.findByText(/loads when you’re back online/)).toBeOnTheScreen();
  expect(screen.getByText(/^Knock/)).toHaveTextContent('Knock · Maybe');
});

it('adds a note while offline', async () => {
  const { user } = await renderTimeline(NETWORK_FAILURE);

  await user.press(screen.getByRole('button', { name: 'Add note' }));
  await user.paste(screen.getByLabelText('Note'), 'Back after 6');
  await user.press(screen.getByRole('button', { name: 'Save note' }));

  expect(await screen.findByText('Back after 6')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it.each([
  [/Moved to Signed/, updateLeadStage(leadId, { stage: 'signed' })],
  [/Deal value: \$500/, updateLead(leadId, { dealValue: 500 })],
  [/Booked for/, createAppointment({ leadId, start: lead.createdAt })],
  [/Task added/, createTask({ leadId, title: 'Call back', dueAt: lead.createdAt })],
  [/Knock · Maybe/, createKnock({ leadId, address: lead.address, interest: 'maybe' })],
])('shows a queued write once, as %s', async (expectedText, write) => {
  const { store } = await renderTimeline(NETWORK_FAILURE);

  await act(() => store.dispatch(write));

  expect(await screen.findAllByText(expectedText)).toHaveLength(1);
});

it('applies only the merged details that still differ', async () => {
  const details = { name: 'P. Nair', phone: lead.phone, email: 'priya@example.com' };
  const { store, user } = await renderTimeline(
    buildPage([buildEntry('merge', { details, differingFields: ['name', 'phone'] })]),
  );

  await user.press(await screen.findByRole('button', { name: 'Use these details' }));

  expect(getQueuedRequests(store)[0].body).toEqual({
    name: 'P. Nair',
    updatedAt: expect.any(String),
  });
});

it('marks a superseded change', async () => {
  await renderTimeline(
    buildPage([buildEntry('edit', { changes: { name: 'Old' }, superseded: true })]),
  );

  expect(await screen.findByText('A newer change was kept')).toBeOnTheScreen();
});

it.each([
  [
    'CallDetail',
    { callId: 'call-id' },
    buildEntry('call', { callId: 'call-id', outcome: 'qualified_booked' }),
  ],
  ['Conversation', { leadId }, buildEntry('message', { channel: 'sms', direction: 'in' })],
])('opens %s from its entry', async (name, params, entry) => {
  const { user, getCurrentRoute } = await renderTimeline(buildPage([entry]));

  await user.press(await screen.findByRole('button', { name: /^(Call|Text)/ }));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});
