import { useCallback, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useZodForm } from '../../hooks/useZodForm';
import { joinAddress, splitAddress } from '../../lib/address';
import { buildKnockFormValues, knockFormSchema } from '../../lib/knockForm';
import { selectDoNotKnockAddresses, selectKnocks, selectLeads } from '../../redux/selectors';
import { useDoorHistory } from './useDoorHistory';
import { useDoorLocation } from './useDoorLocation';
import { useDoorSequence } from './useDoorSequence';

const selectDoorRecords = (state) => ({
  knocks: selectKnocks(state),
  leads: selectLeads(state),
  doNotKnockAddresses: selectDoNotKnockAddresses(state),
});

/** Holds the form of the door that the rep is at, and what is known about that door. */
export function useKnockCapture({ address: initialAddress, returnRoute = [] }) {
  const form = useZodForm(knockFormSchema, buildKnockFormValues(initialAddress));
  const [streetLine, locality] = useWatch({
    control: form.control,
    name: ['streetLine', 'locality'],
  });
  const address = streetLine.trim() && joinAddress({ streetLine, locality });
  const [previousKnock, setPreviousKnock] = useState(null);

  // From a save until the next door, so that the new knock is not rendered as an earlier visit.
  // A ref, because freezing changes nothing on screen and so needs no render.
  const frozenRecordsRef = useRef(null);
  const records = useSelector(
    (state) => frozenRecordsRef.current ?? selectDoorRecords(state),
    shallowEqual,
  );

  // A suggested address becomes the default value, so it does not count as an unsaved change.
  const fillAddress = useCallback(
    (suggestedAddress) => {
      for (const [name, defaultValue] of Object.entries(splitAddress(suggestedAddress))) {
        form.resetField(name, { defaultValue });
      }
    },
    [form],
  );
  const doorLocation = useDoorLocation({
    isAddressNeeded: !initialAddress,
    onAddressFound: fillAddress,
  });

  function freezeRecords() {
    frozenRecordsRef.current = records;
  }

  function unfreezeRecords() {
    frozenRecordsRef.current = null;
  }

  function selectAddress(selectedAddress) {
    Keyboard.dismiss();
    doorLocation.cancelLookup();
    fillAddress(selectedAddress);
  }

  function startDoor(doorAddress) {
    Keyboard.dismiss();
    doorLocation.cancelLookup();
    unfreezeRecords();
    form.reset(buildKnockFormValues(doorAddress), { keepFieldsRef: true });
  }

  return {
    form,
    address,
    doorLocation,
    history: useDoorHistory(address, records),
    sequence: useDoorSequence(address, returnRoute, records.knocks),
    previousKnock,
    setPreviousKnock,
    freezeRecords,
    unfreezeRecords,
    selectAddress,
    startDoor,
  };
}
