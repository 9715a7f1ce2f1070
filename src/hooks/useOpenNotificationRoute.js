import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationRoute } from '../lib/notificationRoutes';

export function useOpenNotificationRoute() {
  const navigation = useNavigation();
  return useCallback(
    (notification) => {
      const { name, params, pop } = getNotificationRoute(notification);
      navigation.navigate(name, params, { pop });
    },
    [navigation],
  );
}
