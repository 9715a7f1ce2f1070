import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { createApiClient } from '../api/client';
import { connectionSlice, onlineStatusChanged } from './connectionSlice';
import { outboxSlice } from './outboxSlice';
import { pausedTagsSlice } from './pausedTagsSlice';
import { preferencesRestored, preferencesSlice } from './preferencesSlice';
import { pushSlice } from './pushSlice';
import { recordsSlice } from './recordsSlice';
import { selectToken, sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';
import { createCacheStorage } from './storage/cacheStorage';
import { createOutboxStorage } from './storage/outboxStorage';
import { createPreferencesStorage } from './storage/preferencesStorage';
import { createSessionStorage } from './storage/sessionStorage';
import { logStorageFailure } from './storage/storageErrors';
import { createSynchronizer } from './sync/synchronizer';

const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  connectionSlice,
  pushSlice,
  recordsSlice,
  outboxSlice,
  pausedTagsSlice,
  baseApi,
);

export function createStore(services) {
  // The third argument of every thunk. Two of its members need the store, and are added below.
  const dependencies = {
    services,
    sessionStorage: createSessionStorage(services.keyValueStorage, services.tokenStorage),
    preferencesStorage: createPreferencesStorage(services.keyValueStorage),
    outboxStorage: createOutboxStorage(services.keyValueStorage),
    cacheStorage: createCacheStorage(services.keyValueStorage),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse thousands of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListeners(dependencies).middleware, baseApi.middleware),
  });

  dependencies.apiClient = createApiClient({
    baseUrl: services.apiUrl,
    httpAdapter: services.network.httpAdapter,
    getToken: () => selectToken(store.getState()),
    onResult: ({ error }) => store.dispatch(onlineStatusChanged(error?.kind !== 'network')),
    onUnauthorized: () => store.dispatch(endSession({ isExpired: true })),
  });
  dependencies.synchronizer = createSynchronizer(store, dependencies);
  return store;
}

function createListeners(dependencies) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    predicate: (action, state, previousState) =>
      state.preferences !== previousState.preferences && !preferencesRestored.match(action),
    effect: (_action, { getState }) =>
      dependencies.preferencesStorage
        .savePreferences(getState().preferences)
        .catch(logStorageFailure),
  });
  // An online write can change synchronized records, and the socket may be down.
  listeners.startListening({
    predicate: ({ meta }) => meta?.arg?.type === 'mutation' && meta.requestStatus === 'fulfilled',
    effect: () => dependencies.synchronizer.synchronizeRecords(),
  });
  return listeners;
}
