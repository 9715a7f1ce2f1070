import { randomUUID } from 'expo-crypto';
import { selectLeadAliases } from './collectionSelectors';
import { findConnectedMutations } from './mutationDependencies';
import {
  mutationEnqueued,
  mutationsRemoved,
  mutationUpdated,
  selectFailedMutations,
} from './outboxSlice';
import { selectMember } from './sessionSlice';
import { logStorageFailure, throwStorageError } from './storage/storageErrors';

/**
 * Queues a write. Resolves once it is stored and applied on screen; rejects, with nothing
 * applied, if it cannot be stored.
 */
export function enqueueMutation({ type, subject = '', request, effects }) {
  return async (dispatch, getState, { outboxStorage, synchronizer }) => {
    const memberId = selectMember(getState()).id;
    const mutation = await outboxStorage
      .appendMutation(memberId, {
        id: randomUUID(),
        type,
        subject,
        request,
        effects,
        status: 'pending',
        serverErrorCount: 0,
        errorMessage: null,
        createdAt: new Date().toISOString(),
      })
      .catch(throwStorageError);

    // If the session ended meanwhile, the stored write is sent after the member's next sign-in.
    if (selectMember(getState())?.id !== memberId) return;
    dispatch(mutationEnqueued(mutation));
    synchronizer.handleNewWrite();
  };
}

/** Losing a status change is harmless: the write is replayed under the same idempotency key. */
export function updateMutation(mutation, changes) {
  return (dispatch, getState, { outboxStorage }) => {
    const updated = { ...mutation, ...changes };
    dispatch(mutationUpdated(updated));
    outboxStorage.saveMutation(selectMember(getState()).id, updated).catch(logStorageFailure);
  };
}

export function removeMutations(mutations) {
  return async (dispatch, getState, { outboxStorage }) => {
    const ids = mutations.map((mutation) => mutation.id);
    await outboxStorage.removeMutations(selectMember(getState()).id, ids).catch(throwStorageError);
    dispatch(mutationsRemoved(ids));
  };
}

/** Queues a failed write again, with the failed writes that it depends on or that depend on it. */
export function retryMutation(mutation) {
  return (dispatch, getState, { synchronizer }) => {
    const failedMutations = selectFailedMutations(getState());
    const leadAliases = selectLeadAliases(getState());
    for (const connected of findConnectedMutations(mutation, failedMutations, leadAliases)) {
      dispatch(
        updateMutation(connected, { status: 'pending', serverErrorCount: 0, errorMessage: null }),
      );
    }
    return synchronizer.synchronizeRecords();
  };
}
