import { useNavigation } from '@react-navigation/native';
import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { QueuedBadge } from '../../components/QueuedBadge';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { STAGE, STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { splitAddress } from '../../lib/address';
import { formatCount, formatKilowatts } from '../../lib/formatNumber';
import { getFirstName } from '../../lib/formatText';
import { getDaysInStage, getLeadTitle, isLeadStale } from '../../lib/lead';
import { selectLeadInterest } from '../../redux/interestSelectors';
import { selectMemberById } from '../../redux/selectors';
import { commonStyles } from '../../styles/common';

/** What every card on the screen shares: `{startOfToday, isOwnerShown, openStagePicker}`. */
export const LeadCardContext = createContext(null);

export const LeadCard = memo(function LeadCard({ lead, isStageShown = false, ...cardProps }) {
  const navigation = useNavigation();
  const { startOfToday, isOwnerShown, openStagePicker } = useContext(LeadCardContext);
  const owner = useSelector((state) => isOwnerShown && selectMemberById(state, lead.ownerId));
  // Knocked holds every answered door, whatever its result.
  const interest = useSelector(
    (state) => lead.stage === STAGE.KNOCKED && selectLeadInterest(state, lead.id),
  );
  const title = getLeadTitle(lead);
  const { streetLine, locality } = splitAddress(lead.address);
  const subtitle =
    title === streetLine ? locality || 'No name yet' : streetLine || 'No address yet';
  const dayCount = getDaysInStage(lead, startOfToday);

  return (
    <View>
      <Card
        isCompact
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
        style={styles.card}
        {...cardProps}
      >
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
        <View style={[commonStyles.wrap, styles.badges]}>
          {isStageShown && (
            <Badge tone={STAGE_TONES[lead.stage]} label={STAGE_LABELS[lead.stage]} />
          )}
          {interest && !isStageShown && <Badge tone={interest.tone} label={interest.label} />}
          {Boolean(lead.lostReason) && <Badge tone="danger" label={lead.lostReason} />}
          {lead.systemKw > 0 && (
            <Badge tone="primary" icon="flash" label={formatKilowatts(lead.systemKw)} />
          )}
          <Badge
            tone={isLeadStale(lead, startOfToday) ? 'warning' : 'neutral'}
            icon="time-outline"
            label={dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')}
          />
          {owner && <Badge label={getFirstName(owner.displayName)} />}
          {lead.isPending && <QueuedBadge />}
        </View>
      </Card>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Move ${title}`}
        onPress={() => openStagePicker(lead)}
        style={styles.moveButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md },
  title: { marginRight: SPACING.xxxl },
  badges: { gap: SPACING.xs, marginTop: SPACING.sm },
  moveButton: { position: 'absolute', top: 0, right: 0 },
});
