import dayjs from 'dayjs';
import { capitalizeText } from './formatText';

const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;
const DAY_NAMES_BY_OFFSET = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Counts the phone's calendar days from `now` to `time`; negative when `time` is earlier. */
export function getCalendarDayDifference(time, now = Date.now()) {
  return dayjs(time).startOf('day').diff(dayjs(now).startOf('day'), 'day');
}

export function formatTime(time) {
  return dayjs(time).format('h:mm A');
}

/** Formats the API's "09:00" as "9 AM" and "17:30" as "5:30 PM". */
export function formatTimeOfDay(timeOfDay) {
  return formatTime(`2000-01-01T${timeOfDay}`).replace(':00', '');
}

export function formatDate(time, now = Date.now()) {
  return dayjs(time).format(dayjs(time).isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

export function formatLongDate(time) {
  return dayjs(time).format('dddd, MMMM D');
}

/** Names the day for use inside a sentence: "today", "Tuesday" or "Jan 8". */
export function formatInlineDay(time, now = Date.now()) {
  const dayOffset = getCalendarDayDifference(time, now);
  if (Math.abs(dayOffset) >= DAYS_PER_WEEK) return formatDate(time, now);
  return DAY_NAMES_BY_OFFSET[dayOffset] ?? dayjs(time).format('dddd');
}

export function formatInlineDayAndTime(time, now = Date.now()) {
  return `${formatInlineDay(time, now)}, ${formatTime(time)}`;
}

export function formatDay(time, now = Date.now()) {
  return capitalizeText(formatInlineDay(time, now));
}

export function formatDayAndTime(time, now = Date.now()) {
  return capitalizeText(formatInlineDayAndTime(time, now));
}

/** Formats a duration in its two largest units: "1 h 18 min", "1 min 52 s". */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = hours > 0 ? 0 : Math.floor(totalSeconds % 60);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** Formats "just now", "5 min ago" or "in 1 h 18 min", and the day from 24 hours away. */
export function formatRelativeTime(time, now = Date.now()) {
  const minuteOffset = dayjs(time).diff(now, 'minute');
  if (minuteOffset === 0) return 'just now';
  if (Math.abs(minuteOffset) >= MINUTES_PER_DAY) return formatInlineDay(time, now);
  const duration = formatDuration(Math.abs(minuteOffset) * 60);
  return minuteOffset > 0 ? `in ${duration}` : `${duration} ago`;
}
