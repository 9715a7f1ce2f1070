import { Badge } from './ui/Badge';

/** Marks a record with a write that the server has not acknowledged. */
export function QueuedBadge({ style }) {
  return <Badge icon="cloud-upload-outline" label="Queued" style={style} />;
}
