import { createSlice } from '@reduxjs/toolkit';
import { createStableSelector } from './createStableSelector';
import { sessionEnded } from './sessionSlice';

/**
 * One queued write.
 *
 * @typedef {object} Mutation
 * @property {string} id Also the request's idempotency key.
 * @property {string} type The name of the thunk that queued it.
 * @property {string} subject The name, address or title that identifies it to the user.
 * @property {import('../api/client').ApiRequest} request
 * @property {import('./effects').Effect[]} effects
 * @property {'pending' | 'acknowledged' | 'failed' | 'rejected'} status A failed mutation can be
 *   retried; a rejected one is kept only to show what was typed.
 * @property {number} serverErrorCount
 * @property {string | null} errorMessage
 * @property {string} createdAt
 * @property {number} sequenceNumber
 */

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    outboxRestored: (_mutations, { payload: mutations }) => mutations,
    mutationEnqueued(mutations, { payload: mutation }) {
      mutations.push(mutation);
    },
    mutationUpdated: (mutations, { payload: updated }) =>
      mutations.map((mutation) => (mutation.id === updated.id ? updated : mutation)),
    mutationsRemoved: (mutations, { payload: ids }) =>
      mutations.filter((mutation) => !ids.includes(mutation.id)),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => []);
  },
});

export const { outboxRestored, mutationEnqueued, mutationUpdated, mutationsRemoved } =
  outboxSlice.actions;

/** @returns {(state: object) => Mutation[]} */
function createStatusSelector(...statuses) {
  return createStableSelector([(state) => state.outbox], (mutations) =>
    mutations.filter((mutation) => statuses.includes(mutation.status)),
  );
}

export const selectPendingMutations = createStatusSelector('pending');
export const selectAcknowledgedMutations = createStatusSelector('acknowledged');
export const selectFailedMutations = createStatusSelector('failed');
/** The mutations that screens show on top of the confirmed records. */
export const selectAppliedMutations = createStatusSelector('pending', 'acknowledged');
/** The "Couldn't save" list. */
export const selectUnsavedMutations = createStatusSelector('failed', 'rejected');

export const selectPendingMutationCount = (state) => selectPendingMutations(state).length;
export const selectUnsavedMutationCount = (state) => selectUnsavedMutations(state).length;
