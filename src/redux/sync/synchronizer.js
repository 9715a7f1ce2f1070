import { startSyncSession } from './syncSession';

/**
 * Runs at most one sync session. Each has its own abort signal, so a response that arrives after
 * sign-out cannot reach the state of the next member.
 */
export function createSynchronizer(store, dependencies) {
  let abortController = null;
  let syncSession = null;

  function stop() {
    abortController?.abort();
    syncSession = null;
  }

  function start() {
    stop();
    abortController = new AbortController();
    syncSession = startSyncSession(store, dependencies, abortController.signal);
  }

  return {
    start,
    stop,
    handleNewWrite: () => syncSession?.handleNewWrite(),
    synchronize: async () => syncSession?.synchronize(),
  };
}
