import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { freezeDate } from '../../../test/clock';
import { buildAppointment, buildLead } from '../../../test/factories';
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

async function renderCalendar(state) {
  const result = await renderScreen(CalendarScreen, { state: { leads, appointments, ...state } });
  const pressButton = (name) => result.user.press(screen.getByRole('button', { name }));
  return { ...result, pressButton };
}

function getAgendaTexts() {
  return screen.getAllByText(/^(Now$|Walter|Marisol|Tom |Omar)/).map((text) => text.props.children);
}

describe('CalendarScreen', () => {
  freezeDate('2027-01-08T16:12');

  it('places the now line between past and later appointments', async () => {
    await renderCalendar();

    expect(getAgendaTexts()).toEqual(['Walter Hsu', 'Now', 'Marisol Vega']);
  });

  it('lists the selected day', async () => {
    const { pressButton } = await renderCalendar();

    await pressButton('Saturday, January 9, 1 appointment');

    expect(getAgendaTexts()).toEqual(['Tom Okafor']);
  });

  it('lists the whole week', async () => {
    const { user } = await renderCalendar();

    await user.press(screen.getByRole('tab', { name: 'Week' }));

    expect(getAgendaTexts()).toEqual(['Walter Hsu', 'Now', 'Marisol Vega', 'Tom Okafor']);
  });

  it('moves to the next week on a left swipe', async () => {
    await renderCalendar();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [{ translationX: -80 }]),
    );

    expect(getAgendaTexts()).toEqual(['Omar Reyes']);
  });

  it('returns to today from another week', async () => {
    const { pressButton } = await renderCalendar();
    await pressButton('Previous week');

    await pressButton('Today');

    expect(getAgendaTexts()).toContain('Now');
  });

  it('offers to book on a selected empty day', async () => {
    const { pressButton, getCurrentRoute } = await renderCalendar({ appointments: [] });
    await pressButton('Next week');

    await pressButton('Book appointment');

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
    const { pressButton, store } = await renderCalendar({ isOnline: false });
    await pressButton(/^Walter Hsu/);

    await pressButton(actionLabel);

    expect(getQueuedRequests(store)).toMatchObject([
      { url: `/appointments/${appointments[0].id}`, body: { status } },
    ]);
  });

  it('restores the status when a cancellation is undone', async () => {
    const { pressButton, store } = await renderCalendar();
    await pressButton(/^Marisol Vega/);
    await pressButton('Cancel appointment');

    await pressButton('Undo');

    expect(getQueuedRequests(store).at(-1).body.status).toBe('scheduled');
  });

  it('offers no outcome for an appointment on a later day', async () => {
    const { pressButton } = await renderCalendar();
    await pressButton('Next week');

    await pressButton(/^Omar Reyes/);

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
