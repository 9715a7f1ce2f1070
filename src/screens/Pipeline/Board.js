import { memo, useCallback, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { STAGE } from '../../constants/stages';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';
import { BoardColumns } from './BoardColumns';
import { useBoard } from './BoardProvider';
import { DragOverlay } from './DragOverlay';
import { COLLAPSED_COLUMN_WIDTH, COLUMN_GAP, getColumnWidth } from './boardGeometry';
import { useBoardScroll } from './useBoardScroll';
import { useCardDrag } from './useCardDrag';

/** Lost expands whenever it becomes the active stage, and stays expanded until it is toggled. */
function useLostColumn(activeStage, onActiveStageChange) {
  const [isCollapsed, setIsCollapsed] = useState(true);
  if (activeStage === STAGE.LOST && isCollapsed) setIsCollapsed(false);

  const onToggle = useCallback(() => {
    setIsCollapsed(!isCollapsed);
    onActiveStageChange(isCollapsed ? STAGE.LOST : STAGE.INSTALLED);
  }, [isCollapsed, onActiveStageChange]);

  return { isCollapsed, onToggle };
}

export const Board = memo(function Board({
  teamFilter,
  activeStage,
  onActiveStageChange,
  onActiveDragChange,
  onMoveLead,
}) {
  const { width: windowWidth } = useWindowDimensions();
  const columnWidth = getColumnWidth(windowWidth);
  const columnInterval = columnWidth + COLUMN_GAP;
  const lostColumnProps = useLostColumn(activeStage, onActiveStageChange);
  const { scrollViewRef, scrollOffset, handleScroll, scrollToActiveColumn } = useBoardScroll({
    activeStage,
    columnInterval,
    onActiveStageChange,
  });
  const { boardRef, pointer, ...columnDragProps } = useCardDrag({
    scrollOffset,
    columnInterval,
    onActiveDragChange,
    onMoveLead,
  });

  // The padding lets the last full-width column scroll to the left edge.
  const trailingWidth = lostColumnProps.isCollapsed
    ? columnInterval + COLLAPSED_COLUMN_WIDTH
    : columnWidth;
  const paddingRight = Math.max(SPACING.lg, windowWidth - SPACING.lg - trailingWidth);

  return (
    <View ref={boardRef} collapsable={false} style={commonStyles.fill}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        decelerationRate="fast"
        disableIntervalMomentum
        snapToInterval={columnInterval}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.columns, { paddingRight }]}
        onContentSizeChange={() => scrollToActiveColumn(false)}
        onScroll={handleScroll}
      >
        <BoardColumns
          activeStage={activeStage}
          columnWidth={columnWidth}
          lostColumnProps={lostColumnProps}
          teamFilter={teamFilter}
          {...columnDragProps}
        />
      </Animated.ScrollView>
      <ActiveDragOverlay
        pointer={pointer}
        hoveredStage={columnDragProps.hoveredStage}
        scrollViewRef={scrollViewRef}
        scrollOffset={scrollOffset}
        columnInterval={columnInterval}
      />
    </View>
  );
});

function ActiveDragOverlay(overlayProps) {
  const { activeDrag } = useBoard();
  return activeDrag && <DragOverlay activeDrag={activeDrag} {...overlayProps} />;
}

const styles = StyleSheet.create({
  columns: { gap: COLUMN_GAP, paddingLeft: SPACING.lg },
});
