import { useSelector } from 'react-redux';
import { AppointmentSheet } from '../../components/AppointmentSheet';
import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { APPOINTMENT_STATUS } from '../../constants/appointments';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getStreetLine } from '../../lib/address';
import { getAppointmentBadge } from '../../lib/appointments';
import { formatDayAndTime } from '../../lib/formatDate';
import { getFirstName, joinDetails } from '../../lib/formatText';
import { selectMemberById } from '../../redux/selectors';
import { AnswerList } from './AnswerList';
import { CallerRow } from './CallerRow';

export function CallSummaryCard({ call, onOpenLead }) {
  return (
    <ListGroup>
      <CallerRow call={call} hasDuration onPress={onOpenLead} />
      {call.appointment && <AppointmentRow appointment={call.appointment} lead={call.lead} />}
      {call.voicemailTranscript !== null && (
        <ListRow
          icon="recording"
          tone="amber"
          title="Voicemail"
          subtitle={`“${call.voicemailTranscript}”`}
          subtitleLineCount={0}
        />
      )}
      {call.answers.length > 0 && <AnswerList answers={call.answers} />}
    </ListGroup>
  );
}

function AppointmentRow({ appointment, lead }) {
  const now = useCurrentTime();
  const sheet = useDisclosure();
  const rep = useSelector((state) => selectMemberById(state, appointment.repId));
  const isScheduled = appointment.status === APPOINTMENT_STATUS.SCHEDULED;

  return (
    <>
      <ListRow
        icon="calendar"
        tone="purple"
        title={formatDayAndTime(appointment.start, now)}
        subtitle={joinDetails([
          rep && `With ${getFirstName(rep.displayName)}`,
          getStreetLine(lead.address),
        ])}
        trailing={!isScheduled && <Badge {...getAppointmentBadge(appointment, { now })} />}
        onPress={() => sheet.open(appointment)}
      />
      <AppointmentSheet sheet={sheet} />
    </>
  );
}
