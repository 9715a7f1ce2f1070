import { StyleSheet, View } from 'react-native';
import { AppointmentTime } from '../../components/AppointmentTime';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { SPACING } from '../../constants/theme';
import { useLead } from '../../hooks/useLead';
import { getStreetLine } from '../../lib/address';
import {
  formatAppointmentDuration,
  getAppointmentBadge,
  getAppointmentTitle,
  isCancelled,
} from '../../lib/appointments';
import { formatTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import { commonStyles } from '../../styles/common';

export function AppointmentCard({ appointment, isNext, now, onPress }) {
  const { lead } = useLead(appointment.leadId);
  const title = getAppointmentTitle(lead);
  const badge = getAppointmentBadge(appointment, { now, isNext });
  const details = joinDetails([
    lead?.name && getStreetLine(lead.address),
    formatAppointmentDuration(appointment),
  ]);

  return (
    <View style={styles.row}>
      <AppointmentTime start={appointment.start} />
      <Card
        isCompact
        accessibilityLabel={joinDetails([
          title,
          formatTime(appointment.start),
          details,
          badge?.label,
        ])}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.heading}>
          <AppText
            variant="button"
            numberOfLines={2}
            style={[commonStyles.shrink, isCancelled(appointment) && styles.cancelled]}
          >
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {details}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
  card: { flex: 1, gap: 2 },
  heading: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
