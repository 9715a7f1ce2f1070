import { buildDashboard, buildHourlySeries, buildRepMetrics } from '../../test/dashboardFactories';
import { buildChartBars, buildFunnelSteps, rankReps } from './dashboardMetrics';

describe('buildFunnelSteps', () => {
  it('compares each step with the previous one unless that is empty', () => {
    const dashboard = buildDashboard({ knockCount: 40, answeredKnockCount: 10, signedCount: 1 });

    const comparisons = buildFunnelSteps(dashboard).map((step) => step.comparison);

    expect(comparisons).toEqual([null, '25% of knocked', '0% of answered', null, null]);
  });
});

describe('rankReps', () => {
  it('sorts a null conversion rate after a rate of zero', () => {
    const reps = [null, 0, 0.5].map((conversionRate) => buildRepMetrics({ conversionRate }));

    expect(rankReps(reps, 'conversionRate').map((rep) => rep.conversionRate)).toEqual([
      0.5,
      0,
      null,
    ]);
  });
});

describe('buildChartBars', () => {
  it.each([
    [{}, ['9 AM', '8 PM']],
    [{ 0: { knockCount: 1 }, 23: { knockCount: 1 } }, ['12 AM', '11 PM']],
  ])('spans the daytime hours and any activity outside them: %j', (activity, expectedLabels) => {
    const bars = buildChartBars(buildHourlySeries(activity), 'knockCount');

    expect([bars[0].label, bars.at(-1).label]).toEqual(expectedLabels);
  });
});
