import { registerRootComponent } from 'expo';
import { App } from './App';
import { services } from './src/services';

services.systemUi.keepSplashScreen();
registerRootComponent(() => <App services={services} />);
