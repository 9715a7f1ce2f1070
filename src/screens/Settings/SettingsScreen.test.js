import { screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '../../../test/factories';
import { NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { selectAppearance } from '../../redux/preferencesSlice';
import { selectMember } from '../../redux/sessionSlice';
import { SettingsScreen } from './SettingsScreen';

const routes = {
  'PATCH /me': ({ body }) => ({ member: buildMember(body) }),
  'PUT /me/password': { member: buildMember() },
};

describe('SettingsScreen', () => {
  it('shows the new name after saving it', async () => {
    const { user } = await renderScreen(SettingsScreen, { routes });

    await user.press(screen.getByRole('button', { name: /dana@example.com/ }));
    await user.paste(screen.getByLabelText('Your name'), 'Dana Cruz');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Dana Cruz')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Change password', 'Enter your password.'],
    [false, 'Set a password', 'Password saved'],
  ])(
    'requires the current password when hasPassword is %s',
    async (hasPassword, name, expected) => {
      const { user } = await renderScreen(SettingsScreen, {
        routes,
        state: { member: { hasPassword } },
      });

      await user.press(screen.getByRole('button', { name }));
      await user.paste(screen.getByLabelText('New password'), 'battery staple');
      await user.press(screen.getByRole('button', { name: 'Save password' }));

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it.each([
    [null, 'TeamSettings'],
    [0.12, 'Team'],
  ])('links a manager’s rate of %s to %s', async (commissionRate, routeName) => {
    const state = { member: { commissionRate } };
    const { user, getCurrentRoute } = await renderScreen(SettingsScreen, { state });

    await user.press(screen.getByRole('button', { name: /Commission rate/ }));

    expect(getCurrentRoute().name).toBe(routeName);
  });

  it('changes the appearance', async () => {
    const { store, user } = await renderScreen(SettingsScreen);

    await user.press(screen.getByRole('tab', { name: 'Dark' }));

    expect(selectAppearance(store.getState())).toBe('dark');
  });

  it('mutes a notification kind on the server', async () => {
    const { store, user } = await renderScreen(SettingsScreen, { routes });

    await user.press(screen.getByRole('switch', { name: 'Replies' }));

    await waitFor(() =>
      expect(selectMember(store.getState()).mutedNotificationKinds).toEqual(['reply']),
    );
  });

  it('restores a switch whose change was not saved', async () => {
    const { user } = await renderScreen(SettingsScreen, {
      routes: { 'PATCH /me': NETWORK_FAILURE },
    });

    await user.press(screen.getByRole('switch', { name: 'Replies' }));

    expect(await screen.findByText(/may not have been saved/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Replies', checked: true })).toBeOnTheScreen();
  });
});
