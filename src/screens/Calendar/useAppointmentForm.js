import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { DEFAULT_APPOINTMENT_MINUTES } from '../../constants/appointments';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { suggestStartTime } from '../../lib/appointmentSlots';
import { getDurationMinutes } from '../../lib/appointments';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { selectAppointments } from '../../redux/selectors';
import { selectMember } from '../../redux/sessionSlice';
import { createAppointment, updateAppointment } from '../../redux/writes';

const appointmentSchema = z.object({
  leadId: z.string('Choose who the appointment is with.'),
  start: z.date(),
  durationMinutes: z.number(),
});

/** Edits `appointment`, or creates one, optionally for `leadId` and on `date`. */
export function useAppointmentForm({ appointment, leadId, date }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useZodForm(appointmentSchema, useDefaultValues({ appointment, leadId, date }));
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    const times = {
      start: values.start.toISOString(),
      end: dayjs(values.start).add(values.durationMinutes, 'minute').toISOString(),
    };
    await dispatch(
      appointment
        ? updateAppointment(appointment.id, times)
        : createAppointment({ leadId: values.leadId, ...times }),
    );
    showToast({ message: `Booked for ${formatInlineDayAndTime(times.start)}` });
    allowLeaving();
    navigation.goBack();
  });

  return { form, submitForm };
}

function useDefaultValues({ appointment, leadId = null, date }) {
  const appointments = useSelector(selectAppointments);
  const workingHours = useSelector(selectMember);
  const [defaultValues] = useState(() =>
    appointment
      ? {
          leadId: appointment.leadId,
          start: new Date(appointment.start),
          durationMinutes: getDurationMinutes(appointment),
        }
      : {
          leadId,
          start: suggestStartTime({ appointments, workingHours, date, now: Date.now() }),
          durationMinutes: DEFAULT_APPOINTMENT_MINUTES,
        },
  );
  return defaultValues;
}
