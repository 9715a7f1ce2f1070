import { onlineStatusChanged } from '../src/redux/connectionSlice';
import { selectPendingMutations } from '../src/redux/outboxSlice';
import { updateMutation } from '../src/redux/outboxThunks';
import { preferencesRestored } from '../src/redux/preferencesSlice';
import { pullCompleted, syncPageReceived } from '../src/redux/recordsSlice';
import { sessionEnded, sessionStarted } from '../src/redux/sessionSlice';
import { createStore } from '../src/redux/store';
import {
  buildCapabilities,
  buildMember,
  buildSession,
  buildSyncPage,
  buildTeam,
} from './factories';

/** A signed-in store that does not synchronize, so that queued writes stay pending. */
export function createTestStore(services, state = {}) {
  const {
    member,
    team,
    capabilities,
    preferences,
    isSignedIn = true,
    isOnline = true,
    areRecordsLoaded = true,
    ...records
  } = state;
  const store = createStore(services);

  if (isSignedIn) {
    const session = buildSession({ member: buildMember(member), team: buildTeam(team) });
    store.dispatch(sessionStarted({ ...session, capabilities: buildCapabilities(capabilities) }));
    store.dispatch(syncPageReceived(buildSyncPage({ members: [session.member], ...records })));
    if (areRecordsLoaded) store.dispatch(pullCompleted(new Date().toISOString()));
  } else {
    store.dispatch(sessionEnded({ isExpired: false }));
  }
  store.dispatch(preferencesRestored(preferences));
  store.dispatch(onlineStatusChanged(isOnline));
  return store;
}

export function getQueuedRequests(store) {
  return selectPendingMutations(store.getState()).map(({ request: { method, url, body } }) => ({
    method,
    url,
    body,
  }));
}

/** @param {'failed' | 'rejected'} status */
export function failFirstQueuedWrite(store, status, errorMessage) {
  const [mutation] = selectPendingMutations(store.getState());
  store.dispatch(updateMutation(mutation, { status, errorMessage }));
}
