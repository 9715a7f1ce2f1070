import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { useAction } from '../../hooks/useAction';
import { getUnappliedDetails } from '../../lib/timeline';
import { updateLead } from '../../redux/writes';

/** Overwrites the lead with the differing values of a merge `entry`, if there are any. */
export function ApplyDetailsButton({ entry, lead, style }) {
  const dispatch = useDispatch();
  const runAction = useAction();
  const changes = getUnappliedDetails(entry, lead);
  const fieldNames = Object.keys(changes);
  if (fieldNames.length === 0) return null;

  function applyDetails() {
    const previousValues = Object.fromEntries(fieldNames.map((name) => [name, lead[name]]));
    return runAction(() => dispatch(updateLead(lead.id, changes)), {
      message: 'Details updated',
      actionLabel: 'Undo',
      onAction: () => runAction(() => dispatch(updateLead(lead.id, previousValues))),
    });
  }

  return <Button isCompact label="Use these details" onPress={applyDetails} style={style} />;
}
