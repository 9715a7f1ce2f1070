import { screen } from '@testing-library/react-native';

/** Presses the buttons in order, waiting for each one to appear. */
export async function pressButtons(user, ...names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

export function openTab(user, name) {
  return user.press(screen.getByRole('tab', { name }));
}
