import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { STAGE, STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { formatRate } from '../../lib/commissionRate';
import { formatDate } from '../../lib/formatDate';
import { formatCurrency, formatExactCurrency } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { getLeadTitle } from '../../lib/lead';
import { commonStyles } from '../../styles/common';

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
            ? `${formatCurrency(line.dealValue)} × ${formatRate(line.commissionRate)}`
            : 'No deal value yet'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.sm },
});
