import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { getStreetLine } from '../../lib/address';
import { buildKnockFields } from '../../lib/knockForm';
import { createKnock, deleteKnock } from '../../redux/writes';

/** The three ways to save the form of `useKnockCapture`, and undoing a Not home knock. */
export function useKnockActions({ form, doorLocation, sequence, startDoor }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useAction();
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const [previousKnock, setPreviousKnock] = useState(null);

  async function saveKnock(values) {
    const fields = buildKnockFields(values);
    const ids = await dispatch(createKnock({ ...fields, ...doorLocation.getRecentPosition() }));
    return {
      ...ids,
      address: fields.address,
      isUndoable: fields.interest === 'not_home',
      message: `Saved ${getStreetLine(fields.address)}`,
    };
  }

  function undoKnock({ knockId }) {
    return runAction(() => dispatch(deleteKnock(knockId)), 'Knock removed');
  }

  const saveAndClose = useFormSubmit(form, async (values) => {
    const knock = await saveKnock(values);
    const undoAction = { actionLabel: 'Undo', onAction: () => undoKnock(knock) };
    showToast({ message: knock.message, ...(knock.isUndoable && undoAction) });
    allowLeaving();
    navigation.goBack();
  });

  // Undo moves to the header here: on a small phone the toast covers the next door's buttons.
  const saveAndContinue = useFormSubmit(form, async (values) => {
    const knock = await saveKnock(values);
    showToast({ message: knock.message });
    setPreviousKnock(knock);
    startDoor(sequence.nextAddress);
  });

  const saveAndBook = useFormSubmit(form, async (values) => {
    const { message, leadId } = await saveKnock(values);
    showToast({ message });
    allowLeaving();
    navigation.replace('AppointmentForm', { leadId });
  });

  async function undoPreviousKnock() {
    setPreviousKnock(null);
    if ((await undoKnock(previousKnock)) && !isDirty) {
      startDoor(previousKnock.address);
    }
  }

  return {
    saveAndClose,
    saveAndContinue,
    saveAndBook,
    undoPreviousKnock,
    canUndo: Boolean(previousKnock?.isUndoable),
  };
}
