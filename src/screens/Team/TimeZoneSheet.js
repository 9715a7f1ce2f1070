import { useState } from 'react';
import { View } from 'react-native';
import { useListTimeZonesQuery } from '../../api/teamApi';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { SearchField } from '../../components/ui/SearchField';
import { Sheet } from '../../components/ui/Sheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime } from '../../lib/formatDate';
import { joinDetails } from '../../lib/formatText';
import {
  formatTimeZone,
  getTimeZoneCity,
  getWallClockTime,
  searchTimeZones,
} from '../../lib/timeZones';

export function TimeZoneSheet({ selectedName, onSelect, onClose }) {
  return (
    <Sheet visible icon="globe-outline" title="Where does your team work?" onClose={onClose}>
      <TimeZoneSearch selectedName={selectedName} onSelect={onSelect} />
    </Sheet>
  );
}

// The search text is held inside the sheet: state that crosses its portal moves the cursor.
function TimeZoneSearch({ selectedName, onSelect }) {
  const timeZonesQuery = useListTimeZonesQuery();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField label="Search by city or zone" value={searchText} onChangeText={setSearchText} />
      <QueryView query={timeZonesQuery}>
        {({ timeZones }) => (
          <TimeZoneOptions
            timeZones={searchTimeZones(timeZones, searchText)}
            selectedName={selectedName}
            onSelect={onSelect}
          />
        )}
      </QueryView>
    </>
  );
}

function TimeZoneOptions({ timeZones, selectedName, onSelect }) {
  const now = useCurrentTime();

  if (timeZones.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="search"
        title="No matching time zone"
        message="Try a zone such as Central, or the biggest city in yours."
      />
    );
  }

  return (
    <View>
      {timeZones.map((timeZone) => (
        <ListRow
          key={timeZone.name}
          title={formatTimeZone(timeZone.name)}
          subtitle={joinDetails([
            getTimeZoneCity(timeZone.name),
            formatTime(getWallClockTime(timeZone, now)),
          ])}
          isSelected={timeZone.name === selectedName}
          onPress={() => onSelect(timeZone.name)}
        />
      ))}
    </View>
  );
}
