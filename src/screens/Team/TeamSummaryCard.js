import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { SummaryFigure } from '../../components/ui/SummaryFigure';
import { formatRate } from '../../lib/commissionRate';
import { formatCount, formatNumber } from '../../lib/formatNumber';
import { listActiveMembers } from '../../lib/members';
import { formatTimeZone } from '../../lib/timeZones';
import { selectMembers } from '../../redux/selectors';
import { selectTeam } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';

export function TeamSummaryCard() {
  const team = useSelector(selectTeam);
  const members = listActiveMembers(useSelector(selectMembers));

  return (
    <SummaryCard style={commonStyles.stack}>
      <View>
        <AppText variant="metric" color="onSummary" numberOfLines={2}>
          {team.name}
        </AppText>
        <AppText variant="secondary" color="onSummarySecondary">
          {formatTimeZone(team.timeZone)}
        </AppText>
      </View>
      <View style={[commonStyles.wrap, commonStyles.rowBetween]}>
        <SummaryFigure label="Members" value={formatNumber(members.length)} />
        <SummaryFigure label="Default rate" value={formatRate(team.defaultCommissionRate)} />
        <SummaryFigure label="Daily goal" value={formatCount(team.dailyKnockGoal, 'knock')} />
      </View>
    </SummaryCard>
  );
}
