import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createServices } from './services';

const API_PORT = 8000;

const services = createServices(API_PORT);

services.systemUi.keepSplashScreen();
registerRootComponent(() => <App services={services} />);
