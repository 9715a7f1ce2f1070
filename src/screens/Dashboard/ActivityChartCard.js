import { buildChartBars, isHourlySeries, METRICS } from '../../lib/dashboardMetrics';
import { BarChart } from './BarChart';
import { MetricCard } from './MetricCard';

const METRIC_KEYS = ['knockCount', 'leadCount', 'appointmentCount', 'signedCount', 'commission'];

export function ActivityChartCard({ timeSeries, metricKey, onChangeMetric }) {
  const isHourly = isHourlySeries(timeSeries);

  return (
    <MetricCard
      title={isHourly ? 'Per hour' : 'Per day'}
      menuTitle="Chart"
      metricKeys={METRIC_KEYS}
      metricKey={metricKey}
      onChangeMetric={onChangeMetric}
    >
      <BarChart
        bars={buildChartBars(timeSeries, metricKey)}
        metric={METRICS[metricKey]}
        isLastBarCurrent={!isHourly}
      />
    </MetricCard>
  );
}
