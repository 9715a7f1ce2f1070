import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import { isAnswered } from '../../constants/interests';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { getStreetLine } from '../../lib/address';
import { yieldToEventLoop } from '../../lib/concurrency';
import { findLeadAtExactAddress } from '../../lib/doors';
import { buildKnockFields } from '../../lib/knockForm';
import { selectLeads } from '../../redux/selectors';
import { createKnock, deleteKnock } from '../../redux/writes';

/** The three ways to save the form of `useKnockCapture`, and undoing a Not home knock. */
export function useKnockActions(capture) {
  const { form, doorLocation, sequence, startDoor, freezeRecords, unfreezeRecords } = capture;
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useAction();
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const [previousKnock, setPreviousKnock] = useState(null);

  async function saveKnock(values) {
    const fields = buildKnockFields(values);
    const leadId = findLeadAtExactAddress(selectLeads(store.getState()), fields.address)?.id;
    freezeRecords();
    const ids = await dispatch(
      createKnock({ ...fields, leadId, ...doorLocation.getRecentPosition() }),
    ).catch((error) => {
      unfreezeRecords();
      throw error;
    });
    return {
      ...ids,
      address: fields.address,
      isUndoable: !isAnswered(fields),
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
    // The confirmation does not wait for the render of the screen below.
    await yieldToEventLoop();
    allowLeaving();
    navigation.goBack();
  });

  // The header confirms this save: on a small phone, a toast would cover the next door's buttons.
  function startNextDoor(savedKnock) {
    AccessibilityInfo.announceForAccessibility(savedKnock.message);
    setPreviousKnock(savedKnock);
    startDoor(sequence.nextAddress);
  }

  const saveAndContinue = useFormSubmit(form, (values) => saveKnock(values).then(startNextDoor));

  const saveAndBook = useFormSubmit(form, async (values) => {
    const knock = await saveKnock(values);
    const params = { leadId: knock.leadId };
    showToast({ message: knock.message });
    // During a sequence of doors the screen stays mounted, so that booking returns to the next one.
    if (sequence.nextAddress && (previousKnock || sequence.routePosition)) {
      navigation.navigate('AppointmentForm', params);
      startNextDoor(knock);
    } else {
      allowLeaving();
      navigation.replace('AppointmentForm', params);
    }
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
    previousKnock,
  };
}
