import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { isAnswered } from '../../constants/interests';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { getStreetLine } from '../../lib/address';
import { yieldToEventLoop } from '../../lib/concurrency';
import { findLeadAtExactAddress } from '../../lib/doors';
import { buildKnockFields } from '../../lib/knockForm';
import { createKnock } from '../../redux/writes';
import { useKnockUndo } from './useKnockUndo';

/** The three ways to save the form of `useKnockCapture`, and its discard guard. */
export function useKnockActions(capture) {
  const { form, doorLocation, history, sequence, previousKnock } = capture;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const undoKnock = useKnockUndo();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  async function saveKnock(values) {
    const fields = buildKnockFields(values);
    const leadId = findLeadAtExactAddress(history.ownLeads, fields.address)?.id;
    capture.freezeRecords();
    const ids = await dispatch(
      createKnock({ ...fields, leadId, ...doorLocation.getRecentPosition() }),
    ).catch((error) => {
      capture.unfreezeRecords();
      throw error;
    });
    return {
      ...ids,
      address: fields.address,
      isUndoable: !isAnswered(fields),
      message: `Saved ${getStreetLine(fields.address)}`,
    };
  }

  const saveAndClose = useFormSubmit(form, async (values) => {
    const knock = await saveKnock(values);
    const undoAction = { actionLabel: 'Undo', onAction: () => undoKnock(knock.knockId) };
    showToast({ message: knock.message, ...(knock.isUndoable && undoAction) });
    // The confirmation does not wait for the render of the screen below.
    await yieldToEventLoop();
    allowLeaving();
    navigation.goBack();
  });

  // The header confirms this save: on a small phone, a toast would cover the next door's buttons.
  function startNextDoor(savedKnock) {
    AccessibilityInfo.announceForAccessibility(savedKnock.message);
    capture.setPreviousKnock(savedKnock);
    capture.startDoor(sequence.nextAddress);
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

  return { saveAndClose, saveAndContinue, saveAndBook };
}
