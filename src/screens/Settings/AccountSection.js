import { useDeleteAccountMutation, useLeaveTeamMutation } from '../../api/accountApi';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useSignOut } from '../../hooks/useSignOut';
import { DepartureRow } from './DepartureRow';

export function AccountSection() {
  const confirmSignOut = useSignOut();
  const [leaveTeam] = useLeaveTeamMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={confirmSignOut}
        />
        <DepartureRow icon="person-remove" title="Leave team" triggerMutation={leaveTeam} />
        <DepartureRow
          icon="trash"
          title="Delete account"
          deletesAccount
          triggerMutation={deleteAccount}
        />
      </ListGroup>
    </>
  );
}
