import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { formatCompactNumber, formatCount } from '../../lib/formatNumber';

export function CollapsedColumn({ column: { stage, leadCount }, onExpand }) {
  return (
    <Touchable
      accessibilityLabel={`Show ${formatCount(leadCount, 'lost deal')}`}
      onPress={onExpand}
      style={styles.column}
    >
      <AppText variant="control" numberOfLines={1}>
        {STAGE_LABELS[stage]}
      </AppText>
      <AppText variant="control" color={STAGE_TONES[stage]}>
        {formatCompactNumber(leadCount)}
      </AppText>
      <Icon name="expand-outline" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
});
