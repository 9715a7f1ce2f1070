import { APPOINTMENT_STATUS } from '../constants/appointments';
import { useCalendarRecords } from '../hooks/useCalendarRecords';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDisclosure } from '../hooks/useDisclosure';
import { formatAppointmentDuration, getAppointmentBadge } from '../lib/appointments';
import { formatDayAndTime } from '../lib/formatDate';
import { joinDetails } from '../lib/formatText';
import { AppointmentSheet } from './AppointmentSheet';
import { Banner } from './ui/Banner';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';

/** The lead's scheduled appointments. Those with an outcome are on the timeline. */
export function LeadAppointments({ lead }) {
  const now = useCurrentTime();
  const sheet = useDisclosure();
  const { records, error, refetch } = useCalendarRecords('appointments', lead.ownerId, {
    leadId: lead.id,
  });
  const appointments = records.filter(
    ({ leadId, status }) => leadId === lead.id && status === APPOINTMENT_STATUS.SCHEDULED,
  );

  return (
    <>
      {error && (
        <Banner
          icon="calendar-outline"
          message="Couldn’t load appointments."
          actionLabel="Retry"
          onAction={refetch}
        />
      )}
      {appointments.length > 0 && (
        <ListGroup>
          {appointments.map((appointment) => (
            <ListRow
              key={appointment.id}
              icon="calendar"
              tone="blue"
              title={formatDayAndTime(appointment.start, now)}
              subtitle={joinDetails([
                `${formatAppointmentDuration(appointment)} appointment`,
                getAppointmentBadge(appointment, { now })?.label,
              ])}
              onPress={() => sheet.open(appointment)}
            />
          ))}
        </ListGroup>
      )}
      <AppointmentSheet sheet={sheet} hasLeadActions={false} />
    </>
  );
}
