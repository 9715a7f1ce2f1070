import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { pushPermissionChanged } from '../redux/pushSlice';
import { PushPermissionBanner } from './PushPermissionBanner';

async function renderBanner(permission, { isDismissible, state } = {}) {
  const view = await renderScreen(() => <PushPermissionBanner isDismissible={isDismissible} />, {
    routes: { 'PATCH /me': {} },
    state,
  });
  await act(async () => view.store.dispatch(pushPermissionChanged(permission)));
  return view;
}

it('registers the push token once the permission is granted', async () => {
  const { api, user } = await renderBanner('undetermined');

  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(api.getRequests('PATCH /me')).toMatchObject([
    { body: { pushToken: 'device-token', pushPlatform: 'ios' } },
  ]);
});

it('opens the system settings when the permission is permanently denied', async () => {
  const { services, user } = await renderBanner('denied');

  await user.press(screen.getByRole('button', { name: /Open settings/ }));

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

it('does not request the permission when the server has no push gateway', async () => {
  await renderBanner('undetermined', { state: { capabilities: { pushConnected: false } } });

  expect(screen.getByText('Push isn’t connected for your team.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

it('is hidden until the first pull has returned the capabilities', async () => {
  const state = { areRecordsLoaded: false, capabilities: { pushConnected: false } };

  await renderBanner('granted', { state });

  expect(screen.queryByText(/connected/)).toBeNull();
});

it('hides the dismissible variant after Dismiss', async () => {
  const { user } = await renderBanner('undetermined', { isDismissible: true });

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});
