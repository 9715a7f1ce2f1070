import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { STAGE, STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { formatDate } from '../../lib/formatDate';
import { formatCurrency, formatExactCurrency, formatPercent } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { getLeadTitle } from '../../lib/lead';
import { commonStyles } from '../../styles/common';

// The precision that the server stores, so that value × rate reproduces the amount.
const RATE_FRACTION_DIGITS = 4;

export function CommissionLineCard({ line, isMemberShown }) {
  const navigation = useNavigation();
  const hasValue = line.dealValue !== null;

  return (
    <Card isCompact onPress={() => navigation.navigate('LeadDetail', { leadId: line.leadId })}>
      <View style={commonStyles.rowBetween}>
        <AppText variant="button" numberOfLines={2} style={commonStyles.fill}>
          {getLeadTitle({ name: line.leadName, address: line.address })}
        </AppText>
        <AppText variant="button">{formatExactCurrency(line.commission)}</AppText>
      </View>
      <AppText variant="secondary">
        {joinDetails([`Signed ${formatDate(line.signedAt)}`, isMemberShown && line.memberName])}
      </AppText>
      <View style={[commonStyles.rowBetween, styles.footer]}>
        <Badge
          label={line.stage === STAGE.LOST ? 'Since lost' : STAGE_LABELS[line.stage]}
          tone={STAGE_TONES[line.stage]}
        />
        <AppText
          variant="secondary"
          color={hasValue ? undefined : 'warning'}
          style={commonStyles.shrink}
        >
          {hasValue
            ? `${formatCurrency(line.dealValue)} × ${formatPercent(line.commissionRate, RATE_FRACTION_DIGITS)}`
            : 'No deal value yet'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.sm },
});
