import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDisclosure } from '../hooks/useDisclosure';
import { useExternalApps } from '../hooks/useExternalApps';
import { useLead } from '../hooks/useLead';
import { getStreetLine } from '../lib/address';
import {
  filterAppointmentsByDate,
  getAppointmentBadge,
  getAppointmentTitle,
  isCancelled,
  isUpcoming,
} from '../lib/appointments';
import { formatInlineDayAndTime, formatRelativeTime } from '../lib/formatDate';
import { joinDetails, preventWrapping } from '../lib/formatText';
import { selectAppointments } from '../redux/selectors';
import { AppointmentSheet } from './AppointmentSheet';
import { AppointmentTime } from './AppointmentTime';
import { Badge } from './ui/Badge';
import { IconButton } from './ui/IconButton';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';
import { SectionHeader } from './ui/SectionHeader';

export function TodayAppointments() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const sheet = useDisclosure();
  const appointments = useSelector(selectAppointments);
  const todayAppointments = filterAppointmentsByDate(appointments, now).filter(
    (appointment) => !isCancelled(appointment),
  );
  const nextAppointment = appointments.find((appointment) => isUpcoming(appointment, now));

  return (
    <>
      <SectionHeader title="Appointments" />
      <ListGroup>
        {todayAppointments.map((appointment) => (
          <TodayAppointmentRow
            key={appointment.id}
            appointment={appointment}
            isNext={appointment === nextAppointment}
            now={now}
            onPress={() => sheet.open(appointment)}
          />
        ))}
        {todayAppointments.length === 0 && (
          <ListRow
            icon="calendar"
            tone="purple"
            title="Nothing booked today"
            subtitle={
              nextAppointment
                ? `Next: ${formatInlineDayAndTime(nextAppointment.start, now)}`
                : 'Open your calendar to book'
            }
            onPress={() => navigation.navigate('Calendar')}
          />
        )}
      </ListGroup>
      <AppointmentSheet sheet={sheet} />
    </>
  );
}

function TodayAppointmentRow({ appointment, isNext, now, onPress }) {
  const { lead } = useLead(appointment.leadId);
  const { openDirections } = useExternalApps();
  const title = getAppointmentTitle(lead);
  const isScheduled = isUpcoming(appointment, now);

  return (
    <ListRow
      leading={<AppointmentTime start={appointment.start} />}
      title={title}
      subtitle={joinDetails([
        lead?.name && getStreetLine(lead.address),
        isNext && preventWrapping(formatRelativeTime(appointment.start, now)),
        isScheduled && appointment.isPending && 'Queued',
      ])}
      trailing={isScheduled ? null : <Badge {...getAppointmentBadge(appointment, { now })} />}
      action={
        isScheduled && lead?.address ? (
          <IconButton
            icon="navigate"
            label={`Directions to ${title}`}
            variant="tinted"
            onPress={() => openDirections(lead.address)}
          />
        ) : null
      }
      onPress={onPress}
    />
  );
}
