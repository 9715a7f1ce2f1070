import { useEffect, useRef } from 'react';
import { DoNotKnockSheet } from '../../components/DoNotKnockSheet';
import { Badge } from '../../components/ui/Badge';
import { FormError } from '../../components/ui/FormError';
import { FormScreen } from '../../components/ui/FormScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { TextButton } from '../../components/ui/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getDoorLabel } from '../../lib/nextDoor';
import { AddressCard } from './AddressCard';
import { DoorHistory } from './DoorHistory';
import { HomeownerFields } from './HomeownerFields';
import { InterestPicker } from './InterestPicker';
import { SaveButtons } from './SaveButtons';
import { useKnockActions } from './useKnockActions';
import { useKnockCapture } from './useKnockCapture';

/** Route params: an optional `address`, and for return visits a `returnRoute` that includes it. */
export function KnockCaptureScreen({ route }) {
  const capture = useKnockCapture(route.params ?? {});
  const actions = useKnockActions(capture);
  const doNotKnockSheet = useDisclosure();
  const { form, address, doorLocation, history, sequence } = capture;
  const { errors } = form.formState;

  // The next address, a warning and these errors all appear above a form that may be scrolled.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [sequence.knockNumber, history.isDoNotKnock, errors.root, errors.interest]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<CaptureHeader sequence={sequence} actions={actions} />}
      footer={
        <SaveButtons
          control={form.control}
          actions={actions}
          hasNextDoor={sequence.nextAddress !== null}
        />
      }
    >
      <FormError form={form} />
      <AddressCard
        control={form.control}
        doorLocation={doorLocation}
        suggestions={sequence.suggestions}
        onSelectAddress={capture.selectAddress}
      />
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

function CaptureHeader({ sequence, actions: { previousKnock, undoPreviousKnock } }) {
  const savedLabel = previousKnock && `Saved ${getDoorLabel(previousKnock.address)}`;

  return (
    <StackHeader isModal title="Log knock" subtitle={sequence.routePosition ?? savedLabel}>
      {previousKnock?.isUndoable && <TextButton label="Undo" onPress={undoPreviousKnock} />}
      <Badge tone="primary" label={`#${sequence.knockNumber}`} />
    </StackHeader>
  );
}
