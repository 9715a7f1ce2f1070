import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import { selectAppearance } from '../redux/preferencesSlice';

/** Follows the system's colour scheme unless the appearance preference overrides it. */
export function ThemeProvider({ children }) {
  const { systemUi } = useServices();
  const appearance = useSelector(selectAppearance);
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    systemUi.applyAppearance(appearance, theme.colors.background);
  }, [appearance, systemUi, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
