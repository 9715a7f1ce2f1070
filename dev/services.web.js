import { appState } from '../src/services/appState';
import { externalApps } from '../src/services/externalApps';
import { haptics } from '../src/services/haptics';
import { keyValueStorage } from '../src/services/keyValueStorage';
import { network } from '../src/services/network';
import { configureBrowserPreview } from './browserPreview';
import { dateTimePicker } from './standIns/dateTimePicker';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { notifications } from './standIns/notifications';
import { systemUi } from './standIns/systemUi';
import { tokenStorage } from './standIns/tokenStorage';

/** The adapters that work in a browser, and stand-ins for the others. */
export function createServices(apiPort) {
  configureBrowserPreview();
  return {
    // Playwright sets previewApiUrl, so that one export can run against any server.
    apiUrl: globalThis.previewApiUrl ?? `http://${window.location.hostname}:${apiPort}`,
    appState,
    dateTimePicker,
    externalApps,
    files,
    haptics,
    keyValueStorage,
    location,
    network,
    notifications,
    systemUi,
    tokenStorage,
  };
}
