import { appState } from './appState';
import { dateTimePicker } from './dateTimePicker';
import { externalApps } from './externalApps';
import { files } from './files';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { systemUi } from './systemUi';
import { tokenStorage } from './tokenStorage';

/** The device's adapters. Only entry points import them; the app reads them with useServices. */
export const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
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
