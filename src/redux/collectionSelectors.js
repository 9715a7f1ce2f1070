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

  function applyChanges(confirmedRecords, changedRecords) {
    return mergeSorted(
      confirmedRecords.filter((record) => !(record.id in changedRecords)),
      Object.values(changedRecords).filter(Boolean).sort(compareRecords),
      compareRecords,
    );
  }

  const selectAll = createStableSelector([selectSortedConfirmed, selectChanged], applyChanges);

  /** Selects the records that pass `isIncluded`. A queued write to any other record costs no pass. */
  function createSubsetSelector(isIncluded) {
    const selectConfirmedSubset = createSelector([selectSortedConfirmed], (records) =>
      records.filter(isIncluded),
    );
    const selectChangedSubset = createStableSelector(
      [selectConfirmed, selectChanged],
      (recordsById, changedRecords) => filterChanges(recordsById, changedRecords, isIncluded),
    );
    return createStableSelector([selectConfirmedSubset, selectChangedSubset], applyChanges);
  }

  const selectById = (state, id) =>
    getCurrentRecord(selectConfirmed(state), selectChanged(state), id) ?? undefined;

  return { selectAll, selectById, createSubsetSelector };
}

/** Keeps the `changedRecords` that affect a subset. A record that leaves the subset maps to null. */
function filterChanges(recordsById, changedRecords, isIncluded) {
  const changes = {};
  for (const [id, record] of Object.entries(changedRecords)) {
    if (record && isIncluded(record)) changes[id] = record;
    else if (recordsById[id] && isIncluded(recordsById[id])) changes[id] = null;
  }
  return changes;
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
