import { yieldToEventLoop } from '../../lib/concurrency';
import { onlineStatusChanged, selectIsRealtimeConnected } from '../connectionSlice';
import { selectAcknowledgedMutations } from '../outboxSlice';
import { removeMutations } from '../outboxThunks';
import { logStorageFailure } from '../storage/storageErrors';
import { refetchLiveQueries } from './liveQueries';
import { createOutboxSender } from './outboxSender';
import { createRealtimeConnection } from './realtimeConnection';
import { createRecordPuller } from './recordPuller';
import { createRetryTimer, throttleCalls } from './timers';

const POLL_INTERVAL_MS = 60_000;
// Short enough that a deferred change still shows within a second.
const LIVE_UPDATE_INTERVAL_MS = 700;

/** Keeps one signed-in session synchronized until `signal` aborts. */
export function startSyncSession(store, dependencies, signal) {
  const { apiClient, cacheStorage, sessionStorage, services } = dependencies;
  const { network, appState } = services;
  let isForeground = true;

  const pullRecords = createRecordPuller({
    store,
    apiClient,
    cacheStorage,
    sessionStorage,
    signal,
  });
  const pullRetryTimer = createRetryTimer(refreshData, signal);
  const sender = createOutboxSender({ store, apiClient, signal, onRetryDue: sendWrites });
  const realtime = createRealtimeConnection({
    store,
    network,
    signal,
    onChange: throttleCalls(refreshData, LIVE_UPDATE_INTERVAL_MS, signal),
  });

  async function pullWithRetry() {
    const error = await pullRecords();
    if (error) {
      pullRetryTimer.schedule(error.retryAfterSeconds * 1000);
      return false;
    }
    pullRetryTimer.reset();
    // The socket's address arrives with the first pull.
    if (isForeground && !realtime.isBackingOff()) realtime.connect();
    return true;
  }

  async function refreshData() {
    if (signal.aborted) return;
    // Only the writes acknowledged before these reads start are certain to be in their results.
    const acknowledged = selectAcknowledgedMutations(store.getState());
    // Refetching evicts unused query results, which are all that a screen has while offline.
    if (!(await pullWithRetry()) || signal.aborted) return;
    await store.dispatch(refetchLiveQueries());
    if (acknowledged.length > 0 && !signal.aborted) {
      await store.dispatch(removeMutations(acknowledged)).catch(logStorageFailure);
    }
  }

  async function sendWrites() {
    const settledCount = await sender.flushOutbox();
    if (settledCount > 0) await refreshData();
  }

  async function synchronizeRecords() {
    await Promise.all([sendWrites(), refreshData()]);
  }

  function handleConnectivityChange(isConnected) {
    // A socket that was opened on the previous network can stay open and receive nothing.
    realtime.disconnect();
    if (isConnected) synchronizeRecords();
    else store.dispatch(onlineStatusChanged(false));
  }

  function handleForegroundChange(isNowForeground) {
    isForeground = isNowForeground;
    if (isForeground) synchronizeRecords();
    else realtime.disconnect();
  }

  function pollForChanges() {
    if (isForeground && !selectIsRealtimeConnected(store.getState())) refreshData();
  }

  const pollIntervalId = setInterval(pollForChanges, POLL_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(pollIntervalId));
  signal.addEventListener('abort', network.subscribeToConnectivity(handleConnectivityChange));
  signal.addEventListener('abort', appState.subscribeToForeground(handleForegroundChange));
  synchronizeRecords();

  return {
    synchronizeRecords,
    async handleNewWrite() {
      // The screen shows the write before the request is built.
      await yieldToEventLoop();
      if (!sender.isBackingOff()) sendWrites();
    },
  };
}
