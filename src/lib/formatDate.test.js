import {
  formatDayAndTime,
  formatDuration,
  formatRelativeTime,
  formatTimeOfDay,
} from './formatDate';

// A Friday evening, when the UTC date is already Saturday.
const NOW = Date.parse('2027-01-08T18:00:00-07:00');

it.each([
  ['2027-01-08T09:05', 'Today, 9:05 AM'],
  ['2027-01-07T23:59', 'Yesterday, 11:59 PM'],
  ['2027-01-09T00:00', 'Tomorrow, 12:00 AM'],
  ['2027-01-05T12:00', 'Tuesday, 12:00 PM'],
  ['2027-01-15T12:00', 'Jan 15, 12:00 PM'],
  ['2026-12-20T12:00', 'Dec 20, 2026, 12:00 PM'],
])('formatDayAndTime(%p) is %p', (localTime, expected) => {
  expect(formatDayAndTime(localTime, NOW)).toBe(expected);
});

it.each([
  ['2027-01-08T18:00:20', 'just now'],
  ['2027-01-08T17:55', '5 min ago'],
  ['2027-01-08T19:18', 'in 1 h 18 min'],
  ['2027-01-07T09:00', 'yesterday'],
])('formatRelativeTime(%p) is %p', (localTime, expected) => {
  expect(formatRelativeTime(localTime, NOW)).toBe(expected);
});

it.each([
  [0, '0 s'],
  [112, '1 min 52 s'],
  [3600, '1 h'],
  [5405, '1 h 30 min'],
])('formatDuration(%p) is %p', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it.each([
  ['09:00', '9 AM'],
  ['17:30', '5:30 PM'],
])('formatTimeOfDay(%p) is %p', (timeOfDay, expected) => {
  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});
