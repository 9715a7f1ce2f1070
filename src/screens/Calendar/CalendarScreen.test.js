import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { freezeDate } from '../../../test/clock';
import { buildAppointment, buildLead } from '../../../test/factories';
import { pressButtons } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getQueuedRequests } from '../../../test/testStore';
import { CalendarScreen } from './CalendarScreen';

jest.mock('expo-localization', () => ({ useCalendars: () => [{ timeZone: 'America/Phoenix' }] }));

const STARTS_BY_LEAD_NAME = {
  'Walter Hsu': '2027-01-08T10:00',
  'Marisol Vega': '2027-01-08T17:30',
  'Tom Okafor': '2027-01-09T09:00',
  'Omar Reyes': '2027-01-15T09:00',
};
const leads = Object.keys(STARTS_BY_LEAD_NAME).map((name) => buildLead({ name }));
const appointments = leads.map((lead) =>
  buildAppointment({
    leadId: lead.id,
    start: new Date(STARTS_BY_LEAD_NAME[lead.name]).toISOString(),
  }),
);

function renderCalendar(state) {
  return renderScreen(CalendarScreen, { state: { leads, appointments, ...state } });
}

function getAgendaTexts() {
  return screen.getAllByText(/^(Now$|Walter|Marisol|Tom |Omar)/).map((text) => text.props.children);
}

describe('CalendarScreen', () => {
  freezeDate('2027-01-08T16:12');

  it('renders the now line between past and later appointments', async () => {
    await renderCalendar();

    expect(getAgendaTexts()).toEqual(['Walter Hsu', 'Now', 'Marisol Vega']);
  });

  it('lists the selected day', async () => {
    const { user } = await renderCalendar();

    await pressButtons(user, 'Saturday, January 9, 1 appointment');

    expect(getAgendaTexts()).toEqual(['Tom Okafor']);
  });

  it('lists the whole week', async () => {
    const { user } = await renderCalendar();

    await user.press(screen.getByRole('tab', { name: 'Week' }));

    expect(getAgendaTexts()).toEqual(['Walter Hsu', 'Now', 'Marisol Vega', 'Tom Okafor']);
  });

  it.each([
    ['completed', State.END, 'Omar Reyes'],
    ['cancelled', State.CANCELLED, 'Walter Hsu'],
  ])('shows the expected week after a %s left swipe', async (_description, state, expectedName) => {
    await renderCalendar();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [
        { state: State.ACTIVE, translationX: -80 },
        { state, translationX: -80 },
      ]),
    );

    expect(getAgendaTexts()).toContain(expectedName);
  });

  it('returns to today from another week', async () => {
    const { user } = await renderCalendar();
    await pressButtons(user, 'Previous week');

    await pressButtons(user, 'Today');

    expect(getAgendaTexts()).toContain('Now');
  });

  it('offers to book on a selected empty day', async () => {
    const { user, getCurrentRoute } = await renderCalendar({ appointments: [] });
    await pressButtons(user, 'Next week');

    await pressButtons(user, 'Book appointment');

    expect(getCurrentRoute()).toMatchObject({
      name: 'AppointmentForm',
      params: { date: '2027-01-15' },
    });
  });

  it.each([
    ['Mark done', 'done'],
    ['Mark no-show', 'no_show'],
    ['Cancel appointment', 'cancelled'],
  ])('queues "%s" while offline', async (actionLabel, status) => {
    const { user, store } = await renderCalendar({ isOnline: false });
    await pressButtons(user, /^Walter Hsu/);

    await pressButtons(user, actionLabel);

    expect(getQueuedRequests(store)).toMatchObject([
      { url: `/appointments/${appointments[0].id}`, body: { status } },
    ]);
  });

  it('restores the status when a cancellation is undone', async () => {
    const { user, store } = await renderCalendar();
    await pressButtons(user, /^Marisol Vega/, 'Cancel appointment');

    await pressButtons(user, 'Undo');

    expect(getQueuedRequests(store).at(-1).body.status).toBe('scheduled');
  });

  it('offers no outcome for an appointment on a later day', async () => {
    const { user } = await renderCalendar();
    await pressButtons(user, 'Next week');

    await pressButtons(user, /^Omar Reyes/);

    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Mark/ })).toBeNull();
  });

  it('shows the loading state until the records are loaded', async () => {
    await renderCalendar({ areRecordsLoaded: false });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each([
    ['America/Phoenix', /9 AM–8 PM$/],
    ['America/New_York', /9 AM–8 PM \(Eastern.*\)$/],
  ])(
    'names the team time zone %s only if the device has another',
    async (timeZone, expectedText) => {
      await renderCalendar({ team: { timeZone } });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
