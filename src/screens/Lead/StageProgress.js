import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { PROGRESS_STAGES, STAGE_LABELS } from '../../constants/stages';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCount } from '../../lib/formatNumber';
import { getDaysInStage } from '../../lib/lead';
import { commonStyles } from '../../styles/common';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function StageProgress({ lead, onPress }) {
  const styles = useStyles();
  const dayCount = getDaysInStage(lead, useCurrentTime());
  const duration = dayCount === 0 ? 'Since today' : `${formatCount(dayCount, 'day')} in stage`;
  const stageIndex = PROGRESS_STAGES.indexOf(lead.stage);

  return (
    <Touchable
      accessibilityLabel={`Change stage: ${STAGE_LABELS[lead.stage]}, ${duration}`}
      onPress={onPress}
      style={styles.control}
    >
      <View style={styles.row}>
        {PROGRESS_STAGES.map((stage, index) => (
          <View
            key={stage}
            style={[styles.segment, index <= stageIndex && styles.reachedSegment]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="control" color="onSummary" style={commonStyles.shrink}>
          {STAGE_LABELS[lead.stage]}
        </AppText>
        <Icon name="chevron-down" size={16} color="onSummary" />
        <AppText variant="secondary" color="onSummarySecondary" style={styles.duration}>
          {duration}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { justifyContent: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.summaryTrack },
  reachedSegment: { backgroundColor: colors.accent },
  duration: { marginLeft: 'auto' },
}));
