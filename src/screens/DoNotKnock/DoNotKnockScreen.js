import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { DoNotKnockSheet } from '../../components/DoNotKnockSheet';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { StackHeader } from '../../components/ui/StackHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatCount } from '../../lib/formatNumber';
import { searchLeads } from '../../lib/leadSearch';
import { selectAreRecordsLoaded, selectDoNotKnockAddresses } from '../../redux/selectors';
import { selectIsManager } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';
import { DoNotKnockRow } from './DoNotKnockRow';
import { PasteListSheet } from './PasteListSheet';

const EMPTY_LIST_STATE = {
  icon: 'hand-left',
  title: 'No doors on the list',
  message: 'Add a home that asked not to be visited. Every rep gets a warning there, even offline.',
};
const NO_RESULTS_STATE = {
  icon: 'search',
  title: 'No matching address',
  message: 'Check the spelling, or search by the street name alone.',
};

export function DoNotKnockScreen() {
  const isManager = useSelector(selectIsManager);
  const areRecordsLoaded = useSelector(selectAreRecordsLoaded);
  const records = useSelector(selectDoNotKnockAddresses);
  const [query, setQuery] = useState('');
  const matchingRecords = useMemo(() => searchLeads(records, query), [records, query]);
  const addSheet = useDisclosure();
  const pasteSheet = useDisclosure();
  const hasRecords = records.length > 0;

  return (
    <Screen
      header={
        <StackHeader
          title="Do not knock"
          subtitle={hasRecords && formatCount(records.length, 'address', 'addresses')}
        />
      }
      footer={
        <>
          {isManager && <Button label="Paste a list" onPress={() => pasteSheet.open()} />}
          <Button
            variant="accent"
            icon="add"
            label="Add a door"
            onPress={() => addSheet.open()}
            style={commonStyles.fill}
          />
        </>
      }
    >
      <PagedList
        items={matchingRecords}
        isLoading={!areRecordsLoaded}
        renderItem={({ item }) => <DoNotKnockRow record={item} />}
        header={
          <>
            <SyncStatusBanner />
            {hasRecords && (
              <SearchField label="Search addresses" value={query} onChangeText={setQuery} />
            )}
          </>
        }
        emptyState={<EmptyState {...(hasRecords ? NO_RESULTS_STATE : EMPTY_LIST_STATE)} />}
      />
      {addSheet.visible && <DoNotKnockSheet onClose={addSheet.close} />}
      {pasteSheet.visible && <PasteListSheet onClose={pasteSheet.close} />}
    </Screen>
  );
}
