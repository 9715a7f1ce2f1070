import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './src/components/AppProviders';
import { CrashFallback } from './src/components/CrashFallback';
import { AppNavigation } from './src/navigation/AppNavigation';
import { restoreSession, stopSynchronization } from './src/redux/sessionThunks';
import { createStore } from './src/redux/store';

export function App({ services }) {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(restoreSession());
    return () => {
      store.dispatch(stopSynchronization());
    };
  }, [store]);

  // The store is outside the error boundary, so the outbox keeps sending after a render error.
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
