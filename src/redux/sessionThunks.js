import { baseApi } from '../api/baseApi';
import { outboxRestored } from './outboxSlice';
import { preferencesRestored } from './preferencesSlice';
import { cacheRestored } from './recordsSlice';
import {
  selectMember,
  selectToken,
  sessionEnded,
  sessionStarted,
  unsentWritesCounted,
} from './sessionSlice';
import { logStorageFailure, throwStorageError } from './storage/storageErrors';

/** Opens the stored session without the network, or shows Sign-in when there is none. */
export function restoreSession() {
  return async (dispatch, _getState, { preferencesStorage, synchronizer }) => {
    const [preferences, stored] = await Promise.all([
      preferencesStorage.loadPreferences().catch(logStorageFailure),
      dispatch(loadStoredSession()).catch(logStorageFailure),
    ]);
    dispatch(preferencesRestored(preferences));

    if (stored) {
      dispatch(cacheRestored(stored.startupCache));
      dispatch(openSession(stored.session, stored.mutations));
    } else {
      dispatch(sessionEnded({ isExpired: false }));
      synchronizer.restart();
      await dispatch(countUnsentWrites()).catch(logStorageFailure);
    }
  };
}

/** Starts a session from a sign-in or sign-up response, with a full pull. */
export function startSession({ token, member, team }) {
  return async (dispatch, getState, { sessionStorage, cacheStorage, outboxStorage }) => {
    if (selectMember(getState())) await dispatch(endSession());

    await cacheStorage.clearCache().catch(throwStorageError);
    await sessionStorage.saveSession({ token, member, team }).catch(throwStorageError);
    const mutations = await outboxStorage.loadMutations(member.id).catch(throwStorageError);
    dispatch(openSession({ token, member, team }, mutations));
  };
}

/** Ends the session on this device. The member's queued writes stay unless `discardOutbox`. */
export function endSession({ isExpired = false, discardOutbox = false } = {}) {
  return async (dispatch, getState, dependencies) => {
    const { synchronizer, sessionStorage, cacheStorage, outboxStorage } = dependencies;
    const member = selectMember(getState());
    dispatch(sessionEnded({ isExpired }));
    synchronizer.restart();
    dispatch(baseApi.util.resetApiState());

    await Promise.all([
      sessionStorage.clearSession(),
      cacheStorage.clearCache(),
      discardOutbox && member && outboxStorage.clearMutations(member.id),
      dispatch(countUnsentWrites()),
    ]).catch(logStorageFailure);
  };
}

/** Shows Sign-in at once, offline too. The session is revoked as soon as the API is reachable. */
export function signOut() {
  return async (dispatch, getState, { sessionStorage }) => {
    await sessionStorage.addUnrevokedToken(selectToken(getState())).catch(logStorageFailure);
    await dispatch(endSession());
  };
}

/** Sends queued writes, pulls changes and refetches live queries. Never rejects. */
export function synchronizeRecords() {
  return (_dispatch, _getState, { synchronizer }) => synchronizer.synchronizeRecords();
}

export function stopSynchronization() {
  return (_dispatch, _getState, { synchronizer }) => synchronizer.stop();
}

function loadStoredSession() {
  return async (_dispatch, _getState, { sessionStorage, cacheStorage, outboxStorage }) => {
    const session = await sessionStorage.loadSession();
    if (!session) return null;

    const [mutations, startupCache] = await Promise.all([
      outboxStorage.loadMutations(session.member.id),
      cacheStorage.loadStartupCache().catch(logStorageFailure),
    ]);
    return { session, mutations, startupCache };
  };
}

function openSession(session, mutations) {
  return (dispatch, _getState, { synchronizer }) => {
    dispatch(outboxRestored(mutations));
    dispatch(sessionStarted(session));
    synchronizer.restart();
  };
}

function countUnsentWrites() {
  return async (dispatch, _getState, { outboxStorage }) => {
    dispatch(unsentWritesCounted(await outboxStorage.countUnsentMutations()));
  };
}
