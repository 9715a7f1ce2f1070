import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTeamOverview } from '../../hooks/useTeamOverview';
import { selectDoNotKnockAddresses, selectTasks } from '../../redux/selectors';
import { selectIsManager } from '../../redux/sessionSlice';
import {
  describeDoNotKnockList,
  describeOverview,
  describeTasks,
  MANAGER_MENU,
  REP_MENU,
} from './destinations';

/** Returns the props of the tiles and rows that the member's role may open. */
export function useDestinations() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const overview = useTeamOverview();
  const menu = useSelector(selectIsManager) ? MANAGER_MENU : REP_MENU;
  const liveSubtitles = {
    Tasks: describeTasks(useSelector(selectTasks), now),
    DoNotKnock: describeDoNotKnockList(useSelector(selectDoNotKnockAddresses)),
    ...(overview && describeOverview(overview)),
  };

  function buildDestination(routeName) {
    const destination = menu.destinations[routeName];
    return {
      ...destination,
      subtitle: liveSubtitles[routeName] ?? destination.subtitle,
      onPress: () => navigation.navigate(routeName),
    };
  }

  return {
    tiles: menu.tileRouteNames.map(buildDestination),
    rows: menu.rowRouteNames.map(buildDestination),
  };
}
