import { act, screen } from '@testing-library/react-native';
import { buildAppointment, buildLead, buildPage } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { getQueuedRequests } from '../../test/testStore';
import { StageChangeSheets } from '../components/StageChangeSheets';
import { Button } from '../components/ui/Button';
import { refetchLiveQueries } from '../redux/sync/liveQueries';
import { useStageChange } from './useStageChange';

const LEAD = buildLead();

function StageChangeHost({ route: { params } }) {
  const stageChange = useStageChange();
  return (
    <>
      <Button label="Move" onPress={() => stageChange.moveLead(params.lead, params.stage)} />
      <StageChangeSheets stageChange={stageChange} />
    </>
  );
}

async function renderHost(stage, { lead = LEAD, state, routes } = {}) {
  const result = await renderScreen(StageChangeHost, {
    params: { lead, stage },
    routes,
    state: { leads: [lead], ...state },
  });
  return {
    ...result,
    getQueuedBodies: () => getQueuedRequests(result.store).map(({ body }) => body),
    async pressButtons(...names) {
      for (const name of names)
        await result.user.press(await screen.findByRole('button', { name }));
    },
  };
}

it('restores the previous stage and lost reason on Undo', async () => {
  const lead = buildLead({ stage: 'lost', lostReason: 'Renting' });
  const { pressButtons, getQueuedBodies } = await renderHost('interested', { lead });

  await pressButtons('Move', 'Undo');

  expect(getQueuedBodies()).toMatchObject([
    { stage: 'interested' },
    { stage: 'lost', lostReason: 'Renting' },
  ]);
});

it('does not report a move that could not be stored', async () => {
  const { services, pressButtons } = await renderHost('interested');
  services.keyValueStorage.failWrites();

  await pressButtons('Move');

  expect(await screen.findByRole('status')).toHaveTextContent(/Couldn.t save/);
});

describe('a move to Lost', () => {
  it('queues nothing when the reason is cancelled', async () => {
    const { pressButtons, getQueuedBodies } = await renderHost('lost');

    await pressButtons('Move', 'Cancel');

    expect(getQueuedBodies()).toEqual([]);
  });

  it('requires a reason', async () => {
    const { pressButtons, getQueuedBodies } = await renderHost('lost');

    await pressButtons('Move', 'Mark lost');

    expect(await screen.findByText('Choose a reason or type your own.')).toBeOnTheScreen();
    expect(getQueuedBodies()).toEqual([]);
  });

  it('queues the chosen reason with its detail', async () => {
    const { user, pressButtons, getQueuedBodies } = await renderHost('lost');

    await pressButtons('Move', 'Roof or shade');
    await user.paste(screen.getByLabelText('Add detail (optional)'), 'two pines');
    await pressButtons('Mark lost');

    expect(getQueuedBodies()).toMatchObject([
      { stage: 'lost', lostReason: 'Roof or shade: two pines' },
    ]);
  });
});

describe('signing', () => {
  it.each(['signed', 'permitting', 'installed'])(
    'prompts for a missing value on %s',
    async (stage) => {
      const { user, pressButtons, getQueuedBodies } = await renderHost(stage);

      await pressButtons('Move');
      await user.paste(await screen.findByLabelText('Deal value'), '$30,000');
      await pressButtons('Save value');

      expect(getQueuedBodies()).toMatchObject([{ stage }, { dealValue: 30000 }]);
    },
  );

  it('keeps the move when the value prompt is dismissed', async () => {
    const { pressButtons, getQueuedBodies } = await renderHost('signed');

    await pressButtons('Move', 'Add later');

    expect(getQueuedBodies()).toMatchObject([{ stage: 'signed' }]);
  });

  it('does not prompt when the deal has a value', async () => {
    const { pressButtons } = await renderHost('signed', { lead: buildLead({ dealValue: 30000 }) });

    await pressButtons('Move');

    expect(await screen.findByRole('status')).toHaveTextContent('Moved to Signed');
  });
});

describe('a move to Appointment Set', () => {
  it.each([
    ['of another lead', { leadId: 'other-lead-id' }],
    ['cancelled', { status: 'cancelled' }],
    ['in the past', { start: '2020-01-01T17:00:00Z' }],
  ])('offers to book when the only appointment is %s', async (_description, overrides) => {
    const appointments = [buildAppointment({ leadId: LEAD.id, ...overrides })];
    const { pressButtons, getCurrentRoute } = await renderHost('appointment_set', {
      state: { appointments },
    });

    await pressButtons('Move', 'Book now');

    expect(getCurrentRoute()).toMatchObject({
      name: 'AppointmentForm',
      params: { leadId: LEAD.id },
    });
  });

  const appointments = [buildAppointment({ leadId: LEAD.id })];

  it.each([
    ['the phone', { state: { appointments } }],
    [
      'the server',
      { state: { leads: [] }, routes: { 'GET /appointments': buildPage(appointments) } },
    ],
  ])('does not prompt when %s has a future appointment', async (_source, options) => {
    const { pressButtons } = await renderHost('appointment_set', options);

    await pressButtons('Move');

    expect(await screen.findByRole('status')).toHaveTextContent('Moved to Appointment Set');
  });

  it('does not request the appointments of a teammate again after a pull', async () => {
    const { api, store, pressButtons } = await renderHost('appointment_set', {
      state: { leads: [] },
      routes: { 'GET /appointments': buildPage(appointments) },
    });
    await pressButtons('Move');
    await screen.findByRole('status');

    await act(() => store.dispatch(refetchLiveQueries()));

    expect(api.getRequests('GET /appointments')).toHaveLength(1);
  });
});
