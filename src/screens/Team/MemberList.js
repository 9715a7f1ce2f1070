import { useSelector } from 'react-redux';
import { getPageItems } from '../../api/baseApi';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { NextPageFooter } from '../../components/ui/NextPageFooter';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatRate, getCommissionRate } from '../../lib/commissionRate';
import { describeMember } from '../../lib/members';
import { selectMember, selectTeam } from '../../redux/sessionSlice';
import { MemberActions } from './MemberActions';

export function MemberList({ query }) {
  const menu = useDisclosure();
  const members = getPageItems(query.data);
  const selectedMember = members.find((member) => member.id === menu.value);

  return (
    <>
      <SectionHeader title="Members" />
      <ListGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => menu.open(member.id)} />
        ))}
      </ListGroup>
      <NextPageFooter {...query} />
      {members.length === 1 && (
        <EmptyState
          isCompact
          icon="people"
          title="Just you so far"
          message="Reps show up here once they accept your invite."
        />
      )}
      {selectedMember && (
        <MemberActions
          member={selectedMember}
          isMenuVisible={menu.visible}
          onCloseMenu={menu.close}
        />
      )}
    </>
  );
}

function MemberRow({ member, onPress }) {
  const now = useCurrentTime();
  const isNarrowScreen = useIsNarrowScreen();
  const isOwnMember = useSelector(selectMember).id === member.id;
  const team = useSelector(selectTeam);

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={isOwnMember ? 'Manager · you' : describeMember(member, now)}
      trailing={
        <Badge
          label={formatRate(getCommissionRate(member, team))}
          tone={member.commissionRate === null ? 'neutral' : 'primary'}
        />
      }
      hasChevron={!isNarrowScreen}
      onPress={onPress}
    />
  );
}
