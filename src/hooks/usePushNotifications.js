import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../redux/connectionSlice';
import { selectRegisteredPushToken } from '../redux/pushSlice';
import { refreshPushRegistration } from '../redux/pushThunks';
import { synchronizeRecords } from '../redux/sessionThunks';
import { useOpenNotification } from './useOpenNotification';
import { useServices } from './useServices';

/** Keeps the push token registered, pulls when a push arrives, and opens a tapped push. */
export function usePushNotifications() {
  const dispatch = useDispatch();
  const { appState, notifications } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const hasRegisteredToken = Boolean(useSelector(selectRegisteredPushToken));
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent(({ notificationId, kind, leadId }) =>
    openNotification({ id: notificationId, kind, leadId }),
  );

  useEffect(() => notifications.subscribeToTaps((data) => handleTap(data)), [notifications]);

  useEffect(
    () => notifications.subscribeToPushes(() => dispatch(synchronizeRecords())),
    [dispatch, notifications],
  );

  // `isOnline` repeats a registration that failed offline, and `hasRegisteredToken` one that the
  // server cleared when it revoked another session of the member.
  useEffect(() => {
    dispatch(refreshPushRegistration());
    // The user can change the permission in the system settings while the app is in the background.
    return appState.subscribeToForeground((isForeground) => {
      if (isForeground) dispatch(refreshPushRegistration());
    });
  }, [appState, dispatch, hasRegisteredToken, isOnline]);
}
