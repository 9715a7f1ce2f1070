import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/ui/Badge';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getCity, getStreetLine } from '../../lib/address';
import { formatInlineDay, formatTime } from '../../lib/formatDate';
import { formatCount } from '../../lib/formatNumber';
import { joinDetails } from '../../lib/formatText';
import { buildReturnRoute, suggestDayPart } from '../../lib/returnVisits';
import { GroupedList } from './GroupedList';

function buildStreetGroup({ name, visits }) {
  return {
    title: joinDetails([name, getCity(visits[0].address)]),
    summary: formatCount(visits.length, 'door'),
    rows: visits,
  };
}

export function ReturnVisitList({ streets, ...listProps }) {
  const navigation = useNavigation();

  function renderRow(visit, index, visits) {
    const startKnock = () =>
      navigation.navigate('KnockCapture', {
        address: visit.address,
        returnRoute: buildReturnRoute(visits, index),
      });
    return <ReturnVisitRow visit={visit} onPress={startKnock} />;
  }

  return (
    <GroupedList
      {...listProps}
      groups={streets.map(buildStreetGroup)}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          icon="walk"
          title="No doors to go back to"
          message="Doors you mark Not home wait here, by street, until someone answers."
        />
      }
    />
  );
}

function ReturnVisitRow({ visit: { address, attemptTimes }, onPress }) {
  const isNarrowScreen = useIsNarrowScreen();
  const dayPart = suggestDayPart(attemptTimes);
  const suggestion = dayPart && `Try ${dayPart}`;
  const attempts = joinDetails([
    formatCount(attemptTimes.length, 'try', 'tries'),
    attemptTimes.map((time) => formatTime(time)).join(', '),
  ]);
  const lastDay = `Last try ${formatInlineDay(attemptTimes[attemptTimes.length - 1])}`;

  return (
    <ListRow
      title={getStreetLine(address)}
      subtitle={`${attempts}\n${joinDetails([lastDay, isNarrowScreen && suggestion])}`}
      subtitleLineCount={3}
      trailing={!isNarrowScreen && suggestion && <Badge tone="primary" label={suggestion} />}
      hasChevron
      accessibilityHint="Starts a knock at this door"
      onPress={onPress}
    />
  );
}
