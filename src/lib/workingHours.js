import dayjs from 'dayjs';
import { formatTimeOfDay } from './formatDate';

const ISO_SUNDAY = 7;

/** `value` is the ISO weekday number, as in `Member.workDays`. */
export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  value: index + 1,
  label,
}));

export function isWorkDay({ workDays }, date) {
  return workDays.includes(dayjs(date).day() || ISO_SUNDAY);
}

export function describeWorkingHours({ workDays, workStart, workEnd }) {
  if (workDays.length === 0) {
    return 'The call agent won’t book you on any day';
  }
  const hours = `${formatTimeOfDay(workStart)}–${formatTimeOfDay(workEnd)}`;
  return `The call agent books you ${formatWorkDays(workDays)}, ${hours}`;
}

function formatWorkDays(workDays) {
  const weekdays = WEEKDAYS.filter((weekday) => workDays.includes(weekday.value));
  if (weekdays.length === WEEKDAYS.length) {
    return 'every day';
  }
  const first = weekdays[0];
  const last = weekdays[weekdays.length - 1];
  const isRange = weekdays.length > 2 && last.value - first.value === weekdays.length - 1;
  return isRange
    ? `${first.label}–${last.label}`
    : weekdays.map((weekday) => weekday.label).join(', ');
}
