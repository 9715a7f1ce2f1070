import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_CONFIRMATION, useConfirm } from './useConfirm';

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. Returns
 * `allowLeaving`, which a form calls after a save, before it navigates.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
