import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { getFractionOfMaximum } from '../../lib/barChartLayout';
import { METRICS, rankReps } from '../../lib/dashboardMetrics';
import { BarRow } from './BarRow';
import { MetricCard } from './MetricCard';

const COLLAPSED_ROW_COUNT = 6;

export function RepBreakdownCard({ repMetrics, metricKey, onChangeMetric }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedReps = rankReps(repMetrics, metricKey);
  const values = rankedReps.map((rep) => rep[metricKey] ?? 0);

  return (
    <MetricCard
      title="By rep"
      menuTitle="Sort reps by"
      metricKeys={Object.keys(METRICS)}
      metricKey={metricKey}
      onChangeMetric={onChangeMetric}
    >
      {(isExpanded ? rankedReps : rankedReps.slice(0, COLLAPSED_ROW_COUNT)).map((rep, index) => (
        <Touchable
          key={rep.memberId}
          accessibilityHint="Opens this rep’s deals"
          onPress={() => navigation.navigate('Pipeline', { scope: 'team', ownerId: rep.memberId })}
        >
          <BarRow
            label={rep.displayName}
            detail={rep.active ? undefined : 'Left the team'}
            value={METRICS[metricKey].formatValue(rep[metricKey])}
            progress={getFractionOfMaximum(values[index], values)}
          />
        </Touchable>
      ))}
      {rankedReps.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${rankedReps.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </MetricCard>
  );
}
