import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { AppProviders } from '../src/components/AppProviders';
import { createSessionStorage } from '../src/redux/storage/sessionStorage';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { registerStoreCleanup } from './storeCleanup';

/** Starts the whole app: signed out, or with the stored `session`. */
export async function renderApp({ routes, session, services: serviceOverrides } = {}) {
  const api = createFakeApi(routes);
  const services = createFakeServices(api, serviceOverrides);
  if (session) {
    await createSessionStorage(services.keyValueStorage, services.tokenStorage).saveSession(
      session,
    );
  }

  await renderAsync(<App services={services} />);
  const { store } = screen.UNSAFE_getByType(AppProviders).props;
  registerStoreCleanup(store);
  await waitFor(() => expect(services.systemUi.hideSplashScreen).toHaveBeenCalled());
  return { api, services, store, user: userEvent.setup() };
}
