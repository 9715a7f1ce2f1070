import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { deleteKnock } from '../../redux/writes';

/** Returns `undoKnock(knockId)`, which resolves to whether the knock was removed. */
export function useKnockUndo() {
  const dispatch = useDispatch();
  const runAction = useAction();
  return (knockId) => runAction(() => dispatch(deleteKnock(knockId)), 'Knock removed');
}
