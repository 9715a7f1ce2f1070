import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const systemUi = {
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Applies the app's appearance to what the system draws: pickers, keyboard and root view. */
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    setBackgroundColorAsync(backgroundColor);
  },
};
