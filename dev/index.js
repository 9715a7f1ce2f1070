import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../App';
import { services as deviceServices } from '../src/services';
import { configureBrowserPreview } from './browserPreview';
import { standIns } from './standIns';

const API_PORT = 8000;

function createPreviewServices() {
  configureBrowserPreview();
  // Playwright sets previewApiUrl, so that one export can run against any server.
  const apiUrl = globalThis.previewApiUrl ?? `http://${window.location.hostname}:${API_PORT}`;
  return { ...deviceServices, ...standIns, apiUrl };
}

function createPhoneServices() {
  const metroHost = Constants.expoConfig.hostUri.replace(/:\d+$/, '');
  return { ...deviceServices, apiUrl: `http://${metroHost}:${API_PORT}` };
}

const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

services.systemUi.keepSplashScreen();
registerRootComponent(() => <App services={services} />);
