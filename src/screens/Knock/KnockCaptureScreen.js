import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { DoNotKnockSheet } from '../../components/DoNotKnockSheet';
import { FormError } from '../../components/ui/FormError';
import { FormScreen } from '../../components/ui/FormScreen';
import { TextButton } from '../../components/ui/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { AddressCard } from './AddressCard';
import { CaptureHeader } from './CaptureHeader';
import { DoorHistory } from './DoorHistory';
import { DoorSuggestions } from './DoorSuggestions';
import { HomeownerFields } from './HomeownerFields';
import { InterestPicker } from './InterestPicker';
import { SaveButtons } from './SaveButtons';
import { useKnockCapture } from './useKnockCapture';

/**
 * Route params: an optional `address`, and for return visits a `returnRoute` that includes it.
 * Only its children read the form state, which changes several times during one save.
 */
export function KnockCaptureScreen({ route }) {
  const capture = useKnockCapture(route.params ?? {});
  const doNotKnockSheet = useDisclosure();
  const { form, address, doorLocation, history, sequence } = capture;
  const scrollRef = useRef(null);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<CaptureHeader capture={capture} />}
      footer={<SaveButtons capture={capture} />}
    >
      <ScrollReset capture={capture} scrollRef={scrollRef} />
      <FormError form={form} />
      <AddressCard control={form.control} doorLocation={doorLocation}>
        <DoorSuggestions {...sequence.suggestions} onSelect={capture.selectAddress} />
      </AddressCard>
      <DoorHistory key={address} history={history} />
      <InterestPicker control={form.control} onSelect={doorLocation.refreshPosition} />
      <HomeownerFields form={form} />
      {Boolean(address) && !history.isDoNotKnock && (
        <TextButton
          label="Add to do-not-knock list"
          color="danger"
          onPress={() => doNotKnockSheet.open()}
        />
      )}
      {doNotKnockSheet.visible && (
        <DoNotKnockSheet address={address} onClose={doNotKnockSheet.close} />
      )}
    </FormScreen>
  );
}

/** The next address, a warning and two errors all appear above a form that may be scrolled. */
function ScrollReset({ capture: { form, history, sequence }, scrollRef }) {
  const { errors } = useFormState({ control: form.control });

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, sequence.knockNumber, history.isDoNotKnock, errors.root, errors.interest]);

  return null;
}
