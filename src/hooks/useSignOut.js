import { useDispatch, useSelector } from 'react-redux';
import { describeSignOut } from '../lib/departure';
import { selectPendingMutationCount } from '../redux/outboxSlice';
import { signOut } from '../redux/sessionThunks';
import { useConfirm } from './useConfirm';

export function useSignOut() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const pendingMutationCount = useSelector(selectPendingMutationCount);

  return async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(pendingMutationCount),
      confirmLabel: 'Sign out now',
    });
    if (isConfirmed) await dispatch(signOut());
  };
}
