import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

// A back swipe reveals the screen with `transitionStart`, long before it emits `focus`.
const REVEAL_EVENTS = ['transitionStart', 'focus'];

function createScreenStore(store, navigation, routeKey) {
  function isActiveRoute() {
    const { routes, index } = navigation.getState();
    return routes[index].key === routeKey;
  }

  function subscribe(listener) {
    const unsubscribeFunctions = [
      store.subscribe(() => isActiveRoute() && listener()),
      ...REVEAL_EVENTS.map((eventName) => navigation.addListener(eventName, listener)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { ...store, subscribe };
}

/**
 * Defers store notifications while a screen is hidden, so that a write renders only the visible
 * screen. The navigators' `freezeOnBlur` exempts the screen directly below the top of the stack.
 */
function ScreenStoreProvider({ navigation, routeKey, children }) {
  const store = useStore();
  const screenStore = useMemo(
    () => createScreenStore(store, navigation, routeKey),
    [store, navigation, routeKey],
  );
  return <Provider store={screenStore}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ navigation, route, children }) {
  return (
    <ScreenStoreProvider navigation={navigation} routeKey={route.key}>
      {children}
    </ScreenStoreProvider>
  );
}
