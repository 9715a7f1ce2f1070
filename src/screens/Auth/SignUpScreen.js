import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { usePreviewInviteQuery } from '../../api/authApi';
import { Banner } from '../../components/ui/Banner';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { AuthHeader } from './AuthHeader';
import { AuthLayout } from './AuthLayout';
import { InviteLinkForm } from './InviteLinkForm';
import { SignUpForm } from './SignUpForm';

const MODE_OPTIONS = [
  { value: 'create', label: 'New team' },
  { value: 'join', label: 'I have an invite' },
];

const HEADERS_BY_MODE = {
  create: { title: 'Start a team', subtitle: 'Work on your own, or invite reps later.' },
  join: { title: 'Join your team', subtitle: 'Use the link from your invite email.' },
};

/** `credentials` come from a sign-in that succeeded for a user who has no team. */
export function SignUpScreen({ navigation, route }) {
  const { inviteToken, credentials } = route.params ?? {};
  const [selectedMode, setSelectedMode] = useState('create');
  const inviteQuery = usePreviewInviteQuery(inviteToken ?? skipToken);
  const invite = inviteQuery.currentData;
  const mode = inviteToken ? 'join' : selectedMode;

  function selectMode(newMode) {
    setSelectedMode(newMode);
    navigation.setParams({ inviteToken: undefined });
  }

  function loadInvite(newInviteToken) {
    if (newInviteToken === inviteToken) inviteQuery.refetch();
    navigation.setParams({ inviteToken: newInviteToken });
  }

  function renderForm() {
    if (mode === 'create') return <SignUpForm credentials={credentials} />;
    if (invite) {
      return (
        <SignUpForm
          key={inviteToken}
          invite={{ ...invite, inviteToken }}
          credentials={credentials?.email === invite.email ? credentials : undefined}
        />
      );
    }
    return <InviteLinkForm query={inviteQuery} onSubmit={loadInvite} />;
  }

  const headerProps = invite
    ? { title: `Join ${invite.teamName}`, subtitle: `${invite.inviterName} invited you.` }
    : HEADERS_BY_MODE[mode];

  return (
    <AuthLayout header={<AuthHeader {...headerProps} />}>
      {credentials && !invite && (
        <Banner
          tone="primary"
          icon="people-outline"
          title={credentials.email}
          message="isn’t on a team. Start one, or use an invite."
        />
      )}
      {!invite && <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={selectMode} />}
      {renderForm()}
    </AuthLayout>
  );
}
