import { screen } from '@testing-library/react-native';
import { buildDoNotKnockAddress, buildTask } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildTeamOverview } from '../../../test/teamFactories';
import { MoreScreen } from './MoreScreen';

const OVERVIEW = buildTeamOverview({
  memberCount: 4,
  pendingInviteCount: 1,
  activeSequenceCount: 3,
  activeEnrollmentCount: 41,
  todayCallCount: 6,
  callAgentEnabled: true,
  callAgentLineNumber: '+14805550100',
});

describe('MoreScreen', () => {
  it.each([
    '3 active · 41 enrolled',
    '4 members · 1 invited',
    'On · (480) 555-0100',
    '6 calls today',
    '1 overdue',
    '1 address',
  ])('shows a manager the subtitle "%s"', async (subtitle) => {
    await renderScreen(MoreScreen, {
      routes: { 'GET /team/overview': OVERVIEW },
      state: {
        tasks: [buildTask({ dueAt: '2020-01-01T00:00:00Z' })],
        doNotKnockAddresses: [buildDoNotKnockAddress()],
      },
    });

    expect(await screen.findByText(subtitle)).toBeOnTheScreen();
  });

  it('omits the manager screens for a rep', async () => {
    await renderScreen(MoreScreen, { state: { member: { role: 'rep' } } });

    expect(screen.getByRole('button', { name: /Sequences/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Team|Call|Import/ })).not.toBeOnTheScreen();
  });

  it('opens a screen while offline', async () => {
    const { user, getCurrentRoute } = await renderScreen(MoreScreen, {
      routes: { 'GET /team/overview': NETWORK_FAILURE },
    });

    await user.press(screen.getByRole('button', { name: 'Team, Reps and rates' }));

    expect(getCurrentRoute().name).toBe('Team');
  });
});
