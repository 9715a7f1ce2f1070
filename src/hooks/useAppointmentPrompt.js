import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useLazyListCalendarRecordsQuery } from '../api/calendarApi';
import { isUpcoming } from '../lib/appointments';
import { getLeadTitle } from '../lib/lead';
import { selectAppointments, selectLeadById } from '../redux/selectors';
import { useConfirm } from './useConfirm';

/**
 * Returns `promptForAppointment(lead)`, which offers to book when the lead has no future
 * appointment, and resolves to true if it opened the appointment form.
 */
export function useAppointmentPrompt() {
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const [fetchCalendarRecords] = useLazyListCalendarRecordsQuery();

  return useCallback(
    async (lead) => {
      let appointments = selectAppointments(store.getState());
      if (!selectLeadById(store.getState(), lead.id)) {
        // A teammate's appointments are not on the phone. If the request fails, the user is asked.
        const { data } = await fetchCalendarRecords({
          collection: 'appointments',
          params: { leadId: lead.id },
        });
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
    [confirm, fetchCalendarRecords, navigation, store],
  );
}
