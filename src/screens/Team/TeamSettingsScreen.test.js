import { screen } from '@testing-library/react-native';
import { buildTeam } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { selectTeam } from '../../redux/sessionSlice';
import { TeamSettingsScreen } from './TeamSettingsScreen';

const routes = {
  'PATCH /team': ({ body }) => buildTeam(body),
  'GET /time-zones': { timeZones: [{ name: 'America/Toronto', utcOffsetMinutes: -300 }] },
};

async function saveChanges(user) {
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
}

describe('TeamSettingsScreen', () => {
  it('sends only the changed fields', async () => {
    const { api, user } = await renderScreen(TeamSettingsScreen, { routes });

    await user.paste(screen.getByLabelText('Default commission rate'), '12.5');
    await saveChanges(user);

    expect(await screen.findByText('Team settings saved')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /team')[0].body).toEqual({ defaultCommissionRate: 0.125 });
  });

  it('saves a time zone found by search', async () => {
    const { store, user } = await renderScreen(TeamSettingsScreen, { routes });

    await user.press(screen.getByRole('button', { name: /Arizona time/ }));
    await user.paste(screen.getByLabelText('Search by city or zone'), 'toro');
    await user.press(await screen.findByRole('radio', { name: /Toronto time/ }));
    await saveChanges(user);

    expect(await screen.findByText('Team settings saved')).toBeOnTheScreen();
    expect(selectTeam(store.getState()).timeZone).toBe('America/Toronto');
  });

  it('rejects a goal of 0', async () => {
    const { user } = await renderScreen(TeamSettingsScreen, { routes });

    await user.paste(screen.getByLabelText('Daily knock goal'), '0');
    await saveChanges(user);

    expect(await screen.findByText('Enter a goal from 1 to 1,000.')).toBeOnTheScreen();
  });
});
