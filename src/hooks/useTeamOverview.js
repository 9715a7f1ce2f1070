import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useGetTeamOverviewQuery } from '../api/teamApi';
import { selectIsManager } from '../redux/sessionSlice';

/** Returns a manager's team overview, or undefined until it has loaded. */
export function useTeamOverview() {
  const isManager = useSelector(selectIsManager);
  // Tabs stay mounted, and a subscribed live query is refetched after every teammate's knock.
  const isFocused = useIsFocused();
  return useGetTeamOverviewQuery(undefined, { skip: !isManager || !isFocused }).data;
}
