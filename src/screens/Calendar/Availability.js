import { Banner } from '../../components/ui/Banner';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useLead } from '../../hooks/useLead';
import { getAppointmentTitle } from '../../lib/appointments';
import { getTimeOfDay } from '../../lib/calendarDates';
import { formatInlineDay, formatTime, formatTimeOfDay } from '../../lib/formatDate';
import { preventWrapping } from '../../lib/formatText';

/** Warnings about the chosen time, and the free hours of that day. */
export function Availability({ availability, start, onChangeStart }) {
  const { teammate, error, isInPast, overlappingAppointments, freeStartTimes } = availability;
  const freeTimeOptions = freeStartTimes.map((freeStart) => ({
    value: freeStart.getTime(),
    label: formatTimeOfDay(getTimeOfDay(freeStart)),
  }));

  return (
    <>
      {overlappingAppointments.map((appointment) => (
        <OverlapWarning key={appointment.id} appointment={appointment} />
      ))}
      {isInPast && <Banner icon="time-outline" message="This time has already passed." />}
      {error && <Banner icon="cloud-offline-outline" message="Couldn’t check for overlaps." />}
      {teammate && (
        <Banner
          tone="primary"
          icon="person-outline"
          message={`This goes on ${teammate.displayName}’s calendar.`}
        />
      )}
      {freeTimeOptions.length > 0 && (
        <>
          <SectionHeader title={`Free ${formatInlineDay(start)}`} />
          <ChipGroup
            options={freeTimeOptions}
            value={start.getTime()}
            onChange={(time) => onChangeStart(new Date(time))}
          />
        </>
      )}
    </>
  );
}

function OverlapWarning({ appointment }) {
  const { lead } = useLead(appointment.leadId);
  const times = `${formatTime(appointment.start)} – ${formatTime(appointment.end)}`;
  return (
    <Banner
      icon="warning-outline"
      title="Overlaps another appointment."
      message={`${getAppointmentTitle(lead)}, ${preventWrapping(times)}`}
    />
  );
}
