import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the screen's bottom safe-area inset: 0 inside a tab, where the tab bar covers it. */
export function useBottomInset() {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInsideTab ? 0 : insets.bottom;
}
