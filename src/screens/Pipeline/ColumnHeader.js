import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { formatCompactCurrency, formatNumber } from '../../lib/formatNumber';
import { commonStyles } from '../../styles/common';
import { COLUMN_PADDING } from './boardGeometry';

export function ColumnHeader({ column: { stage, leadCount, totalDealValue }, onCollapse }) {
  return (
    <View style={[commonStyles.row, styles.header]}>
      <Icon name="ellipse" size={11} color={STAGE_TONES[stage]} />
      <AppText role="heading" variant="button" numberOfLines={1} style={commonStyles.shrink}>
        {STAGE_LABELS[stage]}
      </AppText>
      <Badge tone={STAGE_TONES[stage]} label={formatNumber(leadCount)} />
      <AppText variant="secondaryStrong" color="textSecondary" style={styles.total}>
        {totalDealValue >= 1 && formatCompactCurrency(totalDealValue)}
      </AppText>
      {onCollapse && (
        <IconButton
          variant="plain"
          icon="contract-outline"
          label="Hide lost deals"
          onPress={onCollapse}
          style={styles.collapseButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, minHeight: 48, paddingHorizontal: COLUMN_PADDING },
  total: { marginLeft: 'auto' },
  collapseButton: { marginRight: -SPACING.md },
});
