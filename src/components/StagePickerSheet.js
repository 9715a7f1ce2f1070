import { STAGE_LABELS } from '../constants/stages';
import { CONTROL_HEIGHT, SPACING } from '../constants/theme';
import { joinDetails } from '../lib/formatText';
import { getLeadTitle } from '../lib/lead';
import { commonStyles } from '../styles/common';
import { StageGrid } from './StageGrid';
import { StageTile } from './StageTile';
import { Sheet } from './ui/Sheet';
import { Touchable } from './ui/Touchable';

export function StagePickerSheet({ lead, onSelect, onClose }) {
  function selectStage(stage) {
    onClose();
    onSelect(stage);
  }

  return (
    <Sheet
      visible
      title="Move to"
      subtitle={joinDetails([getLeadTitle(lead), `now in ${STAGE_LABELS[lead.stage]}`])}
      onClose={onClose}
    >
      <StageGrid
        rowHeight={CONTROL_HEIGHT + SPACING.sm}
        renderStage={(stage) => (
          <Touchable
            accessibilityLabel={`Move to ${STAGE_LABELS[stage]}`}
            disabled={stage === lead.stage}
            onPress={() => selectStage(stage)}
            style={commonStyles.fill}
          >
            <StageTile stage={stage} />
          </Touchable>
        )}
      />
    </Sheet>
  );
}
