import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True if the window, divided by the text size factor, is narrower than `minWidth`. */
export function useIsNarrowScreen(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
