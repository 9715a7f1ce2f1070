import { useListInvitesInfiniteQuery, useListMembersInfiniteQuery } from '../../api/teamApi';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefresh } from '../../hooks/useRefresh';
import { commonStyles } from '../../styles/common';
import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { TeamSummaryCard } from './TeamSummaryCard';

export function TeamScreen({ navigation }) {
  // A member's sync time changes without a live update, so a cached list is not reused.
  const membersQuery = useListMembersInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const invitesQuery = useListInvitesInfiniteQuery();
  const inviteSheet = useDisclosure();
  const refresh = useRefresh();

  return (
    <ScrollScreen
      header={
        <StackHeader title="Team">
          <IconButton
            icon="settings-outline"
            label="Team settings"
            onPress={() => navigation.navigate('TeamSettings')}
          />
        </StackHeader>
      }
      footer={
        <Button
          label="Invite a rep"
          icon="person-add"
          variant="accent"
          onPress={() => inviteSheet.open()}
          style={commonStyles.fill}
        />
      }
      refresh={refresh}
    >
      <TeamSummaryCard />
      <QueryView query={membersQuery}>
        {() => (
          <>
            <InviteList query={invitesQuery} />
            <MemberList query={membersQuery} />
          </>
        )}
      </QueryView>
      {inviteSheet.visible && <InviteSheet onClose={inviteSheet.close} />}
    </ScrollScreen>
  );
}
