import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectUnsavedMutations } from '../redux/outboxSlice';
import { useToast } from './useToast';

/** Shows the server's message when a queued write joins the "Couldn't save" list. */
export function useUnsavedWriteToast() {
  const navigation = useNavigation();
  const showToast = useToast();
  const unsavedMutations = useSelector(selectUnsavedMutations);
  const previousMutationsRef = useRef(unsavedMutations);

  useEffect(() => {
    const added = unsavedMutations.find(
      (mutation) => !previousMutationsRef.current.includes(mutation),
    );
    previousMutationsRef.current = unsavedMutations;
    if (!added) return;

    showToast({
      tone: 'danger',
      message: `Couldn’t save. ${added.errorMessage}`,
      actionLabel: 'Review',
      onAction: () => navigation.navigate('SyncStatus'),
    });
  }, [navigation, showToast, unsavedMutations]);
}
