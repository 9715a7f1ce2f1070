import { ListRow } from '../../components/ui/ListRow';

export function RejectedRow({ rowNumber, reason }) {
  return (
    <ListRow
      icon="alert"
      tone="danger"
      title={`Row ${rowNumber}`}
      subtitle={reason}
      subtitleLineCount={4}
    />
  );
}
