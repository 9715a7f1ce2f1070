import { STAGE } from '../constants/stages';
import { DealValueSheet } from './DealValueSheet';
import { LostReasonSheet } from './LostReasonSheet';
import { StagePickerSheet } from './StagePickerSheet';

/** The sheets of `stageChange`, the result of useStageChange. */
export function StageChangeSheets({ stageChange }) {
  const { moveLead, showUndoToast, stageSheet, lostReasonSheet, dealValueSheet } = stageChange;

  // The deal has already moved; its toast is deferred so that it does not cover the sheet.
  function closeDealValueSheet() {
    dealValueSheet.close();
    showUndoToast(dealValueSheet.value.lead, dealValueSheet.value.stage);
  }

  return (
    <>
      {stageSheet.visible && (
        <StagePickerSheet
          lead={stageSheet.value}
          onSelect={(stage) => moveLead(stageSheet.value, stage)}
          onClose={stageSheet.close}
        />
      )}
      {lostReasonSheet.visible && (
        <LostReasonSheet
          lead={lostReasonSheet.value}
          onSaved={() => showUndoToast(lostReasonSheet.value, STAGE.LOST)}
          onClose={lostReasonSheet.close}
        />
      )}
      {dealValueSheet.visible && (
        <DealValueSheet lead={dealValueSheet.value.lead} onClose={closeDealValueSheet} />
      )}
    </>
  );
}
