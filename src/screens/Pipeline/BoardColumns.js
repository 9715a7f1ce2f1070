import { useWindowDimensions } from 'react-native';
import { STAGE, STAGES } from '../../constants/stages';
import { BoardColumn } from './BoardColumn';
import { useBoard } from './BoardProvider';
import { COLUMN_GAP } from './boardGeometry';

export function BoardColumns({ activeStage, columnWidth, lostColumnProps, ...columnProps }) {
  const { columnsQuery, isEmpty, activeDrag } = useBoard();
  const { width: windowWidth } = useWindowDimensions();
  const columnInterval = columnWidth + COLUMN_GAP;

  return columnsQuery.currentData.map((column, index) => {
    const offset = (index - STAGES.indexOf(activeStage)) * columnInterval;
    // The dragged card holds the gesture, so its column stays mounted while the board pages.
    const isDragSource = activeDrag?.lead.stage === column.stage;
    return (
      <BoardColumn
        key={column.stage}
        column={column}
        width={columnWidth}
        isNearViewport={isDragSource || (offset >= -columnInterval && offset < windowWidth)}
        isInViewport={offset >= 0 && offset + columnWidth < windowWidth}
        isBoardEmpty={isEmpty}
        {...columnProps}
        {...(column.stage === STAGE.LOST && lostColumnProps)}
      />
    );
  });
}
