import { addNetworkStateListener } from 'expo-network';

export const network = {
  httpAdapter: 'xhr',

  createSocket: (url) => new WebSocket(url),

  /** Calls `listener(isConnected)` on each change, and returns the unsubscribe function. */
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  },
};
