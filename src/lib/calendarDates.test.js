import { formatDateRange } from './calendarDates';

describe('formatDateRange', () => {
  it.each([
    ['2027-01-08', '2027-01-08', 'Jan 8'],
    ['2027-01-03', '2027-01-09', 'Jan 3 – 9'],
    ['2026-12-27', '2027-01-02', 'Dec 27 – Jan 2'],
  ])('formats %s to %s as "%s"', (firstDate, lastDate, expectedText) => {
    expect(formatDateRange(firstDate, lastDate)).toBe(expectedText);
  });
});
