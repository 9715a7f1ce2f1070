import { MEMBER_ID, buildLead, buildMember, buildTeam } from '../../test/factories';
import { calculateCommission, getLeadTitle, isLeadStale } from './lead';

it.each([
  [{}, 'Priya Nair'],
  [{ name: '', address: '12 Oak St, Mesa' }, '12 Oak St'],
  [{ name: '', address: '' }, '(480) 555-0142'],
  [{ name: '', address: '', phone: null }, 'Unnamed lead'],
])('getLeadTitle with %j is %p', (overrides, expected) => {
  expect(getLeadTitle(buildLead(overrides))).toBe(expected);
});

it.each([
  ['interested', '2027-01-08T12:00', false],
  ['interested', '2027-01-09T12:00', true],
  ['installed', '2027-03-01T12:00', false],
])('isLeadStale in %s since January 1, at %s, is %p', (stage, now, expected) => {
  expect(isLeadStale(buildLead({ stage, stageChangedAt: '2027-01-01T19:00:00Z' }), now)).toBe(
    expected,
  );
});

it.each([
  [{ dealValue: 30000 }, null, 3000],
  [{ dealValue: 30000 }, 0, 0],
  [{ dealValue: 10.05 }, 0.1, 1.01],
  [{ dealValue: null }, null, null],
  [{ dealValue: 30000, stage: 'lost' }, null, null],
  [{ dealValue: 30000, stage: 'lost', creditedMemberId: MEMBER_ID }, null, 3000],
  [{ dealValue: 30000, stage: 'signed', creditedMemberId: 'previous-owner-id' }, null, null],
  [{ dealValue: 30000, stage: 'signed', importedAt: '2027-01-01T00:00:00Z' }, null, null],
])(
  'calculateCommission with %j and member rate %p is %p',
  (overrides, commissionRate, expected) => {
    const team = buildTeam({ defaultCommissionRate: 0.1 });

    expect(calculateCommission(buildLead(overrides), buildMember({ commissionRate }), team)).toBe(
      expected,
    );
  },
);
