import { createListenerSet } from './listeners';

export function createFakeAppState() {
  const listeners = createListenerSet();
  return { subscribeToForeground: listeners.subscribe, setForeground: listeners.emit };
}
