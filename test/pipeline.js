import { screen, within } from '@testing-library/react-native';
import { STAGES } from '../src/constants/stages';

export function buildPipeline(knockedSummary) {
  const emptySummary = { leadCount: 0, totalDealValue: 0, items: [], nextCursor: null };
  return {
    stages: STAGES.map((stage) => ({
      stage,
      ...emptySummary,
      ...(stage === 'knocked' && knockedSummary),
    })),
  };
}

export function getColumnQueries(stageLabel) {
  return within(screen.getByLabelText(`${stageLabel} column`));
}

/** Moves a card with its "Move to" action. */
export async function moveCard(user, leadName, stageLabel) {
  await user.press(await screen.findByLabelText(`Move ${leadName}`));
  await user.press(screen.getByLabelText(`Move to ${stageLabel}`));
}
