import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { NextPageFooter } from '../../components/ui/NextPageFooter';
import { PagedList } from '../../components/ui/PagedList';
import { STAGE_LABELS } from '../../constants/stages';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { CollapsedColumn } from './CollapsedColumn';
import { ColumnHeader } from './ColumnHeader';
import { DraggableLeadCard } from './DraggableLeadCard';
import { DropHighlight } from './DropHighlight';
import { EmptyColumn } from './EmptyColumn';
import { CARD_DRAW_DISTANCE, COLLAPSED_COLUMN_WIDTH, COLUMN_PADDING } from './boardGeometry';
import { useColumnPaging } from './useColumnPaging';

/**
 * One stage. Its cards are mounted only while `isNearViewport` is true, and its empty state only
 * while `isInViewport` is, because the screen's edge would cut the text.
 */
export const BoardColumn = memo(function BoardColumn({
  column,
  teamFilter,
  width,
  isNearViewport,
  isInViewport,
  isBoardEmpty,
  isCollapsed = false,
  onToggle,
  hoveredStage,
  createDragGesture,
  endDrag,
}) {
  const styles = useStyles();
  const paging = useColumnPaging(column, teamFilter);

  const renderCard = useCallback(
    ({ item: lead }) => (
      <DraggableLeadCard lead={lead} createDragGesture={createDragGesture} endDrag={endDrag} />
    ),
    [createDragGesture, endDrag],
  );

  return (
    <View
      role="group"
      accessibilityLabel={`${STAGE_LABELS[column.stage]} column`}
      style={[styles.column, { width: isCollapsed ? COLLAPSED_COLUMN_WIDTH : width }]}
    >
      {isCollapsed ? (
        <CollapsedColumn column={column} onExpand={onToggle} />
      ) : (
        <ColumnHeader column={column} onCollapse={onToggle} />
      )}
      {isNearViewport && !isCollapsed && (
        <PagedList
          items={column.leads}
          drawDistance={CARD_DRAW_DISTANCE}
          renderItem={renderCard}
          emptyState={
            isInViewport ? <EmptyColumn stage={column.stage} isBoardEmpty={isBoardEmpty} /> : null
          }
          hasFloatingAction={!isBoardEmpty}
          contentContainerStyle={styles.listContent}
          showsVerticalScrollIndicator={false}
          ListFooterComponent={<NextPageFooter {...paging} />}
          onEndReached={paging.fetchNextPage}
        />
      )}
      <DropHighlight stage={column.stage} hoveredStage={hoveredStage} borderRadius={RADIUS.card} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  listContent: { paddingHorizontal: COLUMN_PADDING },
}));
