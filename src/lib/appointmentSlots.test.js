import { buildAppointment, buildMember } from '../../test/factories';
import { listFreeStartTimes, suggestStartTime } from './appointmentSlots';
import { getTimeOfDay } from './calendarDates';

const workingHours = buildMember();

describe('listFreeStartTimes', () => {
  it('excludes hours that have passed, overlap an appointment or end after work', () => {
    const freeStartTimes = listFreeStartTimes({
      appointments: [buildAppointment({ start: new Date('2027-01-08T17:00').toISOString() })],
      workingHours,
      date: '2027-01-08',
      durationMinutes: 90,
      now: Date.parse('2027-01-08T14:10'),
    });

    expect(freeStartTimes.map(getTimeOfDay)).toEqual(['15:00', '18:00']);
  });
});

describe('suggestStartTime', () => {
  it.each([
    ['the next hour', '2027-01-08T14:10', undefined, '2027-01-08T15:00'],
    ['Monday on Saturday night', '2027-01-09T19:30', undefined, '2027-01-11T09:00'],
    ['a requested day off', '2027-01-08T14:10', '2027-01-10', '2027-01-10T09:00'],
    ['a requested past day', '2027-01-08T14:10', '2027-01-05', '2027-01-05T09:00'],
  ])('suggests %s', (_, now, date, expectedStart) => {
    const start = suggestStartTime({ appointments: [], workingHours, date, now: Date.parse(now) });

    expect(start).toEqual(new Date(expectedStart));
  });
});
