import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useZodForm } from '../../hooks/useZodForm';
import { joinAddress, splitAddress } from '../../lib/address';
import { buildKnockFormValues, knockFormSchema } from '../../lib/knockForm';
import { useDoorHistory } from './useDoorHistory';
import { useDoorLocation } from './useDoorLocation';
import { useDoorSequence } from './useDoorSequence';

/** Holds the form of the door that the rep is at, and what is known about that door. */
export function useKnockCapture({ address: initialAddress, returnRoute = [] }) {
  const form = useZodForm(knockFormSchema, buildKnockFormValues(initialAddress));
  const [streetLine, locality] = useWatch({
    control: form.control,
    name: ['streetLine', 'locality'],
  });
  const address = streetLine.trim() && joinAddress({ streetLine, locality });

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

  function selectAddress(selectedAddress) {
    Keyboard.dismiss();
    doorLocation.cancelLookup();
    fillAddress(selectedAddress);
  }

  function startDoor(doorAddress) {
    Keyboard.dismiss();
    doorLocation.cancelLookup();
    form.reset(buildKnockFormValues(doorAddress), { keepFieldsRef: true });
  }

  return {
    form,
    address,
    doorLocation,
    history: useDoorHistory(address),
    sequence: useDoorSequence(address, returnRoute),
    selectAddress,
    startDoor,
  };
}
