import { useDispatch, useSelector } from 'react-redux';
import { useDeleteAccountMutation, useLeaveTeamMutation } from '../../api/accountApi';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useConfirm } from '../../hooks/useConfirm';
import { describeSignOut } from '../../lib/departure';
import { selectPendingMutationCount } from '../../redux/outboxSlice';
import { signOut } from '../../redux/sessionThunks';
import { DepartureRow } from './DepartureRow';

export function AccountSection() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const pendingMutationCount = useSelector(selectPendingMutationCount);
  const [leaveTeam] = useLeaveTeamMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(pendingMutationCount),
      confirmLabel: 'Sign out now',
    });
    if (isConfirmed) await dispatch(signOut());
  }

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
