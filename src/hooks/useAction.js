import { useCallback } from 'react';
import { useHaptics } from './useHaptics';
import { useToast } from './useToast';

/**
 * Returns `runAction(action, successToast?)`, which reports the outcome of an asynchronous action
 * in a toast and resolves to whether it succeeded. `successToast` is a message or a toast object.
 */
export function useAction() {
  const showToast = useToast();
  const haptics = useHaptics();

  return useCallback(
    async (action, successToast) => {
      try {
        await action();
      } catch (error) {
        haptics.playError();
        showToast({ message: error.message, tone: 'danger' });
        return false;
      }
      if (successToast) {
        haptics.playSuccess();
        showToast(typeof successToast === 'string' ? { message: successToast } : successToast);
      }
      return true;
    },
    [haptics, showToast],
  );
}
