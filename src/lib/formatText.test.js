import { getInitials } from './formatText';

it.each([
  ['Grace Lindqvist', 'GL'],
  [' maría de la Peña ', 'MP'],
  ['Élodie', 'É'],
  ['Tom & Ann 🙂', 'TA'],
  ['(480) 555-0142', ''],
  ['', ''],
])('getInitials(%p) is %p', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
