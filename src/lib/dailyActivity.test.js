import { buildAppointment, buildKnock, buildLead, buildNotification } from '../../test/factories';
import { groupKnocksByDay, listNewLeads, summarizeDay } from './dailyActivity';

// In America/Phoenix, January 8 runs from 07:00 UTC to 07:00 UTC on January 9.
const EVENING = '2027-01-09T03:00:00.000Z';
const START_OF_DAY = '2027-01-08T07:00:00.000Z';
const PREVIOUS_DAY = '2027-01-08T06:59:00.000Z';

const knocks = [
  buildKnock({ interest: 'interested', createdAt: EVENING }),
  buildKnock({ interest: 'maybe', createdAt: EVENING }),
  buildKnock({ interest: 'not_home', createdAt: START_OF_DAY }),
  buildKnock({ interest: 'interested', createdAt: PREVIOUS_DAY }),
];

describe('summarizeDay', () => {
  it('counts the knocks of the local calendar day', () => {
    expect(summarizeDay({ knocks, appointments: [], now: EVENING })).toMatchObject({
      knockCount: 3,
      answeredCount: 2,
      interestedCount: 1,
    });
  });

  it('counts appointments that were booked today and not cancelled', () => {
    const appointments = [
      buildAppointment({ createdAt: EVENING }),
      buildAppointment({ createdAt: EVENING, status: 'cancelled' }),
      buildAppointment({ createdAt: PREVIOUS_DAY }),
    ];

    expect(summarizeDay({ knocks: [], appointments, now: EVENING }).bookedCount).toBe(1);
  });
});

describe('groupKnocksByDay', () => {
  it('splits at local midnight', () => {
    expect(groupKnocksByDay(knocks)).toEqual([knocks.slice(0, 3), knocks.slice(3)]);
  });
});

describe('listNewLeads', () => {
  const previousVisitAt = START_OF_DAY;

  it('lists an older lead that was reassigned before newly created ones', () => {
    const leads = [buildLead({ createdAt: EVENING }), buildLead({ createdAt: PREVIOUS_DAY })];
    const notifications = [
      buildNotification({ kind: 'reassignment', leadId: leads[1].id, createdAt: EVENING }),
    ];

    expect(listNewLeads({ leads, notifications, previousVisitAt })).toEqual([leads[1], leads[0]]);
  });

  it('omits imported leads', () => {
    const leads = [buildLead({ createdAt: EVENING, importedAt: EVENING })];

    expect(listNewLeads({ leads, notifications: [], previousVisitAt })).toEqual([]);
  });
});
