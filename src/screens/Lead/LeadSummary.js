import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/ui/AppText';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { SummaryFigure } from '../../components/ui/SummaryFigure';
import { SPACING } from '../../constants/theme';
import { getShortAddress, splitAddress } from '../../lib/address';
import { MISSING_VALUE, formatCurrency, formatKilowatts } from '../../lib/formatNumber';
import { calculateCommission, getLeadTitle } from '../../lib/lead';
import { formatPhone } from '../../lib/phone';
import { selectMemberById } from '../../redux/selectors';
import { selectMember, selectTeam } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';
import { StageProgress } from './StageProgress';

function formatOptionalValue(value, formatValue) {
  return value === null ? MISSING_VALUE : formatValue(value);
}

export function LeadSummary({ lead, onChangeStage }) {
  const member = useSelector(selectMember);
  const team = useSelector(selectTeam);
  const owner = useSelector((state) => selectMemberById(state, lead.ownerId));
  // Without a name, the title is the street line.
  const address = lead.name ? getShortAddress(lead.address) : splitAddress(lead.address).locality;
  const contactDetails = [address, formatPhone(lead.phone), lead.email].filter(Boolean);

  return (
    <SummaryCard style={styles.card}>
      <View>
        <AppText role="heading" variant="metric" color="onSummary" numberOfLines={3}>
          {getLeadTitle(lead)}
        </AppText>
        <View style={[commonStyles.wrap, styles.contactDetails]}>
          {contactDetails.map((detail) => (
            <AppText
              key={detail}
              selectable
              variant="secondary"
              color="onSummarySecondary"
              style={commonStyles.shrink}
            >
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[commonStyles.wrap, styles.figures]}>
        <SummaryFigure
          label="Deal value"
          value={formatOptionalValue(lead.dealValue, formatCurrency)}
        />
        <SummaryFigure label="System" value={formatOptionalValue(lead.systemKw, formatKilowatts)} />
        {lead.ownerId === member.id ? (
          <SummaryFigure
            label="Commission"
            value={formatOptionalValue(calculateCommission(lead, member, team), formatCurrency)}
          />
        ) : (
          <SummaryFigure
            label="Rep"
            value={owner?.displayName ?? MISSING_VALUE}
            style={commonStyles.shrink}
          />
        )}
      </View>
      <StageProgress lead={lead} onPress={onChangeStage} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  contactDetails: { rowGap: 0, columnGap: SPACING.md },
  figures: { columnGap: SPACING.xl },
});
