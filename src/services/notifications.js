import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Must equal `defaultChannel` of the expo-notifications plugin in the app config.
const ANDROID_CHANNEL_ID = 'alerts';

// In the foreground the app shows its own banner, so the system's would be a duplicate.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** @returns {'granted' | 'undetermined' | 'denied'} `denied`: only system settings can grant it. */
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Leads and replies',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 and later show the permission dialog only once a channel exists.
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /** Rejects where the phone has no push service, such as Expo Go on Android. */
  async getPushRegistration() {
    await createAndroidChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { pushToken: data, pushPlatform: type };
  },

  /** Calls `listener()` for each push that arrives in the foreground. */
  subscribeToPushes(listener) {
    const subscription = Notifications.addNotificationReceivedListener(() => listener());
    return () => subscription.remove();
  },

  /** Calls `listener(data)` for each tapped push, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
