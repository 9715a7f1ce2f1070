import { screen } from '@testing-library/react-native';
import { buildAppointment, buildLead } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { LeadAppointments } from './LeadAppointments';

const lead = buildLead();
const appointments = [
  buildAppointment({ leadId: lead.id }),
  buildAppointment({ leadId: lead.id, status: 'cancelled' }),
  buildAppointment(),
];

const renderAppointments = () =>
  renderScreen(() => <LeadAppointments lead={lead} />, { state: { leads: [lead], appointments } });

describe('LeadAppointments', () => {
  it('lists only the scheduled appointments of the lead', async () => {
    await renderAppointments();

    expect(screen.getAllByText('1 h appointment')).toHaveLength(1);
  });

  it('opens the form to reschedule', async () => {
    const { user, getCurrentRoute } = await renderAppointments();
    await user.press(screen.getByRole('button', { name: /^Tomorrow/ }));

    await user.press(screen.getByRole('button', { name: 'Reschedule' }));

    expect(getCurrentRoute().params).toEqual({ appointmentId: appointments[0].id });
  });
});
