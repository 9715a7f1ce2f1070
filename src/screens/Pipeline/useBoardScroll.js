import { useCallback, useEffect, useRef } from 'react';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { STAGES } from '../../constants/stages';
import { clampNumber } from '../../lib/clampNumber';

function getNearestColumnIndex(scrollOffset, columnInterval) {
  'worklet';
  return clampNumber(Math.round(scrollOffset / columnInterval), 0, STAGES.length - 1);
}

/** Scrolls the board to `activeStage`, and reports the stage that the user scrolls to. */
export function useBoardScroll({ activeStage, columnInterval, onActiveStageChange }) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const scrolledIndexRef = useRef(0);
  const activeIndex = STAGES.indexOf(activeStage);

  const reportScrolledIndex = useCallback(
    (index) => {
      scrolledIndexRef.current = index;
      onActiveStageChange(STAGES[index]);
    },
    [onActiveStageChange],
  );

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = getNearestColumnIndex(scrollOffset.get(), columnInterval);
    const index = getNearestColumnIndex(contentOffset.x, columnInterval);
    scrollOffset.set(contentOffset.x);
    if (index !== previousIndex) scheduleOnRN(reportScrolledIndex, index);
  });

  const scrollToActiveColumn = useCallback(
    (animated) => scrollViewRef.current.scrollTo({ x: activeIndex * columnInterval, animated }),
    [activeIndex, columnInterval, scrollViewRef],
  );

  useEffect(() => {
    const columnDistance = Math.abs(activeIndex - scrolledIndexRef.current);
    // Animating over several columns would mount the cards of each one in between.
    if (columnDistance > 0) scrollToActiveColumn(columnDistance === 1 && !isMotionReduced);
  }, [activeIndex, isMotionReduced, scrollToActiveColumn]);

  return { scrollViewRef, scrollOffset, handleScroll, scrollToActiveColumn };
}
