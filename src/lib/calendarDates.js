import dayjs from 'dayjs';
import { formatDate } from './formatDate';

/** Returns the calendar date of `time` in the phone's time zone, as YYYY-MM-DD. */
export function getDateKey(time) {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns the date keys of the week that contains `date`, Sunday first. */
export function getWeekDates(date) {
  const weekStart = dayjs(date).startOf('week');
  return Array.from({ length: 7 }, (_, index) => getDateKey(weekStart.add(index, 'day')));
}

/** Returns the Date at `timeOfDay` (HH:MM) on the calendar date of `date`. */
export function combineDateAndTime(date, timeOfDay) {
  return dayjs(`${getDateKey(date)}T${timeOfDay}`).toDate();
}

/** Returns the wall-clock time of `time`, as HH:MM. */
export function getTimeOfDay(time) {
  return dayjs(time).format('HH:mm');
}

/** Formats an inclusive range: "Jan 8", "Jan 3 – 9" or "Jan 31 – Feb 6". */
export function formatDateRange(firstDate, lastDate) {
  const first = dayjs(firstDate);
  const last = dayjs(lastDate);
  if (first.isSame(last, 'day')) {
    return first.format('MMM D');
  }
  return `${first.format('MMM D')} – ${last.format(first.isSame(last, 'month') ? 'D' : 'MMM D')}`;
}

/** Formats a date as "Fri, Jan 8". */
export function formatWeekdayAndDate(date) {
  return `${dayjs(date).format('ddd')}, ${formatDate(date)}`;
}
