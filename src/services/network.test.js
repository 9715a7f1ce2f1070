import { addNetworkStateListener } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: 'WIFI' };
const DISCONNECTED = { type: 'NONE', isConnected: false, isInternetReachable: false };

it.each([
  ['ignores a repeated state', [CELLULAR, { ...CELLULAR }], [true]],
  ['reports another network type', [CELLULAR, WIFI], [true, true]],
  ['reports a reconnection', [CELLULAR, DISCONNECTED, CELLULAR], [true, false, true]],
])('subscribeToConnectivity %s', (_caseName, networkStates, expectedValues) => {
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  networkStates.forEach((networkState) => emitNetworkState(networkState));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
