import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DASHBOARD_TAG } from '../../api/baseApi';
import { useGetDashboardQuery } from '../../api/dashboardApi';
import { OfflineBanner } from '../../components/OfflineBanner';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TabHeader } from '../../components/ui/TabHeader';
import { usePauseOnBlur } from '../../hooks/usePauseOnBlur';
import { useRefresh } from '../../hooks/useRefresh';
import { PERIOD_OPTIONS, SCOPE_LABELS } from '../../lib/dashboardMetrics';
import { formatInlineDayAndTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { selectIsOnline, selectIsRealtimeConnected } from '../../redux/connectionSlice';
import { selectIsManager } from '../../redux/sessionSlice';
import { ActivityChartCard } from './ActivityChartCard';
import { CommissionCard } from './CommissionCard';
import { DashboardSkeleton } from './DashboardSkeleton';
import { FunnelCard } from './FunnelCard';
import { MetricGrid } from './MetricGrid';
import { RepBreakdownCard } from './RepBreakdownCard';

export function DashboardScreen() {
  const isManager = useSelector(selectIsManager);
  const refresh = useRefresh();
  const [period, setPeriod] = useState('7d');
  const [isTeamSelected, setIsTeamSelected] = useState(true);
  // The cards unmount while another period loads, so their selections are held here.
  const [chartMetricKey, setChartMetricKey] = useState('knockCount');
  const [sortMetricKey, setSortMetricKey] = useState('knockCount');
  const isTeam = isManager && isTeamSelected;
  const filter = { period, scope: isTeam ? 'team' : 'own' };
  const query = useGetDashboardQuery(filter);
  usePauseOnBlur(DASHBOARD_TAG);
  const updateStatus = useUpdateStatus(query);

  return (
    <ScrollScreen
      refresh={refresh}
      header={
        <TabHeader
          title="Dashboard"
          subtitle={joinDetails([SCOPE_LABELS[filter.scope], updateStatus])}
        >
          {isManager && (
            <IconButton
              icon={isTeam ? 'people-outline' : 'person-outline'}
              label={isTeam ? 'Show my numbers' : 'Show the whole team'}
              onPress={() => setIsTeamSelected(!isTeam)}
            />
          )}
        </TabHeader>
      }
    >
      <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      {!query.error && <OfflineBanner />}
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <CommissionCard dashboard={dashboard} filter={filter} />
            <MetricGrid dashboard={dashboard} filter={filter} />
            <ActivityChartCard
              timeSeries={dashboard.timeSeries}
              metricKey={chartMetricKey}
              onChangeMetric={setChartMetricKey}
            />
            {dashboard.repMetrics.length > 1 && (
              <RepBreakdownCard
                repMetrics={dashboard.repMetrics}
                metricKey={sortMetricKey}
                onChangeMetric={setSortMetricKey}
              />
            )}
            <FunnelCard dashboard={dashboard} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

/** Returns the time of figures that cannot be refreshed, "live" for pushed updates, or null. */
function useUpdateStatus({ currentData: dashboard, error }) {
  const isOnline = useSelector(selectIsOnline);
  const isLive = useSelector(selectIsRealtimeConnected);

  if (isOnline && !error) return isLive ? 'live' : null;
  return dashboard ? `as of ${formatInlineDayAndTime(dashboard.fetchedAt)}` : null;
}
