import { screen } from '@testing-library/react-native';
import { buildCall } from '../../../test/callFactories';
import { buildAppointment, buildLead } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { CallDetailScreen } from './CallDetailScreen';

const lead = buildLead();

async function renderCall(overrides) {
  const call = buildCall({ lead, leadId: lead.id, ...overrides });
  const view = await renderScreen(CallDetailScreen, {
    params: { callId: call.id },
    routes: { 'GET /calls/:id': call },
    state: { leads: [lead] },
  });
  await screen.findByText('Transcript');
  return view;
}

it('names the speaker of each turn', async () => {
  await renderCall();

  expect(screen.getByLabelText('Agent: Do you own your home?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Caller: Yeah, we do.')).toBeOnTheScreen();
});

it.each([
  [{ label: 'Owns home', passed: true }, 'Owns home, qualifies'],
  [{ label: null, passed: false }, 'Yes, doesn’t qualify'],
])('shows the answer %j as "%s"', async (answer, label) => {
  await renderCall({ answers: [{ question: 'Is it?', text: 'Yes', ...answer }] });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('shows the voicemail', async () => {
  await renderCall({ voicemailTranscript: 'Call me after 5.' });

  expect(screen.getByText('“Call me after 5.”')).toBeOnTheScreen();
});

it('opens the lead', async () => {
  const { user, getCurrentRoute } = await renderCall();

  await user.press(screen.getByRole('button', { name: 'Open lead' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: lead.id } });
});

it('opens the appointment', async () => {
  const { user } = await renderCall({ appointment: buildAppointment({ leadId: lead.id }) });

  await user.press(screen.getByRole('button', { name: /With / }));

  expect(await screen.findByText('Reschedule')).toBeOnTheScreen();
});

it.each([
  ['+14805550178', '+14805550178'],
  [null, lead.phone],
])('calls back a call from %s at %s', async (fromNumber, phone) => {
  const { user, services } = await renderCall({ fromNumber });

  await user.press(screen.getByRole('button', { name: 'Call back' }));

  expect(services.externalApps.openDialer).toHaveBeenCalledWith(phone);
});

it('has no actions without a number or a lead', async () => {
  await renderCall({ fromNumber: null, lead: null, leadId: null });

  expect(screen.queryByRole('button', { name: /Call back|Open lead/ })).not.toBeOnTheScreen();
});
