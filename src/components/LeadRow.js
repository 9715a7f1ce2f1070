import { getShortAddress } from '../lib/address';
import { getLeadTitle } from '../lib/lead';
import { Avatar } from './ui/Avatar';
import { ListRow } from './ui/ListRow';

export function LeadRow({ lead, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={lead.name} />}
      title={getLeadTitle(lead)}
      subtitle={getShortAddress(lead.address)}
      subtitleLineCount={1}
      {...rowProps}
    />
  );
}
