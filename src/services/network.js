import { addNetworkStateListener } from 'expo-network';
import { shallowEqual } from 'react-redux';

export const network = {
  httpAdapter: 'xhr',

  createSocket: (url) => new WebSocket(url),

  /** Calls `listener(isConnected)` on each change, and returns the unsubscribe function. */
  subscribeToConnectivity(listener) {
    let previousState = null;
    const subscription = addNetworkStateListener((networkState) => {
      // Android repeats the state whenever the signal strength or the bandwidth estimate changes.
      if (shallowEqual(networkState, previousState)) return;
      previousState = networkState;
      listener(networkState.isConnected);
    });
    return () => subscription.remove();
  },
};
