import dayjs from 'dayjs';
import { formatTimeOfDay } from './formatDate';
import {
  formatCompactCurrency,
  formatCompactNumber,
  formatCurrency,
  formatNumber,
  formatPercent,
} from './formatNumber';

/** @typedef {import('../api/schema').components['schemas']['DashboardResponse']} Dashboard */

export const PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
];

export const SCOPE_LABELS = { own: 'My numbers', team: 'Whole team' };

const COUNT_FORMATS = { formatValue: formatNumber, formatShortValue: formatCompactNumber };

/** Keyed by the field name in the dashboard's totals, time series and per-rep metrics. */
export const METRICS = {
  knockCount: { label: 'Knocks', icon: 'home', tone: 'blue', ...COUNT_FORMATS },
  leadCount: { label: 'Leads', icon: 'person-add', tone: 'amber', ...COUNT_FORMATS },
  appointmentCount: { label: 'Appointments', icon: 'calendar', tone: 'purple', ...COUNT_FORMATS },
  signedCount: { label: 'Signed', icon: 'ribbon', tone: 'success', ...COUNT_FORMATS },
  commission: {
    label: 'Commission',
    icon: 'cash',
    tone: 'teal',
    formatValue: formatCurrency,
    formatShortValue: formatCompactCurrency,
  },
  conversionRate: {
    label: 'Conversion',
    icon: 'trending-up',
    tone: 'lime',
    formatValue: formatPercent,
  },
};

const FUNNEL_STEPS = [
  { key: 'knockCount', label: 'Knocked', tone: 'blue' },
  { key: 'answeredKnockCount', label: 'Answered', tone: 'teal' },
  { key: 'interestedKnockCount', label: 'Interested', tone: 'amber' },
  { key: 'appointmentCount', label: 'Booked', tone: 'purple' },
  { key: 'signedCount', label: 'Signed', tone: 'success' },
];

// The hourly chart always spans these hours, and extends to any activity outside them.
const FIRST_CHART_HOUR = 9;
const LAST_CHART_HOUR = 20;

/**
 * `comparison` is relative to the previous step, and null if that step is absent or empty.
 * @param {Dashboard} dashboard
 */
export function buildFunnelSteps(dashboard) {
  const steps = FUNNEL_STEPS.map((step) => ({ ...step, count: dashboard[step.key] }));
  return steps.map((step, index) => {
    const previousStep = steps[index - 1];
    const comparison = previousStep?.count
      ? `${Math.round((step.count / previousStep.count) * 100)}% of ${previousStep.label.toLowerCase()}`
      : null;
    return { ...step, comparison };
  });
}

/** Sorts by `metricKey`, highest first. A null conversion rate sorts last. */
export function rankReps(repMetrics, metricKey) {
  return [...repMetrics].sort(
    (first, second) =>
      (second[metricKey] ?? -1) - (first[metricKey] ?? -1) ||
      first.displayName.localeCompare(second.displayName),
  );
}

/**
 * @param {Dashboard['timeSeries']} timeSeries
 * @returns {{label: string, axisLabel: string, value: number}[]}
 */
export function buildChartBars(timeSeries, metricKey) {
  if (isHourlySeries(timeSeries)) {
    return buildHourlyBars(timeSeries, metricKey);
  }
  const axisFormat = timeSeries.length > 7 ? 'MMM D' : 'ddd';
  return timeSeries.map((point) => ({
    label: dayjs(point.date).format('ddd, MMM D'),
    axisLabel: dayjs(point.date).format(axisFormat),
    value: point[metricKey],
  }));
}

export function isHourlySeries(timeSeries) {
  return timeSeries[0].hour !== null;
}

function buildHourlyBars(timeSeries, metricKey) {
  const activeHours = timeSeries.filter((point) => point[metricKey] > 0).map((point) => point.hour);
  const firstHour = Math.min(FIRST_CHART_HOUR, ...activeHours);
  const lastHour = Math.max(LAST_CHART_HOUR, ...activeHours);
  return timeSeries.slice(firstHour, lastHour + 1).map((point) => {
    const label = formatTimeOfDay(`${String(point.hour).padStart(2, '0')}:00`);
    return { label, axisLabel: label, value: point[metricKey] };
  });
}
