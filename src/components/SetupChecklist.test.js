import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { buildTeamOverview } from '../../test/teamFactories';
import { selectIsPromptDismissed } from '../redux/preferencesSlice';
import { SetupChecklist } from './SetupChecklist';

function renderChecklist(overview, state) {
  return renderScreen(SetupChecklist, {
    routes: { 'GET /team/overview': buildTeamOverview(overview) },
    state,
  });
}

describe('SetupChecklist', () => {
  it('counts the completed steps', async () => {
    await renderChecklist({ pendingInviteCount: 1 }, { team: { defaultCommissionRate: 0 } });

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('opens the screen of a step', async () => {
    const { user, getCurrentRoute } = await renderChecklist();

    await user.press(await screen.findByRole('button', { name: /Set up the call agent/ }));

    expect(getCurrentRoute().name).toBe('CallAgentSetup');
  });

  it('can be hidden', async () => {
    const { user } = await renderChecklist();

    await user.press(await screen.findByRole('button', { name: 'Hide' }));

    expect(screen.queryByText('Set up your team')).not.toBeOnTheScreen();
  });

  it('is dismissed once every step is complete', async () => {
    const { store } = await renderChecklist({
      memberCount: 2,
      activeSequenceCount: 1,
      callAgentEnabled: true,
    });

    await waitFor(() =>
      expect(selectIsPromptDismissed(store.getState(), 'setupChecklist')).toBe(true),
    );
  });

  it('requests nothing for a rep', async () => {
    const { api } = await renderChecklist({}, { member: { role: 'rep' } });

    expect(api.getRequests('GET /team/overview')).toEqual([]);
  });
});
