import { screen, within } from '@testing-library/react-native';

export function getColumnQueries(stageLabel) {
  return within(screen.getByLabelText(`${stageLabel} column`));
}

/** Moves a card with its "Move to" action. */
export async function moveCard(user, leadName, stageLabel) {
  await user.press(await screen.findByLabelText(`Move ${leadName}`));
  await user.press(screen.getByLabelText(`Move to ${stageLabel}`));
}
