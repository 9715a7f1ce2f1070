import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { METRICS } from '../../lib/dashboardMetrics';
import { commonStyles } from '../../styles/common';

/** A card whose header has a menu that chooses which of `metricKeys` it shows. */
export function MetricCard({ title, menuTitle, metricKeys, metricKey, onChangeMetric, children }) {
  const menu = useDisclosure();
  const actions = metricKeys.map((key) => ({
    label: METRICS[key].label,
    icon: METRICS[key].icon,
    tone: METRICS[key].tone,
    isSelected: key === metricKey,
    onPress: () => onChangeMetric(key),
  }));

  return (
    <Card style={styles.card}>
      <View style={commonStyles.rowBetween}>
        <AppText variant="bodyStrong" role="heading" style={commonStyles.shrink}>
          {title}
        </AppText>
        <Touchable
          accessibilityLabel={`${menuTitle}: ${METRICS[metricKey].label}`}
          onPress={() => menu.open()}
          style={styles.menuButton}
        >
          <AppText variant="control" color="primary">
            {METRICS[metricKey].label}
          </AppText>
          <Icon name="chevron-down" size={16} color="primary" />
        </Touchable>
      </View>
      {children}
      <ActionSheet
        visible={menu.visible}
        onClose={menu.close}
        title={menuTitle}
        actions={actions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  menuButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
