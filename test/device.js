import { restoreSession, stopSynchronization } from '../src/redux/sessionThunks';
import { createStore } from '../src/redux/store';
import { createFakeAppState } from './fakes/appState';
import { createFakeKeyValueStorage } from './fakes/keyValueStorage';

/** The app's real store on in-memory storage, with no screens. */
export function createDevice(network, apiUrl = 'https://api.example.com') {
  function launchApp(storageEntries, tokenEntries) {
    const keyValueStorage = createFakeKeyValueStorage(storageEntries);
    const tokenStorage = createFakeKeyValueStorage(tokenEntries);
    const appState = createFakeAppState();
    const store = createStore({ apiUrl, network, appState, keyValueStorage, tokenStorage });
    return { store, appState, keyValueStorage, tokenStorage };
  }

  const device = {
    ...launchApp(new Map(), new Map()),
    network,
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...args) => selector(device.store.getState(), ...args),
    stopApp: () => device.dispatch(stopSynchronization()),

    /** Copies the storage, so that, as after a kill, unfinished writes of the old store are lost. */
    async restartApp() {
      device.stopApp();
      const storageEntries = new Map(device.keyValueStorage.entries);
      const tokenEntries = new Map(device.tokenStorage.entries);
      Object.assign(device, launchApp(storageEntries, tokenEntries));
      await device.dispatch(restoreSession());
    },
  };
  return device;
}
