import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { getDateKey } from '../src/lib/calendarDates';

const ZERO_METRICS = {
  knockCount: 0,
  answeredKnockCount: 0,
  interestedKnockCount: 0,
  leadCount: 0,
  appointmentCount: 0,
  signedCount: 0,
  commission: 0,
  lostCommission: 0,
  conversionRate: null,
};

/** The series ends on 2027-01-08. `overridesByIndex` sets the metrics of single points. */
export function buildDailySeries(dayCount, overridesByIndex = {}) {
  return Array.from({ length: dayCount }, (_, index) => ({
    ...ZERO_METRICS,
    date: getDateKey(dayjs('2027-01-08').add(index + 1 - dayCount, 'day')),
    hour: null,
    ...overridesByIndex[index],
  }));
}

export function buildHourlySeries(overridesByHour) {
  return buildDailySeries(24, overridesByHour).map((point, hour) => ({
    ...point,
    date: '2027-01-08',
    hour,
  }));
}

export function buildRepMetrics(overrides) {
  return {
    ...ZERO_METRICS,
    memberId: randomUUID(),
    displayName: 'Dana',
    active: true,
    ...overrides,
  };
}

export function buildDashboard(overrides) {
  return {
    ...ZERO_METRICS,
    timeSeries: buildDailySeries(7),
    repMetrics: [buildRepMetrics()],
    ...overrides,
  };
}

export function buildCommissionLine(overrides) {
  return {
    leadId: randomUUID(),
    leadName: 'Marisol Vega',
    address: '418 Juniper Ct',
    stage: 'signed',
    memberId: randomUUID(),
    memberName: 'Luis Ortega',
    signedAt: '2027-01-06T18:00:00Z',
    dealValue: 30000,
    commissionRate: 0.1,
    commission: 3000,
    ...overrides,
  };
}

export function buildCommissionStatement(overrides) {
  return {
    items: [],
    nextCursor: null,
    firstDate: '2027-01-02',
    lastDate: '2027-01-08',
    signedCount: 0,
    totalDealValue: 0,
    commission: 0,
    lostCommission: 0,
    ...overrides,
  };
}
