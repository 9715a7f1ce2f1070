import dayjs from 'dayjs';
import { DEFAULT_APPOINTMENT_MINUTES } from '../constants/appointments';
import { findOverlappingAppointments } from './appointments';
import { combineDateAndTime } from './calendarDates';
import { isWorkDay } from './workingHours';

const HOURS_PER_DAY = 24;
const SUGGESTION_DAY_COUNT = 8;

/** Returns the future whole hours on `date` at which an appointment fits the working hours. */
export function listFreeStartTimes({ appointments, workingHours, date, durationMinutes, now }) {
  const earliestStart = combineDateAndTime(date, workingHours.workStart);
  const workEnd = combineDateAndTime(date, workingHours.workEnd);
  const latestStart = dayjs(workEnd).subtract(durationMinutes, 'minute').toDate();
  const dayStart = dayjs(date).startOf('day');
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => dayStart.add(hour, 'hour').toDate())
    .filter((start) => start > now && start >= earliestStart && start <= latestStart)
    .filter(
      (start) => findOverlappingAppointments(appointments, { start, durationMinutes }).length === 0,
    );
}

/** Returns the first free start on `date`, or, without a date, on the next working days. */
export function suggestStartTime({ appointments, workingHours, date, now }) {
  const candidateDates = date ? [date] : listNextWorkDates(workingHours, now);
  const [firstFreeStart] = candidateDates.flatMap((candidateDate) =>
    listFreeStartTimes({
      appointments,
      workingHours,
      date: candidateDate,
      durationMinutes: DEFAULT_APPOINTMENT_MINUTES,
      now,
    }),
  );
  return firstFreeStart ?? combineDateAndTime(date ?? now, workingHours.workStart);
}

function listNextWorkDates(workingHours, now) {
  return Array.from({ length: SUGGESTION_DAY_COUNT }, (_, index) =>
    dayjs(now).add(index, 'day'),
  ).filter((date) => isWorkDay(workingHours, date));
}
