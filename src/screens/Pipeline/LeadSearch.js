import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getPageItems } from '../../api/baseApi';
import { useListLeadsInfiniteQuery } from '../../api/leadsApi';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SearchField } from '../../components/ui/SearchField';
import { useBackButton } from '../../hooks/useBackButton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePendingWrites } from '../../hooks/usePendingWrites';
import { searchLeads } from '../../lib/leadSearch';
import { selectAreRecordsLoaded, selectLeads } from '../../redux/selectors';
import { LeadCard } from './LeadCard';
import { CARD_DRAW_DISTANCE } from './boardGeometry';

const renderResult = ({ item }) => <LeadCard lead={item} isStageShown />;

/** Lists the matches of every stage together, so that none is hidden in an off-screen column. */
export function LeadSearch({ teamFilter, onClose }) {
  const [searchText, setSearchText] = useState('');
  const Results = teamFilter ? TeamResults : OwnResults;
  useBackButton(onClose, useIsFocused());

  return (
    <>
      <ScreenContent>
        <SearchField
          autoFocus
          label="Search by name, address or phone"
          placeholder="Name, address or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenContent>
      <Results searchText={searchText.trim()} teamFilter={teamFilter} />
    </>
  );
}

function OwnResults({ searchText }) {
  const leads = useSelector(selectLeads);
  const isLoaded = useSelector(selectAreRecordsLoaded);
  return <ResultList items={searchLeads(leads, searchText)} isLoading={!isLoaded} />;
}

function TeamResults({ searchText, teamFilter }) {
  const query = useListLeadsInfiniteQuery({ ...teamFilter, q: useDebouncedValue(searchText) });
  const leads = usePendingWrites('leads', getPageItems(query.currentData));
  return <ResultList items={leads} query={query} />;
}

function ResultList(listProps) {
  return (
    <PagedList
      drawDistance={CARD_DRAW_DISTANCE}
      renderItem={renderResult}
      emptyState={
        <EmptyState
          isCompact
          icon="search"
          title="No matching deals"
          message="Check the spelling, or try part of the street or phone number."
        />
      }
      {...listProps}
    />
  );
}
