import { useDispatch } from 'react-redux';
import { markNotificationsRead } from '../redux/writes';
import { useAction } from './useAction';
import { useOpenNotificationRoute } from './useOpenNotificationRoute';

/** Returns a function that opens a notification's record and marks the notification read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const runAction = useAction();
  const openRoute = useOpenNotificationRoute();

  return function openNotification({ id, kind, leadId, readAt }) {
    openRoute({ kind, leadId });
    if (id && !readAt) runAction(() => dispatch(markNotificationsRead([id])));
  };
}
