import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildSession, buildSyncPage } from '../../../test/factories';
import { buildErrorResponse } from '../../../test/fakeApi';
import { pressButtons } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const session = buildSession();

function openInviteLink(previewResponse) {
  Linking.getInitialURL.mockResolvedValueOnce('sunporch://join/invite-token');
  return renderApp({
    session,
    routes: {
      'GET /sync': buildSyncPage(),
      'POST /invites/preview': previewResponse,
      'DELETE /me/membership': () => undefined,
    },
  });
}

describe('InviteScreen', () => {
  it.each([
    ['sam@example.com', ['Sign out to join', 'Sign out now']],
    [session.member.email, ['Open Settings', 'Leave team', 'Delete']],
  ])('opens sign-up with an invite for %s after %j', async (email, buttonNames) => {
    const { user } = await openInviteLink({ email, teamName: 'Sun Co', inviterName: 'Ana Cruz' });

    await pressButtons(user, ...buttonNames);

    expect(await screen.findByRole('heading', { name: 'Join Sun Co' })).toBeOnTheScreen();
  });

  it('continues to Today from a used invite', async () => {
    const { user } = await openInviteLink(buildErrorResponse(422));

    await pressButtons(user, 'Continue');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
