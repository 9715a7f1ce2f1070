import { formatPhone, parsePhone } from './phone';

it.each([
  ['(480) 555-0142', '+14805550142'],
  ['480.555.0142', '+14805550142'],
  ['1 480 555 0142', '+14805550142'],
  ['+44 20 7946 0958', '+442079460958'],
  ['555-0142', null],
  ['310-4567', null],
  ['480 555 01423', null],
  ['+49 1234', null],
  ['+49 30 1234567890123', null],
  ['call me', null],
  ['', null],
])('parsePhone(%p) is %p', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

it.each([
  ['+14805550142', '(480) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
  [null, ''],
])('formatPhone(%p) is %p', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
