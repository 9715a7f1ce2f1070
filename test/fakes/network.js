import { createFakeApi } from '../fakeApi';
import { createListenerSet } from './listeners';

export function createFakeNetwork(api = createFakeApi()) {
  const listeners = createListenerSet();
  const sockets = [];
  return {
    httpAdapter: api.httpAdapter,
    subscribeToConnectivity: listeners.subscribe,
    createSocket(url) {
      const socket = { url, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },

    sockets,
    setConnected: listeners.emit,
  };
}
