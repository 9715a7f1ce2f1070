import dayjs from 'dayjs';
import { TIME_ZONE } from './environment';

// TIME_ZONE has no daylight-saving time.
const UTC_OFFSET = '-07:00';

/** Returns the ISO timestamp of `timeOfDay` (HH:MM) in TIME_ZONE, `dayOffset` days from today. */
export function getLocalTimestamp(dayOffset, timeOfDay) {
  const date = dayjs().add(dayOffset, 'day').toDate();
  const localDate = date.toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
  return `${localDate}T${timeOfDay}:00${UTC_OFFSET}`;
}
