import { waitFor } from '@testing-library/react-native';
import { selectSessionStatus } from '../src/redux/sessionSlice';
import { stopSynchronization } from '../src/redux/sessionThunks';
import { authRoutes } from '../src/screens/Auth/routes';
import { buildSession } from './factories';
import { renderScreen } from './renderScreen';

/** Renders `Component` signed out, with the other signed-out screens and an API that accepts. */
export function renderAuthScreen(Component, { routes, params } = {}) {
  return renderScreen(Component, {
    params,
    state: { isSignedIn: false },
    screens: Object.fromEntries(authRoutes.map(({ name, component }) => [name, component])),
    routes: {
      'POST /auth/code': () => undefined,
      'POST /auth/login': buildSession(),
      'POST /auth/signup': buildSession(),
      'POST /auth/password-reset': buildSession(),
      ...routes,
    },
  });
}

/** Waits for a session to start, then stops its timers so that they do not outlive the test. */
export async function waitForSession(store) {
  await waitFor(() => expect(selectSessionStatus(store.getState())).toBe('signedIn'));
  store.dispatch(stopSynchronization());
}
