import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { buildDepartureConfirmation } from '../../lib/departure';
import { selectPendingMutationCount } from '../../redux/outboxSlice';
import { selectTeam } from '../../redux/sessionSlice';
import { endSession } from '../../redux/sessionThunks';

/** Returns `confirmDeparture`, which ends the session once the server has ended the membership. */
export function useDeparture(triggerMutation, deletesAccount) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runAction = useAction();
  const { name: teamName } = useSelector(selectTeam);
  const pendingMutationCount = useSelector(selectPendingMutationCount);

  return async function confirmDeparture({ successor, deletesTeam = false }) {
    const confirmation = buildDepartureConfirmation({
      teamName,
      deletesAccount,
      deletesTeam,
      successor,
      pendingMutationCount,
    });
    if (!(await confirm(confirmation))) return;

    await runAction(
      async () => {
        await triggerMutation({ successorId: successor?.id, deleteTeam: deletesTeam }).unwrap();
        await dispatch(endSession({ discardOutbox: true }));
      },
      deletesAccount ? 'Account deleted' : `You left ${teamName}`,
    );
  };
}
