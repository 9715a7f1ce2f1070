import { createSlice } from '@reduxjs/toolkit';
import { hasEqualJson } from '../lib/json';
import { sessionEnded } from './sessionSlice';

const COLLECTION_BY_TOMBSTONE_TYPE = {
  lead: 'leads',
  knock: 'knocks',
  appointment: 'appointments',
  task: 'tasks',
  notification: 'notifications',
  do_not_knock_address: 'doNotKnockAddresses',
};

/** The record lists of a `GET /sync` page. The state holds each as an object keyed by id. */
export const COLLECTIONS = [
  ...Object.values(COLLECTION_BY_TOMBSTONE_TYPE),
  'members',
  'leadAliases',
];

export function createEmptyCollections() {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}]));
}

// Sync pages repeat the roster. An equal record keeps its reference, so its shard is not rewritten.
function upsertRecords(recordsById, records) {
  for (const record of records) {
    const current = recordsById[record.id];
    if (!current || !hasEqualJson(current, record)) recordsById[record.id] = record;
  }
}

const initialState = {
  collections: createEmptyCollections(),
  cursor: null,
  lastSyncedAt: null,
  isLoaded: false,
  hasPullFailed: false,
};

/** The records that the server has confirmed. Only a pull, or the cache of one, changes them. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    cacheRestored: (state, { payload: cache }) => ({ ...state, ...cache }),
    syncPageReceived(state, { payload: page }) {
      for (const collection of COLLECTIONS) {
        upsertRecords(state.collections[collection], page[collection]);
      }
      for (const { type, id } of page.tombstones) {
        // A newer server may send a type that this version of the app does not store.
        delete state.collections[COLLECTION_BY_TOMBSTONE_TYPE[type]]?.[id];
      }
      state.cursor = page.cursor;
    },
    recordsExpired(state, { payload: { collection, ids } }) {
      for (const id of ids) delete state.collections[collection][id];
    },
    pullCompleted(state, { payload: completedAt }) {
      state.lastSyncedAt = completedAt;
      state.hasPullFailed = false;
      state.isLoaded = true;
    },
    pullFailed(state) {
      state.hasPullFailed = true;
      // Queued writes must stay reachable when the first pull cannot finish.
      state.isLoaded = true;
    },
    recordsReset: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {
  cacheRestored,
  syncPageReceived,
  recordsExpired,
  pullCompleted,
  pullFailed,
  recordsReset,
} = recordsSlice.actions;
