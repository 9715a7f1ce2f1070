import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { calendarApi } from '../api/calendarApi';
import { isUpcoming } from '../lib/appointments';
import { getLeadTitle } from '../lib/lead';
import { selectAppointments, selectLeadById } from '../redux/selectors';
import { useConfirm } from './useConfirm';

function fetchAppointments(leadId) {
  return calendarApi.endpoints.listCalendarRecords.initiate(
    { collection: 'appointments', params: { leadId } },
    // A lazy query stays subscribed, and so would be refetched after every pull.
    { subscribe: false, forceRefetch: true },
  );
}

/**
 * Returns `promptForAppointment(lead)`, which offers to book when the lead has no future
 * appointment, and resolves to true if it opened the appointment form.
 */
export function useAppointmentPrompt() {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();

  return useCallback(
    async (lead) => {
      let appointments = selectAppointments(store.getState());
      if (!selectLeadById(store.getState(), lead.id)) {
        // A teammate's appointments are not on the phone. If the request fails, the user is asked.
        const { data } = await store.dispatch(fetchAppointments(lead.id));
        appointments = appointments.concat(data?.items ?? []);
      }
      const isBooked = appointments.some(
        (appointment) => appointment.leadId === lead.id && isUpcoming(appointment, Date.now()),
      );
      if (isBooked) return false;

      const isConfirmed = await confirm({
        title: 'Book the appointment?',
        message: `Pick a time for ${getLeadTitle(lead)} so it’s on the calendar.`,
        confirmLabel: 'Book now',
        cancelLabel: 'Not now',
      });
      if (isConfirmed) navigation.navigate('AppointmentForm', { leadId: lead.id });
      return isConfirmed;
    },
    [confirm, navigation, store],
  );
}
