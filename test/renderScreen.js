import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../src/components/AppProviders';
import { ModalProvider } from '../src/components/ui/ModalProvider';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { registerStoreCleanup } from './storeCleanup';
import { createTestStore } from './testStore';

const Stack = createNativeStackNavigator();

const PreviousScreen = () => null;

/**
 * Renders `Component` as the route "Subject", above a route named "Previous", with the app's
 * providers, a signed-in store built from `state`, and a fake API that answers from `routes`.
 * Navigation to a route that is not in `screens` is recorded for getCurrentRoute.
 */
export async function renderScreen(Component, options = {}) {
  const { params, routes, state, screens = {} } = options;
  const api = createFakeApi(routes);
  const services = createFakeServices(api, options.services);
  const store = createTestStore(services, state);
  registerStoreCleanup(store);
  const navigationRef = createNavigationContainerRef();
  const components = { Previous: PreviousScreen, Subject: Component, ...screens };
  let unregisteredRoute;

  await renderAsync(
    <AppProviders services={services} store={store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={(action) => (unregisteredRoute = action.payload)}
      >
        <ModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(components).map(([name, ScreenComponent]) => (
              <Stack.Screen key={name} name={name}>
                {(screenProps) => <ScreenComponent {...screenProps} />}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </ModalProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    api,
    services,
    store,
    user: userEvent.setup(),
    getCurrentRoute: () => unregisteredRoute ?? navigationRef.getCurrentRoute(),
  };
}
