import { createFakeAppState } from './fakes/appState';
import { createFakeDateTimePicker } from './fakes/dateTimePicker';
import { createFakeFiles } from './fakes/files';
import { createFakeKeyValueStorage } from './fakes/keyValueStorage';
import { createFakeLocation } from './fakes/location';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';

function createRecordingService(methodNames) {
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn().mockResolvedValue()]));
}

/** Fakes of every adapter in src/services, whose HTTP requests go to the fake `api`. */
export function createFakeServices(api, overrides) {
  return {
    apiUrl: 'http://api.test',
    appState: createFakeAppState(),
    dateTimePicker: createFakeDateTimePicker(),
    externalApps: createRecordingService([
      'openDialer',
      'openMessages',
      'openEmail',
      'openDirections',
      'openSystemSettings',
    ]),
    files: createFakeFiles(),
    haptics: createRecordingService(['playSelection', 'playImpact', 'playSuccess', 'playError']),
    keyValueStorage: createFakeKeyValueStorage(),
    location: createFakeLocation(),
    network: createFakeNetwork(api),
    notifications: createFakeNotifications(),
    systemUi: createRecordingService(['hideSplashScreen', 'applyAppearance']),
    tokenStorage: createFakeKeyValueStorage(),
    ...overrides,
  };
}
