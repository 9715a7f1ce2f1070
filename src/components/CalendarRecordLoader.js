import { useState } from 'react';
import { useCalendarRecord } from '../hooks/useCalendarRecords';
import { ErrorState } from './ui/ErrorState';
import { LoadingState } from './ui/LoadingState';
import { ScrollScreen } from './ui/ScrollScreen';

/** Renders `children(record)` once the record to edit is loaded, or at once if `id` is undefined. */
export function CalendarRecordLoader({ collection, id, header, children }) {
  // The first copy is kept, so that a later deletion does not unmount the form with its input.
  const [loadedRecord, setLoadedRecord] = useState();
  const { record, error, refetch } = useCalendarRecord(collection, loadedRecord ? undefined : id);
  if (record && !loadedRecord) {
    setLoadedRecord(record);
  }

  if (!id || loadedRecord) {
    return children(loadedRecord);
  }
  return (
    <ScrollScreen header={header}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </ScrollScreen>
  );
}
