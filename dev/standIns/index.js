import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { location } from './location';
import { notifications } from './notifications';
import { systemUi } from './systemUi';
import { tokenStorage } from './tokenStorage';

/** Browser replacements for the device adapters that have no web implementation. */
export const standIns = {
  dateTimePicker,
  files,
  location,
  notifications,
  systemUi,
  tokenStorage,
};
