import { realtimeStatusChanged } from '../connectionSlice';
import { selectCapabilities, selectToken } from '../sessionSlice';
import { createRetryTimer } from './timers';

const REVOKED_CLOSE_CODE = 4401;

/** Keeps the live-update socket open. `onChange` means that the server has something to pull. */
export function createRealtimeConnection({ store, network, signal, onChange }) {
  const retryTimer = createRetryTimer(connect, signal);
  let currentSocket = null;

  function connect() {
    const { realtimeUrl } = selectCapabilities(store.getState());
    if (currentSocket || !realtimeUrl || signal.aborted) return;

    const socket = network.createSocket(realtimeUrl);
    currentSocket = socket;
    // The token is sent as a message because proxies write URLs to their logs.
    socket.onopen = () => socket.send(JSON.stringify({ token: selectToken(store.getState()) }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  function handleMessage() {
    retryTimer.reset();
    store.dispatch(realtimeStatusChanged(true));
    onChange();
  }

  function handleClose({ code }) {
    releaseSocket();
    retryTimer.schedule();
    // The API decides whether the session is over: the pull gets a 401 if it is.
    if (code === REVOKED_CLOSE_CODE) onChange();
  }

  function releaseSocket() {
    Object.assign(currentSocket, { onopen: null, onmessage: null, onclose: null });
    currentSocket = null;
    store.dispatch(realtimeStatusChanged(false));
  }

  function disconnect() {
    retryTimer.reset();
    const socket = currentSocket;
    if (!socket) return;
    releaseSocket();
    socket.close();
  }

  signal.addEventListener('abort', disconnect);
  return { connect, disconnect, isBackingOff: retryTimer.isScheduled };
}
