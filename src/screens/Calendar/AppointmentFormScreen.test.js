import { screen } from '@testing-library/react-native';
import { freezeDate } from '../../../test/clock';
import { buildAppointment, buildLead, buildMember, buildPage } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { LeadFormScreen } from '../Lead/LeadFormScreen';
import { AppointmentFormScreen } from './AppointmentFormScreen';

const lead = buildLead({ name: 'Marisol Vega' });
const otherLead = buildLead({ name: 'Tom Okafor' });
const appointment = buildAppointment({ leadId: otherLead.id, start: '2027-01-08T22:00:00.000Z' });

async function renderForm(params, options) {
  const state = { leads: [lead, otherLead], appointments: [appointment] };
  const result = await renderScreen(AppointmentFormScreen, { params, state, ...options });

  async function chooseValue(rowName, value) {
    await pressButtons(result.user, rowName);
    await result.services.dateTimePicker.chooseValue(new Date(value));
  }

  return { ...result, chooseValue };
}

describe('AppointmentFormScreen', () => {
  freezeDate('2027-01-08T10:12');

  it('queues one hour at the next free time for the given lead', async () => {
    const { user, store, getCurrentRoute } = await renderForm({ leadId: lead.id });

    await pressButtons(user, 'Book appointment');

    const body = {
      leadId: lead.id,
      start: '2027-01-08T18:00:00.000Z',
      end: '2027-01-08T19:00:00.000Z',
    };
    expect(getQueuedRequests(store)).toMatchObject([{ url: '/appointments', body }]);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('requires a lead', async () => {
    const { user } = await renderForm();

    await pressButtons(user, 'Book appointment');

    expect(screen.getByText('Choose who the appointment is with.')).toBeOnTheScreen();
  });

  it('books the lead that was found in the picker', async () => {
    const { user, store } = await renderForm();
    await pressButtons(user, /^Choose a lead/);
    await user.type(screen.getByLabelText('Search leads'), 'tom');
    await pressButtons(user, /Juniper/);

    await pressButtons(user, 'Book appointment');

    expect(getQueuedRequests(store)[0].body.leadId).toBe(otherLead.id);
  });

  it('books a lead that was added from the picker', async () => {
    const screens = { LeadForm: LeadFormScreen };
    const { user, store } = await renderForm({}, { state: {}, screens });
    await pressButtons(user, /^Choose a lead/, 'Add a lead');
    await user.paste(screen.getByLabelText('Address'), '12 Oak St');

    await pressButtons(user, 'Save lead', 'Book appointment');

    const [leadRequest, appointmentRequest] = getQueuedRequests(store);
    expect(appointmentRequest.body.leadId).toBe(leadRequest.body.id);
  });

  it('offers a manager the leads of teammates', async () => {
    const routes = {
      'GET /leads': buildPage([buildLead({ name: 'Omar Reyes', ownerId: 'teammate-id' })]),
    };
    const { user } = await renderForm({}, { routes });

    await pressButtons(user, /^Choose a lead/);

    expect(await screen.findByText('Omar Reyes')).toBeOnTheScreen();
  });

  it('names the owner of a lead that merged into a teammate’s', async () => {
    const message = 'That lead belongs to Luis Ortega.';
    const routes = { 'GET /leads/:id': () => buildErrorResponse(403, { message }) };

    await renderForm({ leadId: 'merged-lead-id' }, { routes });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('combines the picked date, a free time and the duration', async () => {
    const { chooseValue, user, store } = await renderForm({ leadId: lead.id });
    await chooseValue(/^Date/, '2027-01-12T11:00');
    await pressButtons(user, '2 PM');
    await user.press(screen.getByRole('tab', { name: '30 min' }));

    await pressButtons(user, 'Book appointment');

    const { start, end } = getQueuedRequests(store)[0].body;
    expect([start, end]).toEqual(['2027-01-12T21:00:00.000Z', '2027-01-12T21:30:00.000Z']);
  });

  it.each([
    ['2027-01-08T14:30', /Tom Okafor, 3:00 PM – 4:00 PM/],
    ['2027-01-08T09:00', 'This time has already passed.'],
  ])('warns about the time %s', async (time, expectedWarning) => {
    const { chooseValue } = await renderForm({ leadId: lead.id });

    await chooseValue(/^Time/, time);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('books despite an overlap', async () => {
    const { chooseValue, user, store } = await renderForm({ leadId: lead.id });
    await chooseValue(/^Time/, appointment.start);

    await pressButtons(user, 'Book anyway');

    expect(getQueuedRequests(store)[0].body.start).toBe(appointment.start);
  });

  it('reschedules without treating the previous time as an overlap', async () => {
    const { chooseValue, user, store } = await renderForm({ appointmentId: appointment.id });
    await chooseValue(/^Time/, '2027-01-08T15:30');

    await pressButtons(user, 'Save appointment');

    expect(getQueuedRequests(store)).toMatchObject([
      { method: 'PATCH', body: { end: '2027-01-08T23:30:00.000Z' } },
    ]);
  });

  it('checks the calendar of the teammate who owns the lead', async () => {
    const teammate = buildMember({ id: 'teammate-id', displayName: 'Luis Ortega' });
    const busyAppointment = buildAppointment({ leadId: lead.id, start: '2027-01-08T18:00:00Z' });
    const routes = {
      'GET /leads/:id': { ...lead, ownerId: teammate.id },
      'GET /appointments': ({ params }) =>
        buildPage(params.memberId === teammate.id ? [busyAppointment] : []),
    };

    await renderForm({ leadId: lead.id }, { routes, state: { members: [teammate] } });

    expect(await screen.findByRole('button', { name: 'Book anyway' })).toBeOnTheScreen();
  });

  it('stays open when the write cannot be stored', async () => {
    const { user, services, getCurrentRoute } = await renderForm({ leadId: lead.id });
    services.keyValueStorage.failWrites();

    await pressButtons(user, 'Book appointment');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Subject');
  });
});
