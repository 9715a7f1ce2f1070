import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { SummaryFigure } from '../../components/ui/SummaryFigure';
import { Touchable } from '../../components/ui/Touchable';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { summarizeDay } from '../../lib/dailyActivity';
import { formatCount, formatNumber, formatPercent } from '../../lib/formatNumber';
import { selectAppointments, selectKnocks } from '../../redux/selectors';
import { selectTeam } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';

// Below this width, in points at the default text size, the figures do not fit beside the ring.
const MIN_WIDE_LAYOUT_WIDTH = 370;

export function KnockSummaryCard({ now }) {
  const navigation = useNavigation();
  const isWide = !useIsNarrowScreen(MIN_WIDE_LAYOUT_WIDTH);
  const goal = useSelector((state) => selectTeam(state).dailyKnockGoal);
  const knocks = useSelector(selectKnocks);
  const appointments = useSelector(selectAppointments);

  const summary = summarizeDay({ knocks, appointments, now });
  const progress = Math.floor((100 * summary.knockCount) / goal) / 100;

  return (
    <Touchable
      accessibilityLabel={describeSummary(summary, goal)}
      accessibilityHint="Opens the knock log and the doors to go back to"
      onPress={() => navigation.navigate('KnockLog')}
    >
      <SummaryCard>
        <View style={commonStyles.rowBetween}>
          <View style={commonStyles.fill}>
            <View style={styles.label}>
              <AppText variant="label" color="onSummarySecondary">
                Knocks today
              </AppText>
              <Icon name="chevron-forward" size={14} color="onSummarySecondary" />
            </View>
            <AppText variant="figure" color="onSummary">
              {formatNumber(summary.knockCount)}
            </AppText>
            {isWide && <DayFigures summary={summary} />}
          </View>
          <ProgressRing
            progress={progress}
            value={formatPercent(progress)}
            caption={`of ${goal}`}
          />
        </View>
        {!isWide && <DayFigures summary={summary} />}
      </SummaryCard>
    </Touchable>
  );
}

function DayFigures({ summary }) {
  return (
    <View style={styles.figures}>
      <SummaryFigure label="Answered" value={formatNumber(summary.answeredCount)} />
      <SummaryFigure label="Interested" value={formatNumber(summary.interestedCount)} />
      <SummaryFigure label="Booked" value={formatNumber(summary.bookedCount)} />
    </View>
  );
}

function describeSummary({ knockCount, answeredCount, interestedCount, bookedCount }, goal) {
  return (
    `${formatCount(knockCount, 'knock')} today, goal ${goal}. ` +
    `${answeredCount} answered, ${interestedCount} interested, ${bookedCount} booked`
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginTop: SPACING.sm },
});
