import {
  scrollTo,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { getEdgeDirection } from './boardGeometry';

const PAGING_INTERVAL_MS = 650;

/** While mounted, scrolls the board by one column for each interval that `pointer` is at an edge. */
export function useEdgePaging({ pointer, scrollViewRef, scrollOffset, columnInterval }) {
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const direction = getEdgeDirection(pointer.get());
    elapsedMs.set(direction === 0 ? 0 : elapsedMs.get() + (timeSincePreviousFrame ?? 0));
    if (elapsedMs.get() < PAGING_INTERVAL_MS) return;

    elapsedMs.set(0);
    const columnIndex = Math.max(0, Math.round(scrollOffset.get() / columnInterval) + direction);
    scrollTo(scrollViewRef, columnIndex * columnInterval, 0, !isMotionReduced);
  });
}
