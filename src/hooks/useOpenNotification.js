import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { getNotificationRoute } from '../lib/notificationRoutes';
import { markNotificationsRead } from '../redux/writes';
import { useAction } from './useAction';

/** Returns a function that opens a notification's record and marks the notification read. */
export function useOpenNotification() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const runAction = useAction();

  return function openNotification({ id, kind, leadId, readAt }) {
    const { name, params, pop } = getNotificationRoute({ kind, leadId });
    navigation.navigate(name, params, { pop });
    if (id && !readAt) runAction(() => dispatch(markNotificationsRead([id])));
  };
}
