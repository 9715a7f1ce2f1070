import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { commonStyles } from '../../styles/common';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';

/** One figure with its icon. Tiles share the width of their row equally. */
export function MetricTile({ icon, tone, value, label, onPress }) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card
      accessible
      accessibilityLabel={`${label}: ${value}`}
      onPress={onPress}
      style={[!isNarrowScreen && commonStyles.row, styles.tile]}
    >
      <IconCircle icon={icon} tone={tone} />
      <View style={commonStyles.shrink}>
        <AppText variant="metric" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
});
