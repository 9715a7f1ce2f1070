import { screen } from '@testing-library/react-native';
import { buildLead, buildPage } from '../../test/factories';
import { NETWORK_FAILURE } from '../../test/fakeApi';
import { buildEnrollment, buildSequence } from '../../test/messagingFactories';
import { renderScreen } from '../../test/renderScreen';
import { LeadSequenceCard } from './LeadSequenceCard';

const sequence = buildSequence();

function renderCard({ enrollments = [], lead = buildLead(), routes }) {
  return renderScreen(() => <LeadSequenceCard lead={lead} />, {
    routes: {
      'GET /enrollments': buildPage(enrollments),
      'GET /sequences': buildPage([sequence]),
      'POST /enrollments': buildEnrollment(),
      'POST /enrollments/:id/stop': buildEnrollment({ status: 'stopped' }),
      ...routes,
    },
  });
}

describe('LeadSequenceCard', () => {
  it.each([
    [{}, 'Step 2 of 4 · email tomorrow, 8:00 AM'],
    [{ nextRunAt: '2020-01-01T00:00:00Z' }, 'Step 2 of 4 · email going out shortly'],
    [{ paused: true }, 'Step 2 of 4 · paused'],
    [{ status: 'stopped', stopReason: 'replied' }, 'After the knock · They replied'],
    [{ status: 'completed' }, 'After the knock · Finished'],
  ])('describes an enrollment with %o', async (overrides, expectedText) => {
    await renderCard({ enrollments: [buildEnrollment(overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('enrolls the lead in the chosen sequence', async () => {
    const lead = buildLead();
    const { api, user } = await renderCard({ lead });

    await user.press(await screen.findByRole('button', { name: /Start a sequence/ }));
    await user.press(await screen.findByRole('button', { name: /Welcome/ }));

    await screen.findByText('Sequence started');
    const [{ body }] = api.getRequests('POST /enrollments');
    expect(body).toMatchObject({ leadId: lead.id, sequenceId: sequence.id });
  });

  it('warns of steps that cannot reach the lead', async () => {
    const { user } = await renderCard({ lead: buildLead({ smsConsent: false }) });

    await user.press(await screen.findByRole('button', { name: /Start a sequence/ }));

    expect(await screen.findByText(/1 can’t reach this lead/)).toBeOnTheScreen();
  });

  it('asks before replacing the active enrollment', async () => {
    const { api, user } = await renderCard({ enrollments: [buildEnrollment()] });

    await user.press(await screen.findByRole('button', { name: /After the knock/ }));
    await user.press(await screen.findByRole('button', { name: /Welcome/ }));

    expect(await screen.findByText('Switch to “Welcome”?')).toBeOnTheScreen();
    expect(api.getRequests('POST /enrollments')).toEqual([]);
  });

  it('stops the enrollment after confirmation', async () => {
    const { api, user } = await renderCard({ enrollments: [buildEnrollment()] });

    await user.press(await screen.findByRole('button', { name: 'Stop' }));
    await user.press(await screen.findByRole('button', { name: 'Stop sequence' }));

    await screen.findByText('Sequence stopped');
    expect(api.getRequests('POST /enrollments/:id/stop')).toHaveLength(1);
  });

  it('shows an opt-out without a connection', async () => {
    const routes = { 'GET /enrollments': NETWORK_FAILURE };
    await renderCard({ lead: buildLead({ optedOutSms: true }), routes });

    await screen.findByText('Available when you’re back online');

    expect(screen.getByText('Opted out of texts.')).toBeOnTheScreen();
  });
});
