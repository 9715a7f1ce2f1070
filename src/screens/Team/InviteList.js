import { getPageItems } from '../../api/baseApi';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { NextPageFooter } from '../../components/ui/NextPageFooter';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeInvite, isInviteExpired } from '../../lib/members';
import { InviteActionsSheet } from './InviteActionsSheet';

export function InviteList({ query }) {
  const now = useCurrentTime();
  const actionsSheet = useDisclosure();
  const invites = getPageItems(query.data);

  if (query.error && !query.data) {
    return (
      <Banner
        icon="alert-circle-outline"
        message="Couldn’t load invites."
        actionLabel="Retry"
        onAction={query.refetch}
      />
    );
  }
  if (invites.length === 0) return null;

  return (
    <>
      <SectionHeader title="Invited" />
      <ListGroup>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            icon="mail"
            tone="amber"
            title={invite.email}
            subtitle={describeInvite(invite, now)}
            trailing={isInviteExpired(invite, now) && <Badge label="Expired" tone="danger" />}
            onPress={() => actionsSheet.open(invite)}
          />
        ))}
      </ListGroup>
      <NextPageFooter {...query} />
      {actionsSheet.visible && (
        <InviteActionsSheet invite={actionsSheet.value} onClose={actionsSheet.close} />
      )}
    </>
  );
}
