import { createListenerSet } from './listeners';

export function createFakeNotifications({ permission = 'denied', launchData = null } = {}) {
  const pushListeners = createListenerSet();
  const tapListeners = createListenerSet();
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => 'granted'),
    getPushRegistration: jest.fn(async () => ({ pushToken: 'device-token', pushPlatform: 'ios' })),
    subscribeToPushes: pushListeners.subscribe,
    subscribeToTaps(listener) {
      if (launchData) listener(launchData);
      return tapListeners.subscribe(listener);
    },

    receivePush: pushListeners.emit,
    tapPush: tapListeners.emit,
  };
}
