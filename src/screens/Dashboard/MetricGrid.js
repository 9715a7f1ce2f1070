import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MetricTile } from '../../components/ui/MetricTile';
import { STAGE } from '../../constants/stages';
import { METRICS } from '../../lib/dashboardMetrics';
import { commonStyles } from '../../styles/common';

export function MetricGrid({ dashboard, filter }) {
  const navigation = useNavigation();
  const destinations = getDestinations(dashboard, filter);

  function renderTile(metricKey) {
    const { label, icon, tone, formatValue } = METRICS[metricKey];
    const destination = destinations[metricKey];
    return (
      <MetricTile
        icon={icon}
        tone={tone}
        label={label}
        value={formatValue(dashboard[metricKey])}
        onPress={destination && (() => navigation.navigate(destination.name, destination.params))}
      />
    );
  }

  return (
    <>
      <View style={commonStyles.row}>
        {renderTile('knockCount')}
        {renderTile('leadCount')}
      </View>
      <View style={commonStyles.row}>
        {renderTile('appointmentCount')}
        {renderTile('signedCount')}
      </View>
    </>
  );
}

function getDestinations(dashboard, filter) {
  const { scope } = filter;
  // The knock log and the calendar list only the member's own records.
  const includesTeammates = dashboard.repMetrics.length > 1;
  return {
    knockCount: includesTeammates ? undefined : { name: 'KnockLog' },
    leadCount: { name: 'Pipeline', params: { scope, stage: STAGE.KNOCKED } },
    appointmentCount: includesTeammates
      ? { name: 'Pipeline', params: { scope, stage: STAGE.APPOINTMENT_SET } }
      : { name: 'Calendar' },
    signedCount: { name: 'CommissionStatement', params: filter },
  };
}
