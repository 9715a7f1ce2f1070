import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { TabHeader } from '../../components/ui/TabHeader';
import { ROLE_LABELS } from '../../constants/roles';
import { SPACING } from '../../constants/theme';
import { useRefresh } from '../../hooks/useRefresh';
import { joinDetails } from '../../lib/formatText';
import { selectMember, selectTeam } from '../../redux/sessionSlice';
import { DestinationTile } from './DestinationTile';
import { useDestinations } from './useDestinations';

export function MoreScreen() {
  const team = useSelector(selectTeam);
  const { role } = useSelector(selectMember);
  const { tiles, rows } = useDestinations();
  const refresh = useRefresh();

  return (
    <ScrollScreen
      header={<TabHeader title="More" subtitle={joinDetails([team.name, ROLE_LABELS[role]])} />}
      refresh={refresh}
    >
      <OfflineBanner />
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <DestinationTile key={tile.title} {...tile} />
        ))}
      </View>
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
