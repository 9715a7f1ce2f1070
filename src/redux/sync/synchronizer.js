import { selectMember } from '../sessionSlice';
import { startSessionRevoker } from './sessionRevoker';
import { startSyncSession } from './syncSession';

/**
 * Runs the background requests of the current session state. Each run has its own abort signal, so
 * a response that arrives after sign-out cannot reach the state of the next member.
 */
export function createSynchronizer(store, dependencies) {
  let abortController = null;
  let syncSession = null;

  function stop() {
    abortController?.abort();
    syncSession = null;
  }

  function restart() {
    stop();
    abortController = new AbortController();
    const { signal } = abortController;
    startSessionRevoker(dependencies, signal);
    if (selectMember(store.getState())) syncSession = startSyncSession(store, dependencies, signal);
  }

  return {
    restart,
    stop,
    handleNewWrite: () => syncSession?.handleNewWrite(),
    synchronizeRecords: async () => syncSession?.synchronizeRecords(),
  };
}
