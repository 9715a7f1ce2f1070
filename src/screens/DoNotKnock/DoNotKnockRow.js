import { useDispatch, useSelector } from 'react-redux';
import { QueuedBadge } from '../../components/QueuedBadge';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { getCity, getStreetLine } from '../../lib/address';
import { joinDetails } from '../../lib/formatText';
import { selectIsManager } from '../../redux/sessionSlice';
import { deleteDoNotKnockAddress } from '../../redux/writes';

export function DoNotKnockRow({ record }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const runAction = useAction();
  const isManager = useSelector(selectIsManager);
  const streetLine = getStreetLine(record.address);

  async function removeAddress() {
    const isConfirmed = await confirm({
      title: `Remove ${streetLine}?`,
      message: 'Your team will no longer get a warning at this door.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => dispatch(deleteDoNotKnockAddress(record.id)), 'Removed from the list');
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="hand-left"
        tone="danger"
        title={streetLine}
        subtitle={joinDetails([getCity(record.address), record.note])}
        trailing={record.isPending && <QueuedBadge />}
        action={
          isManager && (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`Remove ${streetLine}`}
              onPress={removeAddress}
            />
          )
        }
      />
    </ListGroup>
  );
}
