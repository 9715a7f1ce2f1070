import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { Touchable } from '../../components/ui/Touchable';
import { SPACING } from '../../constants/theme';
import { formatCount, formatCurrency, formatNumber, formatPercent } from '../../lib/formatNumber';
import { commonStyles } from '../../styles/common';
import { FittedFigure } from './FittedFigure';

export function CommissionCard({ dashboard, filter }) {
  const navigation = useNavigation();
  const { commission, lostCommission, conversionRate, leadCount, signedCount } = dashboard;

  return (
    <Touchable
      accessibilityHint="Opens the commission statement"
      onPress={() => navigation.navigate('CommissionStatement', filter)}
    >
      <SummaryCard>
        <View style={commonStyles.row}>
          <View style={commonStyles.fill}>
            <View style={styles.label}>
              <AppText variant="label" color="onSummarySecondary">
                Commission
              </AppText>
              <Icon name="chevron-forward" size={14} color="onSummarySecondary" />
            </View>
            <FittedFigure text={formatCurrency(commission)} />
            <AppText variant="secondary" color="onSummarySecondary">
              {formatNumber(signedCount)} signed of {formatCount(leadCount, 'new lead')}
            </AppText>
            {lostCommission > 0 && (
              <AppText variant="secondary" color="onSummarySecondary">
                {formatCurrency(lostCommission)} is on deals since lost
              </AppText>
            )}
          </View>
          <ProgressRing
            progress={conversionRate ?? 0}
            value={formatPercent(conversionRate)}
            caption="conversion"
          />
        </View>
      </SummaryCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
