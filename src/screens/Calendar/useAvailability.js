import dayjs from 'dayjs';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useCalendarRecords } from '../../hooks/useCalendarRecords';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLead } from '../../hooks/useLead';
import { listFreeStartTimes } from '../../lib/appointmentSlots';
import { findOverlappingAppointments } from '../../lib/appointments';
import { selectMemberById } from '../../redux/selectors';
import { selectMember } from '../../redux/sessionSlice';

/** Compares a proposed time with the other appointments of the lead's owner. */
export function useAvailability({ appointmentId, leadId, start, durationMinutes }) {
  const now = useCurrentTime();
  const [openedAt] = useState(Date.now);
  const member = useSelector(selectMember);
  const repId = useLead(leadId).lead?.ownerId ?? member.id;
  const rep = useSelector((state) => selectMemberById(state, repId));
  const { records, error } = useCalendarRecords('appointments', repId, {
    memberId: repId,
    endsAfter: dayjs(start).startOf('day').toISOString(),
    startsBefore: dayjs(start).add(durationMinutes, 'minute').endOf('day').toISOString(),
  });

  // The form stays mounted briefly after it queues its appointment, which must not overlap itself.
  const isFromThisForm = ({ id, isPending, createdAt }) =>
    id === appointmentId || (isPending && Date.parse(createdAt) >= openedAt);
  const appointments = records.filter((appointment) => !isFromThisForm(appointment));

  return {
    teammate: repId === member.id ? undefined : rep,
    error,
    isInPast: start < now,
    overlappingAppointments: findOverlappingAppointments(appointments, { start, durationMinutes }),
    freeStartTimes: error
      ? []
      : listFreeStartTimes({
          appointments,
          workingHours: member,
          date: start,
          durationMinutes,
          now,
        }),
  };
}
