import Constants from 'expo-constants';
import { services } from '../src/services';

/** The device's adapters, with the API on the computer that runs Metro. */
export function createServices(apiPort) {
  const metroHost = Constants.expoConfig.hostUri.replace(/:\d+$/, '');
  return { ...services, apiUrl: `http://${metroHost}:${apiPort}` };
}
