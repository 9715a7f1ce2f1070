import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { STAGE_LABELS, STAGE_TONES } from '../../constants/stages';
import { parseImportRow } from '../../lib/importRows';
import { getLeadTitle } from '../../lib/lead';
import { formatPhone } from '../../lib/phone';
import { RejectedRow } from './RejectedRow';

const PREVIEW_ROW_COUNT = 3;

export function ImportPreviewList({ preview, columnMapping }) {
  return (
    <>
      <SectionHeader title="Preview" />
      <ListGroup>
        {preview.rowNumbers.slice(0, PREVIEW_ROW_COUNT).map((rowNumber, index) => (
          <PreviewRow
            key={rowNumber}
            rowNumber={rowNumber}
            {...parseImportRow(preview.rows[index], columnMapping)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function PreviewRow({ rowNumber, lead, reason }) {
  if (!lead) {
    return <RejectedRow rowNumber={rowNumber} reason={reason} />;
  }
  return (
    <ListRow
      title={getLeadTitle(lead)}
      subtitle={[lead.address, formatPhone(lead.phone) || lead.email].filter(Boolean).join('\n')}
      subtitleLineCount={4}
      trailing={<Badge label={STAGE_LABELS[lead.stage]} tone={STAGE_TONES[lead.stage]} />}
    />
  );
}
