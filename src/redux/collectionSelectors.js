import { createSelector } from '@reduxjs/toolkit';
import { createStableSelector } from './createStableSelector';
import { computeChangedRecords, getCurrentRecord } from './effects';
import { selectAppliedMutations } from './outboxSlice';

export const selectLeadAliases = (state) => state.records.collections.leadAliases;

/**
 * Builds the selectors of one collection with queued writes applied. Confirmed records are sorted
 * only when a pull changes them; a queued write costs one pass over the sorted list.
 */
export function createCollectionSelectors(collection, compareRecords) {
  const selectConfirmed = (state) => state.records.collections[collection];

  const selectSortedConfirmed = createSelector([selectConfirmed], (recordsById) =>
    Object.values(recordsById).sort(compareRecords),
  );

  const selectChanged = createStableSelector(
    [selectConfirmed, selectAppliedMutations, selectLeadAliases],
    (recordsById, mutations, leadAliases) =>
      computeChangedRecords(collection, recordsById, mutations, leadAliases),
  );

  const selectAll = createStableSelector(
    [selectSortedConfirmed, selectChanged],
    (confirmedRecords, changedRecords) =>
      mergeSorted(
        confirmedRecords.filter((record) => !(record.id in changedRecords)),
        Object.values(changedRecords).filter(Boolean).sort(compareRecords),
        compareRecords,
      ),
  );

  const selectById = (state, id) =>
    getCurrentRecord(selectConfirmed(state), selectChanged(state), id) ?? undefined;

  return { selectAll, selectById };
}

function mergeSorted(records, insertions, compareRecords) {
  const merged = [];
  let index = 0;
  for (const insertion of insertions) {
    while (index < records.length && compareRecords(records[index], insertion) < 0) {
      merged.push(records[index]);
      index += 1;
    }
    merged.push(insertion);
  }
  return merged.concat(records.slice(index));
}
