import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, which resolves
 * to true if the user confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
