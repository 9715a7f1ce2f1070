import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { usePreviewInviteQuery } from '../../api/authApi';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useSignOut } from '../../hooks/useSignOut';
import { selectMember, selectTeam } from '../../redux/sessionSlice';

/**
 * Handles an invite link that is opened while signed in. The route also exists while signed out,
 * so it outlives the session and then passes its token to SignUp.
 */
export function InviteScreen({ navigation, route: { params } }) {
  const isSignedIn = useSelector(selectMember) !== null;

  useEffect(() => {
    if (!isSignedIn) navigation.reset({ routes: [{ name: 'SignIn' }, { name: 'SignUp', params }] });
  }, [isSignedIn, navigation, params]);

  return (
    <ScrollScreen header={<StackHeader title="Invite" />}>
      {isSignedIn && <InviteStatus inviteToken={params.inviteToken} navigation={navigation} />}
    </ScrollScreen>
  );
}

function InviteStatus({ inviteToken, navigation }) {
  const { email } = useSelector(selectMember);
  const team = useSelector(selectTeam);
  const confirmSignOut = useSignOut();
  const query = usePreviewInviteQuery(inviteToken);

  function getNextStepProps(invite) {
    return invite.email === email
      ? {
          message: `You can be on one team at a time. Leave ${team.name} in Settings, and this invite opens next.`,
          actionLabel: 'Open Settings',
          onAction: () => navigation.navigate('Settings'),
        }
      : {
          message: `This invite is for ${invite.email}, and you’re signed in as ${email}.`,
          actionLabel: 'Sign out to join',
          onAction: confirmSignOut,
        };
  }

  if (query.error?.kind === 'rejected') {
    return (
      <EmptyState
        icon="people"
        title={`You’re already on ${team.name}`}
        message="This invite has been used or has expired. To join another team, ask its manager for a new one."
        actionLabel="Continue"
        onAction={() => navigation.goBack()}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(invite) => (
        <EmptyState
          icon="mail-open"
          title={`${invite.inviterName} invited you to ${invite.teamName}`}
          {...getNextStepProps(invite)}
        />
      )}
    </QueryView>
  );
}
