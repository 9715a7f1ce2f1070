import dayjs from 'dayjs';
import { APPOINTMENT_STATUS } from '../constants/appointments';
import { formatDuration } from './formatDate';
import { getLeadTitle } from './lead';

/** @typedef {import('../api/schema').components['schemas']['AppointmentResponse']} Appointment */

export const STATUS_BADGES = {
  [APPOINTMENT_STATUS.DONE]: { label: 'Done', tone: 'success' },
  [APPOINTMENT_STATUS.NO_SHOW]: { label: 'No-show', tone: 'danger' },
  [APPOINTMENT_STATUS.CANCELLED]: { label: 'Cancelled', tone: 'neutral' },
};

/** @param {Appointment} appointment */
export function isCancelled(appointment) {
  return appointment.status === APPOINTMENT_STATUS.CANCELLED;
}

/** An appointment in progress is still upcoming. */
export function isUpcoming(appointment, now) {
  return appointment.status === APPOINTMENT_STATUS.SCHEDULED && Date.parse(appointment.end) > now;
}

/** @param {Appointment} appointment */
export function getDurationMinutes(appointment) {
  return dayjs(appointment.end).diff(appointment.start, 'minute');
}

/** `lead` is undefined while a teammate's lead is loading or cannot be fetched. */
export function getAppointmentTitle(lead) {
  return lead ? getLeadTitle(lead) : 'Appointment';
}

/** @param {Appointment} appointment */
export function formatAppointmentDuration(appointment) {
  return formatDuration(dayjs(appointment.end).diff(appointment.start, 'second'));
}

/** Returns the appointments that start on the calendar date of `date`. */
export function filterAppointmentsByDate(appointments, date) {
  // Timestamps are ISO 8601 in UTC, so comparing them as strings avoids parsing thousands of dates.
  const dayStart = dayjs(date).startOf('day').toISOString();
  const nextDayStart = dayjs(date).add(1, 'day').startOf('day').toISOString();
  return appointments.filter(({ start }) => start >= dayStart && start < nextDayStart);
}

/**
 * Back-to-back appointments do not overlap.
 * @param {Appointment[]} appointments
 * @param {{start: Date, durationMinutes: number}} slot
 */
export function findOverlappingAppointments(appointments, { start, durationMinutes }) {
  const end = dayjs(start).add(durationMinutes, 'minute').valueOf();
  return appointments.filter(
    (appointment) =>
      isUpcoming(appointment, start.getTime()) && Date.parse(appointment.start) < end,
  );
}

/** Returns the props of the appointment's most important badge, or null if it needs none. */
export function getAppointmentBadge(appointment, { now, isNext = false }) {
  if (appointment.status !== APPOINTMENT_STATUS.SCHEDULED) {
    const icon = appointment.isPending ? 'cloud-upload-outline' : undefined;
    return { ...STATUS_BADGES[appointment.status], icon };
  }
  if (appointment.isPending) {
    return { label: 'Queued', tone: 'neutral', icon: 'cloud-upload-outline' };
  }
  if (!isUpcoming(appointment, now)) {
    return { label: 'How did it go?', tone: 'warning' };
  }
  if (Date.parse(appointment.start) <= now) {
    return { label: 'In progress', tone: 'primary' };
  }
  if (appointment.bookedBy === 'agent') {
    return { label: 'Booked by agent', tone: 'purple' };
  }
  return isNext ? { label: 'Up next', tone: 'blue' } : null;
}
