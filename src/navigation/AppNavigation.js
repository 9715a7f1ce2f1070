import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { NotificationBanner } from '../components/NotificationBanner';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { selectSessionStatus } from '../redux/sessionSlice';
import { RootNavigator } from './RootNavigator';
import { buildLinkingOptions } from './linkingOptions';

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

/** Renders nothing, under the splash screen, until the stored session has been read. */
export function AppNavigation() {
  const { systemUi } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const sessionStatus = useSelector(selectSessionStatus);
  const [isReady, setIsReady] = useState(false);
  const isSignedIn = sessionStatus === 'signedIn';
  const linking = useMemo(() => buildLinkingOptions(isSignedIn), [isSignedIn]);

  function handleReady() {
    setIsReady(true);
    systemUi.hideSplashScreen();
  }

  if (sessionStatus === 'restoring') return null;

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={handleReady}>
      <RootNavigator
        isSignedIn={isSignedIn}
        overlay={isSignedIn && isReady && <NotificationBanner />}
      />
    </NavigationContainer>
  );
}
