import { ListGroup } from '../../components/ui/ListGroup';
import { WriteSummaryRow } from './WriteSummaryRow';

export function PendingWriteCard({ mutation }) {
  return (
    <ListGroup>
      <WriteSummaryRow mutation={mutation} />
    </ListGroup>
  );
}
