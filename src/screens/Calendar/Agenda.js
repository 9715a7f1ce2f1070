import { Fragment } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { filterAppointmentsByDate, isUpcoming } from '../../lib/appointments';
import { getDateKey, getWeekDates } from '../../lib/calendarDates';
import { formatLongDate } from '../../lib/formatDate';
import { AppointmentCard } from './AppointmentCard';
import { NowLine } from './NowLine';

/** The appointments of the selected day or week. */
export function Agenda({ appointments, view, selectedDate, now, onBook, onOpenAppointment }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isWeek = view === 'week';
  const days = (isWeek ? getWeekDates(selectedDate) : [selectedDate])
    .map((date) => ({
      date,
      isToday: date === getDateKey(now),
      appointments: filterAppointmentsByDate(appointments, date),
    }))
    .filter((day) => day.appointments.length > 0);

  if (days.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        isCompact={isNarrowScreen}
        title={isWeek ? 'Nothing booked this week' : 'Nothing booked this day'}
        message="Appointments that you or the call agent book show up here."
        actionLabel="Book appointment"
        onAction={onBook}
      />
    );
  }
  return days.map((day) => (
    <Fragment key={day.date}>
      {isWeek && <SectionHeader title={day.isToday ? 'Today' : formatLongDate(day.date)} />}
      <DayAgenda day={day} now={now} onOpenAppointment={onOpenAppointment} />
    </Fragment>
  ));
}

function DayAgenda({ day, now, onOpenAppointment }) {
  const startedAppointments = day.appointments.filter(({ start }) => Date.parse(start) <= now);
  const laterAppointments = day.appointments.slice(startedAppointments.length);
  const nextAppointment = laterAppointments.find((appointment) => isUpcoming(appointment, now));

  const renderAppointment = (appointment) => (
    <AppointmentCard
      key={appointment.id}
      appointment={appointment}
      isNext={day.isToday && appointment === nextAppointment}
      now={now}
      onPress={() => onOpenAppointment(appointment)}
    />
  );

  return (
    <>
      {startedAppointments.map(renderAppointment)}
      {day.isToday && <NowLine />}
      {laterAppointments.map(renderAppointment)}
    </>
  );
}
