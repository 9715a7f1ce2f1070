import { selectIsOnline } from './connectionSlice';
import { selectPendingMutationCount, selectUnsavedMutationCount } from './outboxSlice';

export const selectLastSyncedAt = (state) => state.records.lastSyncedAt;

/** @returns {'unsaved' | 'offline' | 'delayed' | 'syncing' | 'synced'} */
export function selectSyncStatus(state) {
  if (selectUnsavedMutationCount(state) > 0) return 'unsaved';
  if (!selectIsOnline(state)) return 'offline';
  if (state.records.hasPullFailed) return 'delayed';
  const isUpToDate = selectPendingMutationCount(state) === 0 && selectLastSyncedAt(state) !== null;
  return isUpToDate ? 'synced' : 'syncing';
}
