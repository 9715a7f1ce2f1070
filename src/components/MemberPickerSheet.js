import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ROLE_LABELS } from '../constants/roles';
import { joinDetails } from '../lib/formatText';
import { listActiveMembers } from '../lib/members';
import { selectMembers } from '../redux/selectors';
import { selectMember } from '../redux/sessionSlice';
import { Avatar } from './ui/Avatar';
import { EmptyState } from './ui/EmptyState';
import { ListRow } from './ui/ListRow';
import { SearchField } from './ui/SearchField';
import { Sheet } from './ui/Sheet';

const MIN_SEARCHABLE_MEMBER_COUNT = 8;

/** Picks an active member and closes. `allMembersLabel` adds a first row that selects null. */
export function MemberPickerSheet({
  selectedMemberId,
  excludedMemberId,
  allMembersLabel,
  onSelect,
  onClose,
  ...sheetProps
}) {
  const members = listActiveMembers(useSelector(selectMembers), excludedMemberId);

  function handleSelect(member) {
    onClose();
    onSelect(member);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {members.length > 0 ? (
        <MemberOptions
          members={members}
          selectedMemberId={selectedMemberId}
          allMembersLabel={allMembersLabel}
          onSelect={handleSelect}
        />
      ) : (
        <EmptyState
          isCompact
          icon="people"
          title="No teammates yet"
          message="Invite a rep from Team, under More."
        />
      )}
    </Sheet>
  );
}

function MemberOptions({ members, selectedMemberId, allMembersLabel, onSelect }) {
  const ownMemberId = useSelector(selectMember).id;
  const [query, setQuery] = useState('');
  const matchingMembers = members.filter(({ displayName }) =>
    displayName.toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <View>
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <SearchField label="Search by name" value={query} onChangeText={setQuery} />
      )}
      {Boolean(allMembersLabel) && query === '' && (
        <ListRow
          icon="people"
          title={allMembersLabel}
          isSelected={!selectedMemberId}
          onPress={() => onSelect(null)}
        />
      )}
      {matchingMembers.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={joinDetails([member.id === ownMemberId && 'You', ROLE_LABELS[member.role]])}
          isSelected={member.id === selectedMemberId}
          onPress={() => onSelect(member)}
        />
      ))}
      {matchingMembers.length === 0 && (
        <EmptyState
          isCompact
          icon="search"
          title="No one by that name"
          message="Check the spelling."
        />
      )}
    </View>
  );
}
