import { ChipGroup } from '../../components/ui/ChipGroup';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { STAGES, STAGE_LABELS } from '../../constants/stages';
import { commonStyles } from '../../styles/common';
import { Board } from './Board';
import { useBoard } from './BoardProvider';

const STAGE_OPTIONS = STAGES.map((stage) => ({ value: stage, label: STAGE_LABELS[stage] }));

/** The stage chips, the state of `columnsQuery` and, once it has data, the board. */
export function BoardView(boardProps) {
  const { columnsQuery, setActiveDrag } = useBoard();
  const columns = columnsQuery.currentData;

  return (
    <>
      <ScreenContent style={!columns && commonStyles.fill}>
        <ChipGroup
          isScrollable
          options={STAGE_OPTIONS}
          value={boardProps.activeStage}
          onChange={boardProps.onActiveStageChange}
        />
        <QueryView query={columnsQuery} skeleton={<SkeletonList rowCount={3} rowHeight={96} />} />
      </ScreenContent>
      {columns && <Board onActiveDragChange={setActiveDrag} {...boardProps} />}
    </>
  );
}
