import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectLeadAliases } from '../redux/collectionSelectors';
import { createStableSelector } from '../redux/createStableSelector';
import { computeChangedRecords, getCurrentRecord } from '../redux/effects';
import { selectAppliedMutations } from '../redux/outboxSlice';

function createRecordsSelector(collection, records = [], includeCreated) {
  const recordsById = Object.fromEntries(records.map((record) => [record.id, record]));
  return createStableSelector(
    [selectAppliedMutations, selectLeadAliases],
    (mutations, leadAliases) => {
      const changedRecords = computeChangedRecords(collection, recordsById, mutations, leadAliases);
      const ids = Object.keys(includeCreated ? { ...recordsById, ...changedRecords } : recordsById);
      return ids.map((id) => getCurrentRecord(recordsById, changedRecords, id)).filter(Boolean);
    },
  );
}

/**
 * Applies queued writes on records fetched through RTK Query, such as a teammate's leads.
 * `includeCreated` appends every queued new record of the collection, for the caller to filter.
 */
export function usePendingWrites(collection, records, { includeCreated = false } = {}) {
  const selectRecords = useMemo(
    () => createRecordsSelector(collection, records, includeCreated),
    [collection, records, includeCreated],
  );
  return useSelector(selectRecords);
}
