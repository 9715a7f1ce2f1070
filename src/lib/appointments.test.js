import { buildAppointment } from '../../test/factories';
import {
  filterAppointmentsByDate,
  findOverlappingAppointments,
  getAppointmentBadge,
} from './appointments';

const start = new Date('2027-01-08T10:00').toISOString();

describe('findOverlappingAppointments', () => {
  it.each([
    ['09:00', 60, 0],
    ['09:30', 60, 1],
    ['10:15', 30, 1],
    ['09:00', 180, 1],
    ['11:00', 60, 0],
  ])('compares %s for %i minutes with 10:00 to 11:00', (time, durationMinutes, expectedCount) => {
    const slot = { start: new Date(`2027-01-08T${time}`), durationMinutes };

    expect(findOverlappingAppointments([buildAppointment({ start })], slot)).toHaveLength(
      expectedCount,
    );
  });

  it('ignores a cancelled appointment', () => {
    const appointments = [buildAppointment({ start, status: 'cancelled' })];
    const slot = { start: new Date(start), durationMinutes: 60 };

    expect(findOverlappingAppointments(appointments, slot)).toEqual([]);
  });
});

describe('filterAppointmentsByDate', () => {
  it('uses the date in the device time zone, not in UTC', () => {
    const appointments = [buildAppointment({ start: '2027-01-09T02:00:00Z' })];

    expect(filterAppointmentsByDate(appointments, '2027-01-08')).toEqual(appointments);
  });
});

describe('getAppointmentBadge', () => {
  it.each([
    ['Done', { status: 'done' }, '12:00'],
    ['No-show', { status: 'no_show' }, '12:00'],
    ['Cancelled', { status: 'cancelled' }, '09:00'],
    ['Queued', { isPending: true }, '09:00'],
    ['Booked by agent', { bookedBy: 'agent' }, '09:00'],
    ['Up next', {}, '09:00'],
    ['In progress', {}, '10:00'],
    ['How did it go?', {}, '11:00'],
  ])('returns "%s" for %j at %s', (expectedLabel, overrides, time) => {
    const context = { now: Date.parse(`2027-01-08T${time}`), isNext: true };

    expect(getAppointmentBadge(buildAppointment({ start, ...overrides }), context).label).toBe(
      expectedLabel,
    );
  });
});
