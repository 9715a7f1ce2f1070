import { startTransition, useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { STAGE, STAGE_LABELS } from '../constants/stages';
import { isSigningWithoutValue } from '../lib/lead';
import { updateLeadStage } from '../redux/writes';
import { useAction } from './useAction';
import { useAppointmentPrompt } from './useAppointmentPrompt';
import { useDisclosure } from './useDisclosure';
import { useToast } from './useToast';

/**
 * Moves leads between stages, with the prompts that some stages need and an Undo toast. Render
 * StageChangeSheets with the result. `moveLead` and `stageSheet.open` keep their references.
 */
export function useStageChange() {
  const dispatch = useDispatch();
  const runAction = useAction();
  const showToast = useToast();
  const promptForAppointment = useAppointmentPrompt();
  const stageSheet = useDisclosure();
  const lostReasonSheet = useDisclosure();
  const dealValueSheet = useDisclosure();
  const promptForLostReason = lostReasonSheet.open;
  const promptForDealValue = dealValueSheet.open;

  const showUndoToast = useCallback(
    ({ id, stage, lostReason }, newStage) =>
      showToast({
        message: `Moved to ${STAGE_LABELS[newStage]}`,
        actionLabel: 'Undo',
        onAction: () =>
          runAction(
            () => dispatch(updateLeadStage(id, { stage, lostReason })),
            `Moved back to ${STAGE_LABELS[stage]}`,
          ),
      }),
    [dispatch, runAction, showToast],
  );

  const moveLead = useCallback(
    async (lead, stage) => {
      if (stage === lead.stage) return;
      if (stage === STAGE.LOST) {
        promptForLostReason(lead);
        return;
      }
      const isSaved = await runAction(() => dispatch(updateLeadStage(lead.id, { stage })));
      if (!isSaved) return;
      if (isSigningWithoutValue(lead, stage)) {
        promptForDealValue({ lead, stage });
        return;
      }
      const isBooking = stage === STAGE.APPOINTMENT_SET && (await promptForAppointment(lead));
      // A transition, so that the moved card does not wait for the toast to render.
      if (!isBooking) startTransition(() => showUndoToast(lead, stage));
    },
    [
      dispatch,
      promptForAppointment,
      promptForDealValue,
      promptForLostReason,
      runAction,
      showUndoToast,
    ],
  );

  return { moveLead, showUndoToast, stageSheet, lostReasonSheet, dealValueSheet };
}
