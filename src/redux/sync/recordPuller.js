import dayjs from 'dayjs';
import { coalesceCalls } from '../../lib/concurrency';
import {
  cacheRestored,
  pullCompleted,
  pullFailed,
  recordsExpired,
  recordsReset,
  syncPageReceived,
} from '../recordsSlice';
import { sessionUpdated } from '../sessionSlice';
import { logStorageFailure } from '../storage/storageErrors';

// The server sends no tombstone for a record that only leaves this window.
const RETENTION_DAYS = 30;
const EXPIRING_COLLECTIONS = ['knocks', 'notifications'];

/**
 * Loads the cached records, and returns the function that brings them up to date. That function
 * resolves to the failure that interrupted the pull, or to null.
 */
export function createRecordPuller({ store, apiClient, cacheStorage, sessionStorage, signal }) {
  const cacheRestoration = restoreCache();

  async function restoreCache() {
    const cache = await cacheStorage.loadCache().catch(logStorageFailure);
    if (signal.aborted) return;
    store.dispatch(cache ? cacheRestored({ ...cache, isLoaded: true }) : recordsReset());
  }

  async function fetchPages() {
    for (;;) {
      const { cursor } = store.getState().records;
      const request = { url: '/sync', params: { cursor }, expectedField: 'cursor' };
      const { data: page, error } = await apiClient.sendRequest(request, signal);
      if (signal.aborted) return null;

      if (error?.status === 422 && cursor !== null) {
        store.dispatch(recordsReset());
        continue;
      }
      if (error) return error;

      store.dispatch(sessionUpdated(page));
      store.dispatch(syncPageReceived(page));
      if (!page.hasMore) return null;
    }
  }

  function removeExpiredRecords() {
    const cutoff = dayjs().subtract(RETENTION_DAYS + 1, 'day');
    const oldestCreatedAt = cutoff.toISOString();
    for (const collection of EXPIRING_COLLECTIONS) {
      const ids = Object.values(store.getState().records.collections[collection])
        .filter((record) => record.createdAt < oldestCreatedAt)
        .map((record) => record.id);
      if (ids.length > 0) store.dispatch(recordsExpired({ collection, ids }));
    }
  }

  async function saveState() {
    const { session, records } = store.getState();
    // The stored cursor must not be newer than the stored profile: a pull does not repeat it.
    await sessionStorage.saveProfile(session);
    if (!signal.aborted) await cacheStorage.saveCache(records);
  }

  return coalesceCalls(async function pullRecords() {
    await cacheRestoration;
    const error = await fetchPages();
    if (signal.aborted) return null;

    removeExpiredRecords();
    store.dispatch(error ? pullFailed() : pullCompleted(new Date().toISOString()));
    // An interrupted pull is saved too, so that a weak signal still makes progress.
    if (store.getState().records.cursor !== null) await saveState().catch(logStorageFailure);
    return error;
  });
}
