import { getAdapter } from 'axios';
import WebSocket from 'ws';
import { buildErrorResponse, buildRawResponse } from '../../fakeApi';
import { createListenerSet } from '../../fakes/listeners';

const sendOverHttp = getAdapter('http');

const PORTAL_PAGE = '<html><body>Accept the terms to use this Wi-Fi.</body></html>';
const CLIENT_TIMESTAMP_FIELDS = ['createdAt', 'updatedAt', 'completedAt'];

/** Each fault takes the function that forwards the request, and returns what the app receives. */
export const FAULTS = {
  droppedRequest: () => Promise.reject(new Error('Network Error')),
  droppedResponse: (forward) => forward().then(FAULTS.droppedRequest),
  duplicatedRequest: async (forward) => (await Promise.all([forward(), forward()]))[1],
  serverError: async () => buildErrorResponse(500),
  serverErrorAfterCommit: (forward) => forward().then(FAULTS.serverError),
  serviceUnavailable: async () => buildErrorResponse(503),
  badGateway: async () => buildRawResponse(502, '<html>Bad Gateway</html>'),
  captivePortal: async () => buildRawResponse(200, PORTAL_PAGE),
  captivePortalRefusal: async () => buildRawResponse(403, PORTAL_PAGE),
};

function shiftTimestamp(timestamp, offsetMs) {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

// Devices share the process's clock, so a wrong clock is applied to the requests that it would stamp.
function applyClockOffset(config, offsetMs) {
  const shiftField = (key, value) =>
    value && CLIENT_TIMESTAMP_FIELDS.includes(key) ? shiftTimestamp(value, offsetMs) : value;
  const clientTime = shiftTimestamp(config.headers.get('X-Client-Time'), offsetMs);
  return {
    ...config,
    headers: config.headers.concat({ 'X-Client-Time': clientTime }),
    data: config.data && JSON.stringify(JSON.parse(config.data, shiftField)),
  };
}

/** A network service with real HTTP and sockets. Assign `chooseFault` to inject FAULTS. */
export function createFaultyNetwork() {
  const listeners = createListenerSet();
  const network = {
    isConnected: true,
    clockOffsetMs: 0,
    chooseFault: () => null,
    /** The requests to which the real server, not a fault, responded with 500. */
    serverErrors: [],

    setConnected(isConnected) {
      network.isConnected = isConnected;
      listeners.emit(isConnected);
    },

    subscribeToConnectivity: listeners.subscribe,

    // Node throws an unhandled "error" event; the app acts on the "close" event that follows it.
    createSocket: (url) => new WebSocket(url).on('error', jest.fn()),

    httpAdapter(config) {
      const forward = () => forwardRequest(config);
      const fault = network.isConnected ? network.chooseFault(config) : FAULTS.droppedRequest;
      return fault ? fault(forward) : forward();
    },
  };

  async function forwardRequest(config) {
    // Without the signal, a request outlives an app restart, as one that is already sent does.
    const request = { ...config, proxy: false, signal: undefined };
    const response = await sendOverHttp(applyClockOffset(request, network.clockOffsetMs));
    if (response.status === 500)
      network.serverErrors.push(`${config.method} ${config.url} ${config.data}`);
    return response;
  }

  return network;
}
