import { useCalendars } from 'expo-localization';
import { useSelector } from 'react-redux';
import { formatTimeZone } from '../../lib/timeZones';
import { describeWorkingHours } from '../../lib/workingHours';
import { selectMember, selectTeam } from '../../redux/sessionSlice';

/** `teamZoneName` is set only if the phone's time zone differs from the team's. */
export function useWorkingHours() {
  const { workDays, workStart, workEnd } = useSelector(selectMember);
  const { timeZone } = useSelector(selectTeam);
  const [deviceCalendar] = useCalendars();

  const workingHours = { workDays, workStart, workEnd };
  const teamZoneName = deviceCalendar.timeZone === timeZone ? null : formatTimeZone(timeZone);
  const zoneSuffix = teamZoneName ? ` (${teamZoneName})` : '';
  return {
    workingHours,
    teamZoneName,
    description: describeWorkingHours(workingHours) + zoneSuffix,
  };
}
