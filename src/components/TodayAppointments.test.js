import { screen } from '@testing-library/react-native';
import { freezeDate } from '../../test/clock';
import { buildAppointment, buildLead } from '../../test/factories';
import { renderScreen } from '../../test/renderScreen';
import { TodayAppointments } from './TodayAppointments';

const lead = buildLead({ name: 'Marisol Vega', address: '418 Juniper Ct, Gilbert' });

function renderAppointment(localStart, overrides) {
  const start = new Date(localStart).toISOString();
  const appointments = [buildAppointment({ leadId: lead.id, start, ...overrides })];
  return renderScreen(TodayAppointments, { state: { leads: [lead], appointments } });
}

describe('TodayAppointments', () => {
  freezeDate('2027-01-08T16:12');

  it.each([
    ['2027-01-08T17:30', {}, '418 Juniper Ct · in 1 h 18 min'],
    ['2027-01-08T10:00', {}, 'How did it go?'],
    ['2027-01-08T17:30', { status: 'cancelled' }, 'Nothing booked today'],
    ['2027-01-09T10:00', {}, 'Next: tomorrow, 10:00 AM'],
  ])('describes an appointment at %s with %j', async (start, overrides, expectedText) => {
    await renderAppointment(start, overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens directions to the address', async () => {
    const { services, user } = await renderAppointment('2027-01-08T17:30');

    await user.press(screen.getByRole('button', { name: 'Directions to Marisol Vega' }));

    expect(services.externalApps.openDirections).toHaveBeenCalledWith(lead.address);
  });
});
