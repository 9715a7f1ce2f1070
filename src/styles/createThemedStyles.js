import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
