import { useFormState } from 'react-hook-form';
import { Badge } from '../../components/ui/Badge';
import { StackHeader } from '../../components/ui/StackHeader';
import { TextButton } from '../../components/ui/TextButton';
import { getDoorLabel } from '../../lib/nextDoor';
import { useKnockUndo } from './useKnockUndo';

/** `capture` is the result of useKnockCapture. */
export function CaptureHeader({ capture }) {
  const { form, sequence, previousKnock, setPreviousKnock, startDoor } = capture;
  const { isDirty } = useFormState({ control: form.control });
  const undoKnock = useKnockUndo();
  const savedLabel = previousKnock && `Saved ${getDoorLabel(previousKnock.address)}`;

  async function undoPreviousKnock() {
    setPreviousKnock(null);
    if ((await undoKnock(previousKnock.knockId)) && !isDirty) {
      startDoor(previousKnock.address);
    }
  }

  return (
    <StackHeader isModal title="Log knock" subtitle={sequence.routePosition ?? savedLabel}>
      {previousKnock?.isUndoable && <TextButton label="Undo" onPress={undoPreviousKnock} />}
      <Badge tone="primary" label={`#${sequence.knockNumber}`} />
    </StackHeader>
  );
}
