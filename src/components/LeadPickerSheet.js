import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getPageItems } from '../api/baseApi';
import { useListLeadsInfiniteQuery } from '../api/leadsApi';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { searchLeads } from '../lib/leadSearch';
import { selectLeads } from '../redux/selectors';
import { selectIsManager, selectMember } from '../redux/sessionSlice';
import { LeadRow } from './LeadRow';
import { AppText } from './ui/AppText';
import { EmptyState } from './ui/EmptyState';
import { ListRow } from './ui/ListRow';
import { SearchField } from './ui/SearchField';
import { Sheet } from './ui/Sheet';

const MAX_VISIBLE_LEADS = 6;

/** `onSelect` receives the lead's id, or null for "No lead". */
export function LeadPickerSheet({ visible, canClear, onSelect, onAddLead, onClose }) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Which lead?" icon="person">
      <LeadChoices canClear={canClear} onSelect={onSelect} onAddLead={onAddLead} />
    </Sheet>
  );
}

/** Returns the matching leads on the phone. For a manager, teammates' leads follow them. */
function useMatchingLeads(query) {
  const ownLeads = useSelector(selectLeads);
  const memberId = useSelector((state) => selectMember(state)?.id);
  const isManager = useSelector(selectIsManager);
  const teamQuery = useListLeadsInfiniteQuery(
    { scope: 'team', q: useDebouncedValue(query) },
    { skip: !isManager },
  );
  const teammateLeads = getPageItems(teamQuery.currentData).filter(
    (lead) => lead.ownerId !== memberId,
  );
  return {
    matches: [...searchLeads(ownLeads, query), ...teammateLeads],
    isSearching: teamQuery.isFetching,
  };
}

function LeadChoices({ canClear, onSelect, onAddLead }) {
  const [query, setQuery] = useState('');
  const { matches, isSearching } = useMatchingLeads(query);

  return (
    <>
      <SearchField
        label="Search leads"
        placeholder="Name, address or phone"
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {canClear && (
          <ListRow icon="close" tone="neutral" title="No lead" onPress={() => onSelect(null)} />
        )}
        {matches.slice(0, MAX_VISIBLE_LEADS).map((lead) => (
          <LeadRow key={lead.id} lead={lead} onPress={() => onSelect(lead.id)} />
        ))}
      </View>
      {matches.length > MAX_VISIBLE_LEADS && (
        <AppText variant="secondary" align="center">
          Search to find more
        </AppText>
      )}
      {matches.length === 0 && !isSearching && (
        <EmptyState
          isCompact
          icon="search"
          title={query ? 'No matching leads' : 'No leads yet'}
          message={
            query
              ? 'Try part of a name, a street or a phone number.'
              : 'Everyone who answers the door shows up here.'
          }
          actionLabel="Add a lead"
          actionVariant="tinted"
          onAction={onAddLead}
        />
      )}
    </>
  );
}
