import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change, and returns the unsubscribe function. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports "inactive" while a system dialog or the app switcher covers the running app.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
