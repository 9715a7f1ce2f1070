import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatNumber } from '../lib/formatNumber';
import { searchLeads } from '../lib/leadSearch';
import { selectLeads } from '../redux/selectors';
import { LeadRow } from './LeadRow';
import { AppText } from './ui/AppText';
import { EmptyState } from './ui/EmptyState';
import { ListRow } from './ui/ListRow';
import { SearchField } from './ui/SearchField';
import { Sheet } from './ui/Sheet';

const MAX_VISIBLE_LEADS = 6;

/** Searches the leads on the phone. `onSelect` receives the lead's id, or null for "No lead". */
export function LeadPickerSheet({ visible, canClear, onSelect, onClose }) {
  const navigation = useNavigation();
  const leads = useSelector(selectLeads);

  function addLead() {
    onClose();
    navigation.navigate('LeadForm');
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Which lead?" icon="person">
      {leads.length > 0 ? (
        <LeadSearch leads={leads} canClear={canClear} onSelect={onSelect} />
      ) : (
        <EmptyState
          isCompact
          icon="people"
          title="No leads yet"
          message="Everyone who answers the door shows up here."
          actionLabel="Add a lead"
          onAction={addLead}
        />
      )}
    </Sheet>
  );
}

function LeadSearch({ leads, canClear, onSelect }) {
  const [query, setQuery] = useState('');
  const matches = searchLeads(leads, query);
  const hiddenCount = matches.length - MAX_VISIBLE_LEADS;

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
      {hiddenCount > 0 && (
        <AppText variant="secondary" align="center">
          Search to find {formatNumber(hiddenCount)} more
        </AppText>
      )}
      {matches.length === 0 && (
        <EmptyState
          isCompact
          icon="search"
          title="No matching leads"
          message="Try part of a name, a street or a phone number."
        />
      )}
    </>
  );
}
